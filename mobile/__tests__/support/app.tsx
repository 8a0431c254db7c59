import { configure } from '@testing-library/react-native';
import { act, getMockContext, render } from 'expo-router/testing-library';
import { ExpoRoot } from 'expo-router';
import { store as routerStore } from 'expo-router/build/global-state/router-store';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import { SERVER_URL } from '@/services/api/address';
import { forgetOwner, preferences } from '@/services/storage/shelves';
import { writeToken } from '@/services/storage/token';
import { finderClient, httpClient, ownerClient } from '../../../server/test/support/clients';

configure({ asyncUtilTimeout: 30_000 });

// Compiling the app can take minutes, which must not count against the first test's waits.
const routes = getMockContext('./app');
routes.keys().forEach(routes);

const appStateListeners = new Set<(state) => void>();

beforeEach(() => {
  // Updates come from a real socket at any moment, so they cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  forgetOwner();
  preferences.clear();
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

/** Sends NetInfo's native event. Only Android says whether it could reach the internet. */
export function moveToNetwork(type: 'none' | 'wifi' | 'cellular', { internet = true } = {}) {
  const isConnected = type !== 'none';
  const verdict = Platform.OS === 'android' && { isInternetReachable: isConnected && internet };
  const state = { type, isConnected, details: {}, ...verdict };
  act(() => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state));
}

/** A new account on the real server, signed in on this phone. */
export async function newOwner() {
  const { token, user } = (await httpClient(process.env.NEW_OWNER_URL).get('/')).body;
  writeToken(token);
  return { ...ownerClient(SERVER_URL, token), user };
}

/** The token of the next sign-in link mailed to an address. */
export const mailedToken = async (email: string) =>
  (await httpClient(process.env.NEW_OWNER_URL).get(`/${email}`)).body.token;

export const finderOf = (tag) => finderClient(SERVER_URL, tag.shortCode);

/** Starts the whole app at a path. `renderRouter` would fake the timers, which a real server needs. */
export function launch(path = '/') {
  const { unmount } = render(<ExpoRoot context={routes} location={path} />);
  return { unmount, getPathname: () => routerStore.getRouteInfo().pathname };
}
