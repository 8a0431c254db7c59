import { createMMKV, deleteMMKV, existsMMKV } from 'react-native-mmkv';
import type { MMKV } from 'react-native-mmkv';
import { openPrivateFile } from './private-file';

/** Raise it when anything in `serverCopies` changes shape. The copies are then read afresh. */
const COPIES_VERSION = 2;

export interface Shelf {
  read<Value>(key: string): Value | undefined;
  write(key: string, value: unknown): void;
  remove(key: string): void;
  keys(): string[];
  clear(): void;
}

function shelf(file: MMKV): Shelf {
  return {
    read(key) {
      const json = file.getString(key);
      return json === undefined ? undefined : JSON.parse(json);
    },
    write(key, value) {
      try {
        file.set(key, JSON.stringify(value));
      } catch {
        // Storage is full. The app works on without this value, and must not show an older one.
        file.remove(key);
      }
    },
    remove: (key) => void file.remove(key),
    keys: () => file.getAllKeys(),
    clear: () => file.clearAll(),
  };
}

/** What belongs to the device, such as its language. It outlasts signing out, unencrypted. */
export const preferences = shelf(createMMKV({ id: 'preferences' }));
/** What the owner did here and the server does not have. It outlasts an upgrade. */
export const drafts = shelf(openPrivateFile('drafts'));
/** The server's answers, for reading offline. An upgrade may discard them. */
export const serverCopies = shelf(openPrivateFile('server-copies'));

export function forgetOwner(): void {
  drafts.clear();
  serverCopies.clear();
}

/** Release 0.1.0 kept everything in one unencrypted file. */
function takeDraftsFrom(id: string): void {
  const file = shelf(createMMKV({ id }));
  for (const key of file.keys()) {
    const value = file.read(key);
    // A browser's storage may have no room for two of it.
    file.remove(key);
    if (/^(draft|unsent|dismissed):/.test(key)) drafts.write(key, value);
  }
  deleteMMKV(id);
}

if (existsMMKV('cache')) takeDraftsFrom('cache');
if (preferences.read('copies-version') !== COPIES_VERSION) {
  serverCopies.clear();
  preferences.write('copies-version', COPIES_VERSION);
}
