import type { Device } from '@qr-tag/core/account';
import type { Language } from '@qr-tag/core/languages';
import { DAY, MINUTE, SECOND } from '@qr-tag/core/limits';
import { phrase } from '@qr-tag/core/locales/phrase';
import type { SignedIn } from '@qr-tag/core/wire';
import { jwtVerify, SignJWT } from 'jose';
import { findUser, toUser } from '../account/users';
import type { Transaction } from '../db/database';
import type { Row } from '../db/tables';
import { refusal, signedOut } from '../errors';
import { waitLeft } from '../limits/waits';
import { newId } from '../secrets';
import type { Services } from '../services';

const TOKEN_LIFE = 30 * DAY;
const FRESH_FOR = 10 * MINUTE;
/** A device's last use is this exact, so that reading seldom costs a write. */
const LAST_USE_STEP = 5 * MINUTE;

/** One sign-in on one device. Its row is what makes a signed token revocable. */
export interface Login {
  ownerId: string;
  loginId: string;
  /** A refresh leaves it as it is. */
  signedInAt: number;
  expiresAt: number;
}

/** What is known of whoever is signing in. A new account starts in their language. */
export interface Arrival {
  device: Device;
  language?: Language;
}

interface Claims {
  sub: string;
  sid: string;
  exp: number;
}

function updateLogin({ db }: Services, id: string, change: Partial<Row<'logins'>>) {
  return db.write((tx) =>
    tx.updateTable('logins').set(change).where('id', '=', id).returning('id').executeTakeFirst(),
  );
}

export async function authenticateOwner(services: Services, token: string): Promise<Login> {
  const now = services.now();
  const { payload } = await jwtVerify<Claims>(token, services.keys.signing, {
    algorithms: ['HS256'],
    requiredClaims: ['sub', 'sid', 'exp'],
    currentDate: new Date(now),
  }).catch(() => Promise.reject(signedOut()));
  const login = await services.db
    .selectFrom('logins')
    .select(['userId', 'signedInAt', 'lastUsedAt'])
    .where('id', '=', payload.sid)
    .executeTakeFirst();
  if (!login) {
    // For a deleted account this throws the refusal that says so.
    await findUser(services.db, payload.sub);
    throw signedOut();
  }
  if (waitLeft(login.lastUsedAt, LAST_USE_STEP, now) === 0) {
    // Nothing waits for this, since owners can still read while the database takes no writes.
    updateLogin(services, payload.sid, { lastUsedAt: now }).catch((error) =>
      services.log.failure('Noting a last use', error),
    );
  }
  const { userId: ownerId, signedInAt } = login;
  return { ownerId, loginId: payload.sid, signedInAt, expiresAt: payload.exp * SECOND };
}

export const isFresh = (signedInAt: number, now: number): boolean =>
  waitLeft(signedInAt, FRESH_FOR, now) > 0;

/** For what someone who only holds a signed-in device must not be able to do. */
export function demandFreshSignIn(services: Services, { signedInAt }: Login): void {
  if (!isFresh(signedInAt, services.now())) {
    throw refusal('sign_in_again', phrase('errors.code.sign_in_again'));
  }
}

export async function createLogin(
  tx: Transaction,
  ownerId: string,
  device: Device,
  now: number,
): Promise<Login> {
  const loginId = newId();
  const times = { signedInAt: now, expiresAt: now + TOKEN_LIFE };
  await tx
    .insertInto('logins')
    .values({ id: loginId, userId: ownerId, lastUsedAt: now, ...times, ...device })
    .execute();
  return { ownerId, loginId, ...times };
}

export async function extendLogin(
  services: Services,
  login: Login,
  device: Device,
): Promise<Login> {
  const expiresAt = services.now() + TOKEN_LIFE;
  if (!(await updateLogin(services, login.loginId, { expiresAt, ...device }))) throw signedOut();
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
