import type { User } from '@qr-tag/core/model';
import type { ProfileEdit } from '@qr-tag/core/schemas';
import { toPlan } from './plan';
import type { Executor, Transaction } from '../db/database';
import { toFlag, toIso } from '../db/tables';
import type { Row } from '../db/tables';
import { signedOut } from '../errors';
import { newId } from '../secrets';

export function toUser(user: Row<'users'>, now: number): User {
  return {
    id: user.id,
    authSubject: user.authSubject,
    email: user.email,
    alias: user.alias,
    ...toPlan(user, now),
    pushEnabled: user.pushEnabled === 1,
    emailAlerts: user.emailAlerts === 1,
    lapseNotice: user.lapseNotice === 1,
    createdAt: toIso(user.createdAt),
  };
}

export async function findUser(db: Executor, id: string): Promise<Row<'users'>> {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (!user) throw signedOut();
  return user;
}

export async function updateUser(
  tx: Transaction,
  id: string,
  change: Partial<Row<'users'>>,
): Promise<Row<'users'>> {
  await tx.updateTable('users').set(change).where('id', '=', id).execute();
  tx.tell({ to: `owner:${id}`, frame: { type: 'account:changed' } });
  return findUser(tx, id);
}

export function updateProfile(
  tx: Transaction,
  user: Row<'users'>,
  edit: ProfileEdit,
): Promise<Row<'users'>> {
  const flag = (name: 'pushEnabled' | 'emailAlerts' | 'lapseNotice') =>
    toFlag(edit[name] ?? user[name] === 1);
  return updateUser(tx, user.id, {
    alias: edit.alias ?? user.alias,
    pushEnabled: flag('pushEnabled'),
    emailAlerts: flag('emailAlerts'),
    lapseNotice: flag('lapseNotice'),
  });
}

/** An account with the same email is joined, whichever way it first signed in. */
export async function findOrCreateUser(
  tx: Transaction,
  { authSubject, email }: Pick<Row<'users'>, 'authSubject' | 'email'>,
  now: number,
): Promise<string> {
  const id = newId();
  const created = await tx
    .insertInto('users')
    .values({ id, authSubject, email, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  if (created.length > 0) {
    await tx.insertInto('contacts').values({ ownerId: id }).execute();
    return id;
  }
  const existing = await tx
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.or([eb('email', '=', email), eb('authSubject', '=', authSubject)]))
    .executeTakeFirst();
  if (!existing) throw signedOut();
  return existing.id;
}
