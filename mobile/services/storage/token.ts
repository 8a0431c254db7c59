import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';
const THIS_DEVICE = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readToken(): string | null {
  return SecureStore.getItem(KEY, THIS_DEVICE) || null;
}

// Deleting is asynchronous and could overtake the next sign-in, so signing out stores a blank.
export function writeToken(token: string | null): void {
  SecureStore.setItem(KEY, token ?? '', THIS_DEVICE);
}

/** Only a browser has other tabs that can sign in or out. */
export function watchToken(_onChange: (token: string | null) => void): () => void {
  return () => {};
}
