import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { readToken } from '@/services/storage/token';

export interface SessionState {
  token: string | null;
}

const initialState: SessionState = { token: null };

export const session = createSlice({
  name: 'session',
  initialState,
  reducers: {
    tokenReceived: (_state, { payload }: PayloadAction<string>) => ({ token: payload }),
    /** Wipes the store and the device's cache, and so leads to Sign in. */
    sessionEnded: () => initialState,
  },
  selectors: { selectToken: (state) => state.token },
});

export const { tokenReceived, sessionEnded } = session.actions;
export const { selectToken } = session.selectors;

export interface SessionStore {
  getState(): unknown;
  dispatch(action: ReturnType<typeof sessionEnded>): unknown;
}

export const tokenIn = (store: SessionStore): string | null =>
  selectToken(store.getState() as { session: SessionState });

/** A new sign-in, here or in another tab, revokes the old token. That refusal ends nothing. */
export function heedRefusal(store: SessionStore, token: string | null): void {
  const isLatest = token === tokenIn(store) && token === (readToken() ?? token);
  if (token && isLatest) store.dispatch(sessionEnded());
}
