/** Mail to an owner about their account. */
import type { Transaction } from '../db/database';
import { toFlag } from '../db/tables';
import type { Composer } from './attempts';
import type { Letter } from './layout';
import type { Delivery, Mail } from './mailer';
import { enqueue, toQueued } from './queue';

interface Addressee {
  ownerId: string;
  to: string;
}

export function queueNotice(
  tx: Transaction,
  { ownerId, to, letter }: Addressee & { letter: Letter },
  now: number,
): Promise<void> {
  const details: Mail = { to, ...letter };
  const notice = toQueued({ kind: 'notice', recipient: ownerId, userId: ownerId, details }, 0, now);
  return enqueue(tx, [notice]);
}

/** Keeps the app's warning that mail is failing in step with the owner's present address. */
export async function recordOwnersMail(
  tx: Transaction,
  { ownerId, to }: Addressee,
  delivery: Delivery,
): Promise<void> {
  if (delivery === 'failed') return;
  const mailFailing = toFlag(delivery === 'refused');
  const { numUpdatedRows } = await tx
    .updateTable('users')
    .set({ mailFailing })
    .where((eb) => eb.and({ id: ownerId, email: to }))
    .where('mailFailing', '<>', mailFailing)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) tx.tell({ to: `owner:${ownerId}`, frame: { type: 'account:changed' } });
}

export const composeNotice: Composer = async (_services, _tx, rows) => {
  const { recipient: ownerId, details } = rows[0]!;
  const mail = JSON.parse(details) as Mail;
  return {
    mail,
    record: (tx, delivery) => recordOwnersMail(tx, { ownerId, to: mail.to }, delivery),
  };
};
