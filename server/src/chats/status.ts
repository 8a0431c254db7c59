/** Closing, blocking and reopening. A browser has at most one open chat about a tag. */
import type { Chat, ChatStatus } from '@qr-tag/core/model';
import { eraseReplyEmails } from '../alerts/finder-replies';
import type { Transaction } from '../db/database';
import type { Row } from '../db/tables';
import type { Services } from '../services';
import { lockTag } from '../tags/activity';
import { readChat } from './inbox';
import { tellBothSides } from './messages';
import { findChat } from './participants';

export async function saveStatus(
  tx: Transaction,
  chats: Row<'chats'>[],
  status: ChatStatus,
  now: number,
): Promise<void> {
  const changed = chats.filter((chat) => chat.status !== status);
  if (changed.length === 0) return;
  await tx
    .updateTable('chats')
    .set((eb) =>
      // An ended chat needs no attention, and once archived its badge could not be found.
      status === 'open'
        ? { status, endedAt: null }
        : { status, endedAt: eb.fn.coalesce('endedAt', eb.val(now)), unread: 0 },
    )
    .where(
      'id',
      'in',
      changed.map(({ id }) => id),
    )
    .execute();
  if (status === 'blocked') await eraseReplyEmails(tx, changed);
  for (const chat of changed)
    tellBothSides(tx, chat, { type: 'session:status', sessionId: chat.id, status });
}

/** Reopening answers with a newer chat of the same finder, if the conversation went on there. */
export function setChatStatus(
  services: Services,
  ownerId: string,
  id: string,
  status: ChatStatus,
): Promise<Chat> {
  return services.db.write(async (tx) => {
    const { tagId, firstChatId } = await findChat(tx, { side: 'owner', ownerId }, id);
    // Starting a chat takes the same lock, so that no new chat slips past a block.
    await lockTag(tx, tagId);
    const chats = await tx
      .selectFrom('chats')
      .selectAll()
      .where('firstChatId', '=', firstChatId)
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    const newestFirst = chats.toSorted((a, b) => b.number - a.number);
    const target = newestFirst.find(
      (chat) => chat.id === id || (status === 'open' && chat.lastSeq > 0),
    );
    const now = services.now();

    if (status === 'blocked') {
      await saveStatus(tx, chats, status, now);
    } else if (status === 'closed') {
      await saveStatus(
        tx,
        chats.filter((chat) => chat === target || chat.status === 'blocked'),
        status,
        now,
      );
    } else {
      await saveStatus(
        tx,
        chats.filter((chat) => chat !== target),
        'closed',
        now,
      );
      await saveStatus(
        tx,
        chats.filter((chat) => chat === target),
        status,
        now,
      );
    }
    return readChat(tx, ownerId, target?.id ?? id, now);
  });
}
