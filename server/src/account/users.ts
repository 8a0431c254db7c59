import type { ProfileEdit } from '@qr-tag/core/account';
import { phrase } from '@qr-tag/core/locales/phrase';
import type { User } from '@qr-tag/core/model';
import type { Executor, Transaction } from '../db/database';
import { toFlag, toIso } from '../db/tables';
import type { Row } from '../db/tables';
import { refusal } from '../errors';
import { toPlan } from './plan';

export function toUser(user: Row<'users'>, now: number): User {
  return {
    id: user.id,
    authSubject: user.authSubject,
    email: user.email,
    alias: user.alias,
    language: user.language,
    ...toPlan(user, now),
    pushEnabled: user.pushEnabled === 1,
    emailAlerts: user.emailAlerts === 1,
    mailFailing: user.mailFailing === 1,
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
  if (!user) throw refusal('unauthorized', phrase('account.deleted'));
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
    language: edit.language ?? user.language,
    pushEnabled: flag('pushEnabled'),
    emailAlerts: flag('emailAlerts'),
    lapseNotice: flag('lapseNotice'),
  });
}
