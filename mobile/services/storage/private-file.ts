import { getRandomValues } from 'expo-crypto';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import type { MMKV } from 'react-native-mmkv';
import { readSecret, writeSecret } from './secrets';

// MMKV takes a key as text of at most 32 bytes.
const newKey = (): string => btoa(String.fromCharCode(...getRandomValues(new Uint8Array(24))));

const open = (id: string, encryptionKey: string): MMKV =>
  createMMKV({ id, encryptionKey, encryptionType: 'AES-256' });

/** Opens a file that a backup cannot read, because its key never leaves this phone's keychain. */
export function openPrivateFile(id: string): MMKV {
  const keyName = `${id}-key`;
  if (readSecret(keyName) === null) {
    // A file without a key came with a backup of another phone.
    deleteMMKV(id);
    writeSecret(keyName, newKey());
  }
  const key = readSecret(keyName);
  if (key) return open(id, key);

  // The keychain may answer next time, and opening the file with another key would ruin it.
  const standIn = `${id}-for-one-run`;
  deleteMMKV(standIn);
  return open(standIn, newKey());
}
