import { useState } from 'react';
import { drafts } from '@/services/storage/shelves';

/** Whether the owner has put a note away on this device, and the function that does so. */
export function useDismissal(note: string): [dismissed: boolean, dismiss: () => void] {
  const key = `dismissed:${note}`;
  const [dismissed, setDismissed] = useState(() => drafts.read<boolean>(key) ?? false);
  const dismiss = (): void => {
    drafts.write(key, true);
    setDismissed(true);
  };
  return [dismissed, dismiss];
}
