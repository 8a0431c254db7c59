const KEY = 'session-token';

export function readToken(): string | null {
  return localStorage.getItem(KEY);
}

export function writeToken(token: string | null): void {
  if (token) localStorage.setItem(KEY, token);
  else localStorage.removeItem(KEY);
}

export function watchToken(onChange: (token: string | null) => void): () => void {
  const listener = ({ key, newValue }: StorageEvent): void => {
    if (key === KEY) onChange(newValue);
  };
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
