import { openThread } from '@qr-tag/core/chat/thread';
import type { Thread } from '@qr-tag/core/chat/thread';
import { newId } from '@/services/ids';
import { ownerSocket } from '@/services/realtime/owner-socket';
import type { AppStore } from '@/store';
import { requestAsOwner } from '@/store/api';
import { selectToken } from '@/store/session';
import { readUnsent, writeDraft, writeUnsent } from './unsent-store';

/** Opens a chat whose unsent messages outlive the screen and a reload. */
export function openOwnerThread(chatId: string, store: AppStore): Thread {
  const thread = openThread({
    sessionId: chatId,
    side: 'owner',
    connection: ownerSocket,
    newId,
    restored: readUnsent(chatId),
    http: (method, url, data) =>
      requestAsOwner(store, { method, url, data, validateStatus: (status) => status !== 401 }),
  });

  let saved = JSON.stringify(thread.state().unsent);
  const stopSaving = thread.subscribe(({ unsent, status }) => {
    // A late answer must not write to a cache that signing out has wiped.
    if (!selectToken(store.getState())) return;
    if (status === 'gone') {
      writeDraft(chatId, '');
      return writeUnsent(chatId, []);
    }
    // Only its own changes, so that an idle second tab does not overwrite the first one's.
    const latest = JSON.stringify(unsent);
    if (latest !== saved) writeUnsent(chatId, unsent);
    saved = latest;
  });

  return {
    ...thread,
    close() {
      stopSaving();
      thread.close();
    },
  };
}
