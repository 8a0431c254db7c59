/**
 * Deleting takes effect in one short write, however much there is to remove: the tags end up in
 * an account that is marked deleted, has no contact details and cannot be signed in to.
 */
import { writeAsOwner } from '../account/owner-write';
import { emailCounter } from '../auth/one-time-tokens';
import type { Transaction } from '../db/database';
import { notFound } from '../errors';
import type { Topic } from '../events/events';
import { newId } from '../secrets';
import type { Services } from '../services';
import { purgeSome } from './purge';

const nobody = (id: string, now: number) => ({
  authSubject: `deleted:${id}`,
  email: null,
  alias: '',
  planEndsAt: null,
  deletedAt: now,
});

function closePages(tx: Transaction, topic: Topic): void {
  tx.tell({ to: topic, frame: { type: 'page:changed', page: null } });
  tx.tell({ dismiss: topic });
}

export function deleteTag(services: Services, ownerId: string, tagId: string): Promise<void> {
  return writeAsOwner(services, ownerId, async (tx, owner, now) => {
    const id = newId();
    await tx
      .insertInto('users')
      .values({ id, createdAt: now, ...nobody(id, now) })
      .execute();
    const { numUpdatedRows } = await tx
      .updateTable('tags')
      .set({ ownerId: id })
      .where('id', '=', tagId)
      .where('ownerId', '=', ownerId)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) throw notFound('tag');
    await tx.updateTable('chats').set({ ownerId: id }).where('tagId', '=', tagId).execute();
    await purgeSome(tx, id);

    closePages(tx, `page:${tagId}`);
    tx.tell({ to: `owner:${ownerId}`, frame: { type: 'tag:deleted', tagId } });
    // On the free plan, this may have unlocked another tag.
    if (owner.planSource === 'none') {
      tx.tell({ to: `owner:${ownerId}`, frame: { type: 'account:changed' } });
    }
  });
}

export function deleteAccount(services: Services, ownerId: string): Promise<void> {
  return writeAsOwner(services, ownerId, async (tx, { email }, now) => {
    await tx.updateTable('users').set(nobody(ownerId, now)).where('id', '=', ownerId).execute();
    await tx.deleteFrom('contacts').where('ownerId', '=', ownerId).execute();
    for (const table of ['logins', 'identities'] as const) {
      await tx.deleteFrom(table).where('userId', '=', ownerId).execute();
    }
    if (email) {
      await tx.deleteFrom('oneTimeTokens').where('email', '=', email).execute();
      await tx
        .deleteFrom('counters')
        .where((eb) => eb.and(emailCounter(services, email)))
        .execute();
    }
    await purgeSome(tx, ownerId);

    closePages(tx, `pages:${ownerId}`);
    tx.tell({ dismiss: `owner:${ownerId}` });
  });
}
