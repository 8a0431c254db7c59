import { readSecret, watchSecret, writeSecret } from './secrets';

const KEY = 'session-token';

export const readToken = (): string | null => readSecret(KEY) ?? null;
export const writeToken = (token: string | null): void => writeSecret(KEY, token);

export function watchToken(onChange: (token: string | null) => void): () => void {
  return watchSecret(KEY, onChange);
}
