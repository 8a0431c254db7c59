/** The mail that tells a finder of a reply. It holds nothing that the owner typed. */
import type { Language } from '@qr-tag/core/languages';
import { DAY } from '@qr-tag/core/limits';
import { say } from '@qr-tag/core/locales/all';
import { replyPath, stopPath } from '@qr-tag/finder/paths';
import { eraseReplyEmails } from '../alerts/finder-replies';
import { Allowance, refund } from '../limits/counters';
import { waitLeft } from '../limits/waits';
import type { Composer } from '../mail/attempts';
import type { Letter } from '../mail/layout';
import { mailboxOf } from '../mail/mailbox';
import { replyEmailOf } from './addresses';
import { keyFor } from './links';

const PER_MAILBOX = new Allowance({ max: 10, window: DAY });

function replyLetter(language: Language, replyUrl: string, stopUrl: string): Letter {
  return {
    language,
    subject: say(language, 'notices.reply.subject'),
    paragraphs: [say(language, 'notices.reply.body')],
    button: { label: say(language, 'notices.reply.read'), url: replyUrl },
    notes: [
      say(language, 'notices.reply.privacy'),
      { label: say(language, 'notices.reply.stop'), url: stopUrl },
    ],
  };
}

export const composeReplyEmail: Composer = async (services, tx, rows) => {
  const chatId = rows[0]!.recipient;
  const seq = Math.max(...rows.map(({ details }) => (JSON.parse(details) as { seq: number }).seq));
  const chat = await tx
    .selectFrom('replyEmails')
    .innerJoin('chats', 'chats.id', 'replyEmails.chatId')
    .innerJoin('tags', 'tags.id', 'chats.tagId')
    .innerJoin('users', 'users.id', 'tags.ownerId')
    .selectAll('replyEmails')
    .select(['finderSeen', 'chats.language', 'shortCode'])
    .where('chatId', '=', chatId)
    .where('users.deletedAt', 'is', null)
    .executeTakeFirst();
  if (!chat?.email || chat.finderSeen >= seq) return null;

  const now = services.now();
  const wait = chat.finderSeen < chat.mailedSeq ? waitLeft(chat.mailedAt, DAY, now) : 0;
  if (wait > 0) return { wait };
  const counter = {
    scope: 'reply-emails',
    key: services.keys.digest(`replies ${mailboxOf(chat.email)}`),
  };
  const fullUntil = await PER_MAILBOX.spend(tx, counter, now);
  if (fullUntil) return { wait: fullUntil - now };

  const language = chat.language ?? 'en';
  const urlOf = (path: string): string => `${services.settings.publicUrl}${path}?lang=${language}`;
  const replyUrl = urlOf(replyPath(chat.shortCode, keyFor(services, 'reply', chat)));
  const unsubscribeUrl = urlOf(stopPath(chat.shortCode, keyFor(services, 'stop', chat)));
  return {
    mail: {
      to: chat.email,
      toFinder: true,
      unsubscribeUrl,
      ...replyLetter(language, replyUrl, unsubscribeUrl),
    },
    async record(after, delivery) {
      if (delivery === 'failed') return refund(after, counter);
      // The finder may have corrected the address meanwhile.
      if ((await replyEmailOf(after, chatId)) !== chat.email) return;
      // The owner must not go on being told that the finder gets an email.
      if (delivery === 'refused') return eraseReplyEmails(after, [{ id: chatId }]);
      await after
        .updateTable('replyEmails')
        .set({ mailedSeq: seq, mailedAt: now })
        .where('chatId', '=', chatId)
        .execute();
    },
  };
};
