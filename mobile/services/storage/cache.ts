import { createMMKV } from 'react-native-mmkv';

/** What the device remembers for the signed-in owner. Signing out wipes it. */
const cache = createMMKV({ id: 'cache' });

export function readCache<Value>(key: string): Value | undefined {
  const json = cache.getString(key);
  return json === undefined ? undefined : (JSON.parse(json) as Value);
}

export function writeCache(key: string, value: unknown): void {
  try {
    cache.set(key, JSON.stringify(value));
  } catch {
    // Storage is full. The app works on without this copy, and must not show an older one.
    cache.remove(key);
  }
}

export function removeCache(key: string): void {
  cache.remove(key);
}

export function clearCache(): void {
  cache.clearAll();
}
