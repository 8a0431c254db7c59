import { DAY, SECOND } from '@qr-tag/core/limits';
import type { SignedIn } from '@qr-tag/core/wire';
import { jwtVerify, SignJWT } from 'jose';
import { findUser, toUser } from '../account/users';
import type { Executor, Transaction } from '../db/database';
import { signedOut } from '../errors';
import { newId } from '../secrets';
import type { Services } from '../services';

const TOKEN_LIFE = 30 * DAY;

/** One sign-in on one device. Its row is what makes a signed token revocable. */
export interface Login {
  ownerId: string;
  loginId: string;
  expiresAt: number;
}

const findLogin = (db: Executor, { id }: { id: string }) =>
  db.selectFrom('logins').select('userId').where('id', '=', id).execute();

export async function authenticateOwner(services: Services, token: string): Promise<Login> {
  const { payload } = await jwtVerify<{ sid: string; exp: number }>(token, services.keys.signing, {
    algorithms: ['HS256'],
    requiredClaims: ['sid', 'exp'],
    currentDate: new Date(services.now()),
  }).catch(() => Promise.reject(signedOut()));
  const [login] = await findLogin(services.db, { id: payload.sid });
  if (!login) throw signedOut();
  return { ownerId: login.userId, loginId: payload.sid, expiresAt: payload.exp * SECOND };
}

export async function createLogin(tx: Transaction, ownerId: string, now: number): Promise<Login> {
  const login = { ownerId, loginId: newId(), expiresAt: now + TOKEN_LIFE };
  await tx
    .insertInto('logins')
    .values({ id: login.loginId, userId: ownerId, expiresAt: login.expiresAt })
    .execute();
  return login;
}

export async function extendLogin(services: Services, login: Login): Promise<Login> {
  const expiresAt = services.now() + TOKEN_LIFE;
  const extended = await services.db.write((tx) =>
    tx
      .updateTable('logins')
      .set({ expiresAt })
      .where('id', '=', login.loginId)
      .returning('id')
      .execute(),
  );
  if (extended.length === 0) throw signedOut();
  return { ...login, expiresAt };
}

export async function issueToken(services: Services, login: Login): Promise<SignedIn> {
  const now = services.now();
  const token = await new SignJWT({ sid: login.loginId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(login.ownerId)
    .setJti(newId())
    .setIssuedAt(new Date(now))
    .setExpirationTime(new Date(login.expiresAt))
    .sign(services.keys.signing);
  return { token, user: toUser(await findUser(services.db, login.ownerId), now) };
}

export function signOut(services: Services, { ownerId, loginId }: Login): Promise<void> {
  return services.db.write(async (tx) => {
    await tx.deleteFrom('logins').where('id', '=', loginId).execute();
    tx.tell({ dismiss: `owner:${ownerId}`, loginId });
  });
}
