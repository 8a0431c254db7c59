import type { Language } from '@qr-tag/core/languages';
import { phrase } from '@qr-tag/core/locales/phrase';
import type { Executor, Transaction } from '../db/database';
import type { Row } from '../db/tables';
import { refusal } from '../errors';
import { newId } from '../secrets';
import type { Services } from '../services';
import type { Settings } from '../settings';

/** Whether an address that has no account may get one. */
export function isAllowed({ allowedEmails }: Settings, email: string | null): boolean {
  if (!allowedEmails) return true;
  const domain = email?.slice(email.indexOf('@'));
  return allowedEmails.some((entry) => entry === email || entry === domain);
}

export function findUserByEmail(db: Executor, email: string): Promise<Row<'users'> | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

type Newcomer = Pick<Row<'users'>, 'authSubject' | 'email'> & { language?: Language };

async function createUser(tx: Transaction, newcomer: Newcomer, now: number) {
  const created = await tx
    .insertInto('users')
    .values({ id: newId(), ...newcomer, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (created) await tx.insertInto('contacts').values({ ownerId: created.id }).execute();
  return created;
}

/** An account with the same email is joined, whichever way it first signed in. */
export async function findOrCreateUser(
  tx: Transaction,
  { settings, now }: Services,
  newcomer: Newcomer,
): Promise<string> {
  const { authSubject, email } = newcomer;
  const created = isAllowed(settings, email) && (await createUser(tx, newcomer, now()));
  if (created) return created.id;
  const existing = await tx
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.or([eb('email', '=', email), eb('authSubject', '=', authSubject)]))
    .executeTakeFirst();
  if (!existing) throw refusal('forbidden', phrase('account.notAllowed'));
  return existing.id;
}
