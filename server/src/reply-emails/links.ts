/** The two links in a finder's mail. They go on working after the address is erased. */
import type { Row } from '../db/tables';
import { idInLinkKey, isSameLinkKey, linkKey } from '../mail/link-keys';
import { hashToken } from '../secrets';
import type { Services } from '../services';
import { removeReplyEmail } from './addresses';

type Purpose = 'reply' | 'stop';

export function keyFor(
  { keys }: Services,
  purpose: Purpose,
  { chatId, linkSalt }: Pick<Row<'replyEmails'>, 'chatId' | 'linkSalt'>,
): string {
  return linkKey(keys, chatId, `${purpose} ${linkSalt}`);
}

async function chatIdOf(services: Services, purpose: Purpose, key: string): Promise<string | null> {
  const row = await services.db
    .selectFrom('replyEmails')
    .select(['chatId', 'linkSalt'])
    .where('chatId', '=', idInLinkKey(key))
    .executeTakeFirst();
  return row && isSameLinkKey(key, keyFor(services, purpose, row)) ? row.chatId : null;
}

/** A link always gives the same token, so following it again stores nothing more. */
export async function finderTokenOfLink(services: Services, key: string): Promise<string | null> {
  const chatId = await chatIdOf(services, 'reply', key);
  if (!chatId) return null;
  const finderToken = hashToken(services.keys.digest(`mailed finder ${key}`));
  await services.db.write((tx) =>
    tx
      .insertInto('mailedTokens')
      .values({ tokenHash: hashToken(finderToken), chatId })
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );
  return finderToken;
}

/** False for a link that is not, or no longer, valid. */
export async function stopByLink(services: Services, key: string): Promise<boolean> {
  const chatId = await chatIdOf(services, 'stop', key);
  if (chatId) await removeReplyEmail(services, chatId);
  return chatId !== null;
}
