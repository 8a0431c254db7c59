import { createMMKV } from 'react-native-mmkv';
import type { MMKV } from 'react-native-mmkv';

/** A browser has no keychain, so a key would only lie beside what it locks. */
export const openPrivateFile = (id: string): MMKV => createMMKV({ id });
