import { useState } from 'react';
import { readCache, writeCache } from '@/services/storage/cache';

/** Whether the owner has put a note away on this device, and the function that does so. */
export function useDismissal(note: string): [dismissed: boolean, dismiss: () => void] {
  const key = `dismissed:${note}`;
  const [dismissed, setDismissed] = useState(() => readCache<boolean>(key) ?? false);
  const dismiss = (): void => {
    writeCache(key, true);
    setDismissed(true);
  };
  return [dismissed, dismiss];
}
