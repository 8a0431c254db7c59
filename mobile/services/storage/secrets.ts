import * as SecureStore from 'expo-secure-store';

const THIS_DEVICE = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Null when there is none, and undefined when the keychain is locked or damaged. */
export function readSecret(key: string): string | null | undefined {
  try {
    return SecureStore.getItem(key, THIS_DEVICE) || null;
  } catch {
    return undefined;
  }
}

export function writeSecret(key: string, value: string | null): void {
  try {
    // Deleting is asynchronous and could overtake the next write, so a blank stands for none.
    SecureStore.setItem(key, value ?? '', THIS_DEVICE);
  } catch {
    // The app works on with what it holds in memory, and asks to sign in again when next opened.
  }
}

/** Only a browser has other tabs that can change a secret. */
export function watchSecret(_key: string, _onChange: (value: string | null) => void): () => void {
  return () => {};
}
