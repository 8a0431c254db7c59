import { writeAsOwner } from '../account/owner-write';
import type { Transaction } from '../db/database';
import { query, rows } from '../db/query';
import { notFound } from '../errors';
import type { Services } from '../services';

const deleteCounters = query((db, { id }: { id: string }) =>
  db.deleteFrom('counters').where('scope', '=', id),
);

/** Removes one tag, or with null all of the owner's, with their scans, chats and alerts. */
export async function eraseTags(
  tx: Transaction,
  ownerId: string,
  tagId: string | null,
): Promise<number> {
  const erased = await rows(tx, (db) => {
    const owned = db.deleteFrom('tags').where('ownerId', '=', ownerId);
    return (tagId === null ? owned : owned.where('id', '=', tagId)).returning('id');
  });
  for (const { id } of erased) {
    await deleteCounters(tx, { id });
    tx.tell({ to: `page:${id}`, frame: { type: 'page:changed', page: null } });
    tx.tell({ dismiss: `page:${id}` });
  }
  return erased.length;
}

export function deleteTag(services: Services, ownerId: string, tagId: string): Promise<void> {
  return writeAsOwner(services, ownerId, async (tx, owner) => {
    if ((await eraseTags(tx, ownerId, tagId)) === 0) throw notFound('tag');
    tx.tell({ to: `owner:${ownerId}`, frame: { type: 'tag:deleted', tagId } });
    // On the free plan, this may have unlocked another tag.
    if (owner.planSource === 'none') {
      tx.tell({ to: `owner:${ownerId}`, frame: { type: 'account:changed' } });
    }
  });
}
