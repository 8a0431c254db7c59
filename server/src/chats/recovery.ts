/** "I got it back": one write takes the tag out of Lost, thanks its finders and closes their chats. */
import { randomUUID } from 'node:crypto';
import { choice, record, REQUIRED, wholeNumber } from '@qr-tag/core/fields';
import type { Tag } from '@qr-tag/core/model';
import { nothingVisible } from '@qr-tag/core/visibility';
import type { InferType } from 'yup';
import { writeAsOwner } from '../account/owner-write';
import type { Transaction } from '../db/database';
import type { Services } from '../services';
import { readTag } from '../tags/reading';
import { applyTagEdit } from '../tags/saving';
import { isListed } from './inbox';
import { announceMessage, appendMessage, saveMessages, toMessage } from './messages';
import { saveStatus } from './status';

export const recoverySchema = record({
  version: wholeNumber().defined(REQUIRED),
  mode: choice(['normal', 'traveling'] as const).defined(REQUIRED),
});

async function thankAndClose(tx: Transaction, tagId: string, now: number): Promise<void> {
  const chats = await tx
    .selectFrom('chats')
    .selectAll()
    .where('tagId', '=', tagId)
    .where('status', '=', 'open')
    .where(isListed(now))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (chats.length === 0) return;
  const thanks = chats.map((chat) => {
    const row = appendMessage(
      chat,
      'owner',
      { clientId: randomUUID(), quickReply: 'gotItBack' },
      now,
    );
    announceMessage(tx, chat, toMessage(row), null);
    return row;
  });
  await saveMessages(tx, chats, thanks);
  await saveStatus(tx, chats, 'closed', now);
}

export function recoverTag(
  services: Services,
  ownerId: string,
  id: string,
  { version, mode }: InferType<typeof recoverySchema>,
): Promise<Tag> {
  return writeAsOwner(services, ownerId, async (tx, owner, now) => {
    const { locked } = await readTag(services, tx, ownerId, id);
    const change = locked ? { mode: 'normal' as const, visibility: nothingVisible() } : { mode };
    await applyTagEdit(services, tx, owner, id, { version, ...change });
    await thankAndClose(tx, id, now);
    return readTag(services, tx, ownerId, id);
  });
}
