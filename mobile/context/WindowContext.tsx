import { listeners } from '@qr-tag/core/chat/listeners';
import { createContext, use, useLayoutEffect, useState, useSyncExternalStore } from 'react';
import type { ReactNode } from 'react';
import { holdTaps } from '@/services/taps/second-taps';

const MAIN_WINDOW = 0;
const WindowContext = createContext(MAIN_WINDOW);
const changes = listeners<void>();
/** Windows are numbered in the order they opened, so the highest is in front. */
const open = new Set([MAIN_WINDOW]);
let lastNumber = MAIN_WINDOW;
const nextNumber = (): number => ++lastNumber;

changes.add(holdTaps);

/** Marks its children as the content of a window that lies over the others. */
export function WindowProvider({ children }: { children: ReactNode }) {
  const [number] = useState(nextNumber);
  useLayoutEffect(() => {
    open.add(number);
    changes.tell();
    return () => {
      open.delete(number);
      changes.tell();
    };
  }, [number]);
  return <WindowContext value={number}>{children}</WindowContext>;
}

/** Whether no sheet or dialog lies over the caller. */
export function useIsFrontWindow(): boolean {
  const number = use(WindowContext);
  return useSyncExternalStore(changes.add, () => Math.max(...open) === number);
}
