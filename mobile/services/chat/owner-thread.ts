import { openThread } from '@qr-tag/core/chat/thread';
import type { Thread } from '@qr-tag/core/chat/thread';
import { newId } from '@/services/ids';
import { keptMessages } from '@/services/offline/chats';
import { ownerSocket } from '@/services/realtime/owner-socket';
import type { AppStore } from '@/store';
import { requestAsOwner } from '@/store/api';
import { selectToken } from '@/store/session';
import { readUnsent, writeDraft, writeUnsent } from './unsent-store';

interface SharedThread {
  thread: Thread;
  screens: number;
  closeIfIdle(): void;
}

const shared = new Map<string, SharedThread>();

export function isSending(chatId: string): boolean {
  const unsent = shared.get(chatId)?.thread.state().unsent ?? [];
  return unsent.some(({ failure }) => !failure);
}

function openShared(chatId: string, store: AppStore): SharedThread {
  const thread = openThread({
    sessionId: chatId,
    side: 'owner',
    connection: ownerSocket,
    newId,
    restored: readUnsent(chatId),
    kept: keptMessages(chatId),
    http: (method, url, data) =>
      requestAsOwner(store, { method, url, data, validateStatus: (status) => status !== 401 }),
  });

  let saved = JSON.stringify(thread.state().unsent);
  const stopSaving = thread.subscribe(({ unsent, status }) => {
    const latest = JSON.stringify(unsent);
    if (status === 'gone') {
      writeDraft(chatId, '');
      writeUnsent(chatId, []);
    } else if (latest !== saved) {
      // Only its own changes are saved, so that an idle second tab does not overwrite the first's.
      writeUnsent(chatId, unsent);
    }
    saved = latest;
    opened.closeIfIdle();
  });
  // A late answer must not write to storage that signing out has wiped.
  const stopWatchingSession = store.subscribe(() => selectToken(store.getState()) || close());

  function close(): void {
    stopSaving();
    stopWatchingSession();
    thread.close();
    if (shared.get(chatId) === opened) shared.delete(chatId);
  }

  const opened: SharedThread = {
    thread,
    screens: 0,
    closeIfIdle() {
      if (opened.screens === 0 && !isSending(chatId)) close();
    },
  };
  shared.set(chatId, opened);
  return opened;
}

/** Opens a chat for a screen. After `release` it stays open until its sends have an outcome. */
export function holdThread(chatId: string, store: AppStore): { thread: Thread; release(): void } {
  const held = shared.get(chatId) ?? openShared(chatId, store);
  held.screens++;
  return {
    thread: held.thread,
    release() {
      held.screens--;
      held.closeIfIdle();
    },
  };
}
