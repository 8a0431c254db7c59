import { DAY, SECOND } from '@qr-tag/core/limits';
import type { SignedIn } from '@qr-tag/core/wire';
import { jwtVerify, SignJWT } from 'jose';
import { findUser, toUser } from '../account/users';
import { query, rows } from '../db/query';
import type { Transaction } from '../db/database';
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

const findLogin = query((db, { id }: { id: string }) =>
  db.selectFrom('logins').select('userId').where('id', '=', id),
);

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
  await rows(tx, (db) =>
    db
      .insertInto('logins')
      .values({ id: login.loginId, userId: ownerId, expiresAt: login.expiresAt }),
  );
  return login;
}

export async function extendLogin(services: Services, login: Login): Promise<Login> {
  const expiresAt = services.now() + TOKEN_LIFE;
  const extended = await services.db.write((tx) =>
    rows(tx, (db) =>
      db.updateTable('logins').set({ expiresAt }).where('id', '=', login.loginId).returning('id'),
    ),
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
    await rows(tx, (db) => db.deleteFrom('logins').where('id', '=', loginId));
    tx.tell({ dismiss: `owner:${ownerId}`, loginId });
  });
}
