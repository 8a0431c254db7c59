import type { SignedInDevice } from '@qr-tag/core/account';
import { toIso } from '../db/tables';
import { notFound } from '../errors';
import { hashToken } from '../secrets';
import type { Services } from '../services';
import { isFresh } from './logins';
import type { Login } from './logins';

const MAX_LISTED = 50;

/** A login's own id is enough to revoke it, so the owner's other devices see only its hash. */
const listedIdOf = hashToken;

/** The asking device comes first, and then those used last. */
function findLogins({ db, now }: Services, { ownerId, loginId }: Login) {
  return db
    .selectFrom('logins')
    .select(['id', 'kind', 'system', 'browser', 'signedInAt', 'lastUsedAt'])
    .where('userId', '=', ownerId)
    .where('expiresAt', '>', now())
    .orderBy((eb) => eb('id', '=', loginId), 'desc')
    .orderBy('lastUsedAt', 'desc')
    .limit(MAX_LISTED)
    .execute();
}

export async function listDevices(services: Services, asking: Login): Promise<SignedInDevice[]> {
  const logins = await findLogins(services, asking);
  return logins.map(({ id, signedInAt, lastUsedAt, ...device }) => ({
    id: listedIdOf(id),
    current: id === asking.loginId,
    fresh: isFresh(signedInAt, services.now()),
    ...device,
    lastUsedAt: toIso(lastUsedAt),
  }));
}

/** Anyone may ask for this, so an id that names no login costs no write. */
export async function signOut({ db }: Services, loginId: string): Promise<void> {
  const login = await db
    .selectFrom('logins')
    .select('userId')
    .where('id', '=', loginId)
    .executeTakeFirst();
  if (!login) return;
  await db.write(async (tx) => {
    await tx.deleteFrom('logins').where('id', '=', loginId).execute();
    tx.tell({ dismiss: `owner:${login.userId}`, loginId });
  });
}

export async function signOutDevice(services: Services, asking: Login, listedId: string) {
  const login = (await findLogins(services, asking)).find(({ id }) => listedIdOf(id) === listedId);
  if (!login) throw notFound('device');
  await signOut(services, login.id);
}

export function signOutOthers({ db }: Services, { ownerId, loginId }: Login): Promise<void> {
  return db.write(async (tx) => {
    const ended = await tx
      .deleteFrom('logins')
      .where('userId', '=', ownerId)
      .where('id', '<>', loginId)
      .returning('id')
      .execute();
    for (const { id } of ended) tx.tell({ dismiss: `owner:${ownerId}`, loginId: id });
  });
}
