/** What a chat's writes do for a finder who asked to hear of replies by email. */
import { SECOND } from '@qr-tag/core/limits';
import type { Transaction } from '../db/database';
import { toFlag } from '../db/tables';
import type { Row } from '../db/tables';
import { enqueue, toQueued } from '../mail/queue';

const WAIT_FOR_READING = 30 * SECOND;

export function queueReplyEmails(
  tx: Transaction,
  chats: Row<'chats'>[],
  messages: Row<'messages'>[],
): Promise<void> {
  const queued = chats
    .filter(({ replyByEmail }) => replyByEmail)
    .flatMap(({ id, tagId }) =>
      messages
        .filter(({ chatId, sender }) => chatId === id && sender === 'owner')
        .map(({ seq, sentAt }) =>
          toQueued(
            { kind: 'reply', recipient: id, tagId, details: { seq } },
            WAIT_FOR_READING,
            sentAt,
          ),
        ),
    );
  return enqueue(tx, queued);
}

/** This flag is all that the owner learns of a finder's address. */
export async function flagReplyByEmail(
  tx: Transaction,
  chatIds: string[],
  isOn: boolean,
): Promise<void> {
  const chats = await tx
    .updateTable('chats')
    .set({ replyByEmail: toFlag(isOn) })
    .where('id', 'in', chatIds)
    .where('replyByEmail', '=', toFlag(!isOn))
    .returning(['id', 'ownerId'])
    .execute();
  for (const { id, ownerId } of chats) {
    tx.tell({ to: `owner:${ownerId}`, frame: { type: 'session:changed', sessionId: id } });
  }
}

export async function eraseReplyEmails(tx: Transaction, chats: { id: string }[]): Promise<void> {
  const chatIds = chats.map(({ id }) => id);
  if (chatIds.length === 0) return;
  await flagReplyByEmail(tx, chatIds, false);
  await tx.updateTable('replyEmails').set({ email: null }).where('chatId', 'in', chatIds).execute();
}
