/** The address at which a finder hears of the owner's replies. */
import { codeRequestSchema } from '@qr-tag/core/account';
import { record } from '@qr-tag/core/fields';
import { DAY } from '@qr-tag/core/limits';
import type { FinderChat } from '@qr-tag/core/wire';
import type { StringSchema } from 'yup';
import { eraseReplyEmails, flagReplyByEmail } from '../alerts/finder-replies';
import { ChatEnded } from '../chats/messages';
import { authenticateFinder, finderOf, lockChat } from '../chats/participants';
import type { Executor } from '../db/database';
import { rateLimited, refusal } from '../errors';
import { Allowance } from '../limits/counters';
import { hashToken, newId } from '../secrets';
import type { Services } from '../services';

export const replyEmailSchema = record({
  email: codeRequestSchema.fields.email as StringSchema<string>,
});

/** Enough to correct a slip, and too few to mail strangers with. */
const ADDRESSES_PER_CHAT = new Allowance({ max: 5, window: DAY });
const KEPT_AFTER_LAST_MESSAGE = 30 * DAY;
const SWEPT_AT_ONCE = 200;

export async function replyEmailOf(db: Executor, chatId: string): Promise<string | null> {
  const row = await db
    .selectFrom('replyEmails')
    .select('email')
    .where('chatId', '=', chatId)
    .executeTakeFirst();
  return row?.email ?? null;
}

export function setReplyEmail(
  services: Services,
  { id: chatId, finderToken }: FinderChat,
  email: string,
): Promise<void> {
  return services.db.write(async (tx) => {
    const chat = await lockChat(tx, finderOf(await authenticateFinder(tx, finderToken)), chatId);
    if (chat.status !== 'open') throw new ChatEnded(chat);
    if (chat.lastSeq === 0) throw refusal('conflict', 'Send a message first.');
    if (email === (await replyEmailOf(tx, chatId))) return;
    const now = services.now();
    const counter = { scope: chat.tagId, key: `addresses ${chatId}` };
    const until = await ADDRESSES_PER_CHAT.spend(tx, counter, now);
    if (until) throw rateLimited('The address was changed too often.', until - now);

    const fresh = { email, linkSalt: newId(), mailedSeq: 0 };
    await tx
      .insertInto('replyEmails')
      .values({ chatId, ...fresh })
      .onConflict((conflict) => conflict.column('chatId').doUpdateSet(fresh))
      .execute();
    // A stranger may have opened the chat from a mail to the mistyped address.
    await tx
      .deleteFrom('mailedTokens')
      .where('chatId', '=', chatId)
      .where('tokenHash', '<>', hashToken(finderToken))
      .execute();
    await flagReplyByEmail(tx, [chatId], true);
  });
}

export function removeReplyEmail({ db }: Services, chatId: string): Promise<void> {
  return db.write((tx) => eraseReplyEmails(tx, [{ id: chatId }]));
}

/** Erases the addresses of quiet chats, and of ended ones that owe no mail. True if more are left. */
export function sweepReplyEmails({ db, now }: Services): Promise<boolean> {
  return db.write(async (tx) => {
    const finished = await tx
      .selectFrom('chats')
      .select('id')
      .where(
        'id',
        'in',
        tx.selectFrom('replyEmails').select('chatId').where('email', 'is not', null),
      )
      .where(({ eb, not, exists, selectFrom }) => {
        const mailOwed = selectFrom('outbox')
          .select('outbox.id')
          .whereRef('outbox.tagId', '=', 'chats.tagId')
          .whereRef('recipient', '=', 'chats.id');
        const isQuiet = eb('lastMessageAt', '<=', now() - KEPT_AFTER_LAST_MESSAGE);
        return isQuiet.or(eb('status', '<>', 'open').and(not(exists(mailOwed))));
      })
      .limit(SWEPT_AT_ONCE)
      .execute();
    await eraseReplyEmails(tx, finished);
    return finished.length === SWEPT_AT_ONCE;
  });
}
