import { DAY, MINUTE, SECOND } from '@qr-tag/core/limits';
import { sql } from 'kysely';
import type { Executor } from '../db/database';
import type { Row } from '../db/tables';
import { MAIL_CONNECTIONS } from '../mail/mailer';
import type { Services } from '../services';
import { acknowledgeAlert } from './alerts';

/** Half the connections, so that a backlog of alerts never holds up a sign-in link. */
const BATCH = MAIL_CONNECTIONS / 2;
/** Longer than the mailer's timeouts. If this server dies, another tries after it. */
const CLAIM = MINUTE;
const LONGEST_PAUSE = 5 * MINUTE;
const GIVE_UP_AFTER = 3 * DAY;

const selectDue = (db: Executor, { now }: { now: number }) =>
  db
    .selectFrom('alerts')
    .leftJoin('users', 'users.id', 'alerts.ownerId')
    .select(['alerts.id', 'email', 'emailAlerts'])
    .where('dueAt', '<=', now)
    .orderBy('dueAt')
    .limit(BATCH)
    .execute();

const claim = (db: Executor, { id, now, until }: { id: string; now: number; until: number }) =>
  db
    .updateTable('alerts')
    .set({ dueAt: until, attempts: sql`attempts + 1` })
    .where('id', '=', id)
    .where('dueAt', '<=', now)
    .returningAll()
    .execute();

/** Mails the alerts that no app acknowledged. True when more may be waiting. */
export async function mailDueAlerts(services: Services): Promise<boolean> {
  const now = services.now();
  const due = await selectDue(services.db, { now });
  await Promise.all(
    due.map(async ({ id, email, emailAlerts }) => {
      const [alert] = await services.db.write(async (tx) =>
        claim(tx, { id, now, until: now + CLAIM }),
      );
      if (!alert) return;
      const wanted = email && emailAlerts && now - alert.createdAt < GIVE_UP_AFTER;
      if (!wanted || (await tryMailing(services, alert, email))) {
        await acknowledgeAlert(services, alert.ownerId, id);
      }
    }),
  );
  return due.length === BATCH && !services.mailer.isFailing();
}

async function tryMailing(services: Services, alert: Row<'alerts'>, to: string): Promise<boolean> {
  const screen = alert.chatId ? `chats/${alert.chatId}` : `tags/${alert.tagId}`;
  const text = [
    `${alert.text}.`,
    `Open the app, or go to ${services.settings.publicUrl}/app/${screen}`,
    'You can turn these emails off in Settings.',
  ].join('\n\n');
  try {
    await services.mailer.send({ to, subject: alert.text, text });
    return true;
  } catch (error) {
    services.log.failure('An alert email', error);
    const dueAt = services.now() + Math.min(2 ** alert.attempts * SECOND, LONGEST_PAUSE);
    await services.db.write((tx) =>
      tx.updateTable('alerts').set({ dueAt }).where('id', '=', alert.id).execute(),
    );
    return false;
  }
}
