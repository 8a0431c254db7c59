import type { Thread, ThreadState } from '@qr-tag/core/chat/thread';
import { useEffect, useState } from 'react';
import { holdThread } from '@/services/chat/owner-thread';
import { useAppStore } from '@/store/hooks';

export interface OpenThread {
  thread: Thread;
  state: ThreadState;
}

/** Null until there is something to show: the device's copy, or the first read's outcome. */
export function useThread(chatId: string): OpenThread | null {
  const store = useAppStore();
  const [open, setOpen] = useState<OpenThread | null>(null);
  useEffect(() => {
    const { thread, release } = holdThread(chatId, store);
    const show = (state: ThreadState): void => {
      const isKnown = state.loaded || state.reconnecting || state.status === 'gone';
      if (isKnown || state.messages.length > 0) setOpen({ thread, state });
    };
    const unsubscribe = thread.subscribe(show);
    show(thread.state());
    return () => {
      unsubscribe();
      release();
    };
  }, [chatId, store]);
  return open;
}
