export function readSecret(key: string): string | null {
  return localStorage.getItem(key);
}

export function writeSecret(key: string, value: string | null): void {
  if (value) localStorage.setItem(key, value);
  else localStorage.removeItem(key);
}

export function watchSecret(key: string, onChange: (value: string | null) => void): () => void {
  const listener = (event: StorageEvent): void => {
    if (event.key === key) onChange(event.newValue);
  };
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
