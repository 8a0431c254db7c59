import type { Thread, ThreadState } from '@qr-tag/core/chat/thread';
import { useEffect, useState } from 'react';
import { openOwnerThread } from '@/services/chat/owner-thread';
import { useAppStore } from '@/store/hooks';

export interface OpenThread {
  thread: Thread;
  state: ThreadState;
}

/** Null until the first read has answered or failed. */
export function useThread(chatId: string): OpenThread | null {
  const store = useAppStore();
  const [open, setOpen] = useState<OpenThread | null>(null);
  useEffect(() => {
    const thread = openOwnerThread(chatId, store);
    const unsubscribe = thread.subscribe((state) => setOpen({ thread, state }));
    return () => {
      unsubscribe();
      thread.close();
    };
  }, [chatId, store]);
  return open;
}
