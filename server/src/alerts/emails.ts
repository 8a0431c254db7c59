/** The email for alerts that no app acknowledged, and how often one tag may cause it. */
import { HOUR } from '@qr-tag/core/limits';
import { waitLeft } from '../limits/waits';
import type { Composer } from '../mail/attempts';
import { recordOwnersMail } from '../mail/notices';
import { alertLetter } from './letter';
import { isNewChat, readNews } from './news';
import { unsubscribeUrl } from './unsubscribing';

const MAILS_BEFORE_SLOWING = 5;

export const composeAlertEmail: Composer = async (services, tx, rows) => {
  const tag = await tx
    .selectFrom('tags')
    .innerJoin('users', 'users.id', 'tags.ownerId')
    .select(['tags.id', 'ownerId', 'name', 'unseenMails', 'lastMailAt', 'readAtLastMail'])
    .select(['email', 'emailAlerts', 'language'])
    .where('tags.id', '=', rows[0]!.tagId)
    .executeTakeFirstOrThrow();
  const { ownerId, email: to, language } = tag;
  if (!to || !tag.emailAlerts) return null;
  const news = await readNews(tx, tag.id, rows);
  if (news.chats.length + news.scans.length === 0) return null;

  const now = services.now();
  // Reading any of its chats is a look at the tag.
  const unseenMails = news.read > tag.readAtLastMail ? 0 : tag.unseenMails;
  const newChatIds = news.chats.filter(isNewChat).map(({ id }) => id);
  const wait = waitLeft(tag.lastMailAt, HOUR, now);
  if (unseenMails >= MAILS_BEFORE_SLOWING && newChatIds.length === 0 && wait > 0) return { wait };

  const slowsDown = unseenMails + 1 >= MAILS_BEFORE_SLOWING;
  const { publicUrl } = services.settings;
  return {
    mail: {
      to,
      unsubscribeUrl: unsubscribeUrl(services, ownerId, to),
      ...alertLetter(news, { tag, language, publicUrl, slowsDown }),
    },
    async record(after, delivery) {
      if (delivery === 'failed') return;
      await recordOwnersMail(after, { ownerId, to }, delivery);
      await after
        .updateTable('tags')
        .set({ lastMailAt: now, readAtLastMail: news.read })
        // The owner may have looked while the mail was on its way.
        .set('unseenMails', (eb) => (unseenMails > 0 ? eb('unseenMails', '+', 1) : eb.lit(1)))
        .where('id', '=', tag.id)
        .execute();
      if (newChatIds.length === 0) return;
      await after
        .updateTable('chats')
        .set({ announced: 1 })
        .where('id', 'in', newChatIds)
        .execute();
    },
  };
};
