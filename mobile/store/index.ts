import { combineSlices, configureStore } from '@reduxjs/toolkit';
import type { Middleware, ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { account } from './account';
import { api } from './api';
import { persistence, restoreState } from './persistence';
import { session, sessionEnded } from './session';
import { tags } from './tags';

const slices = combineSlices(api, session, account, tags);

export type RootState = ReturnType<typeof slices>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, unknown, UnknownAction>;

function reducer(state: Partial<RootState> | undefined, action: UnknownAction): RootState {
  return slices(sessionEnded.match(action) ? { api: state?.api } : state, action);
}

/** Also aborts the requests under way, whose answers belong to the owner who left. */
const resetRequests: Middleware = (store) => (next) => (action) => {
  const result = next(action);
  if (sessionEnded.match(action)) store.dispatch(api.util.resetApiState());
  return result;
};

export function createAppStore() {
  return configureStore({
    reducer,
    preloadedState: restoreState(),
    middleware: (defaults) =>
      // The development checks walk every tag on every action.
      defaults({ immutableCheck: false, serializableCheck: false }).concat(
        api.middleware,
        resetRequests,
        persistence,
      ),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
