import { configure } from '@testing-library/react-native';
import { act, renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { SERVER_URL } from '@/services/api/address';
import { clearCache } from '@/services/storage/cache';
import { writeToken } from '@/services/storage/token';
import { finderClient, httpClient, ownerClient } from '../../../server/test/support/clients';

configure({ asyncUtilTimeout: 20_000 });

const appStateListeners = new Set<(state) => void>();

beforeEach(() => {
  clearCache();
  writeToken(null);
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export function moveApp(state: 'active' | 'background') {
  AppState.currentState = state;
  act(() => appStateListeners.forEach((listener) => listener(state)));
}

/** A new account on the real server, signed in on this phone. */
export async function newOwner() {
  const { token, user } = (await httpClient(process.env.NEW_OWNER_URL).get('/')).body;
  writeToken(token);
  return { ...ownerClient(SERVER_URL, token), user };
}

export const finderOf = (tag) => finderClient(SERVER_URL, tag.shortCode);

/** Starts the whole app at a path. Its timers are real, as the server's are. */
export function launch(path = '/') {
  const app = renderRouter('./app', { initialUrl: path });
  act(() => jest.runOnlyPendingTimers());
  jest.useRealTimers();
  return app;
}
