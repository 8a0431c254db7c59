import { sql } from 'kysely';
import { updateUser } from './users';
import type { Transaction } from '../db/database';
import type { Row } from '../db/tables';

/** Ends Premium. A tag that leaves Private Mode is unticked, so nothing appears unasked. */
export async function lapse(
  tx: Transaction,
  owner: Row<'users'>,
  now: number,
): Promise<Row<'users'>> {
  const exposed = await tx
    .updateTable('tags')
    .set({ privateMode: 0, grid: 0, version: sql`version + 1`, updatedAt: now })
    .where('ownerId', '=', owner.id)
    .where('privateMode', '=', 1)
    .returning('id')
    .execute();
  if (exposed.length > 0) tx.tell({ reread: `pages:${owner.id}` });
  return updateUser(tx, owner.id, {
    planSource: 'none',
    billedFrom: null,
    planEndsAt: null,
    // Leaving during the trial ends it.
    trialEndsAt: owner.trialEndsAt && Math.min(owner.trialEndsAt, now),
    lapseNotice: exposed.length > 0 ? 1 : owner.lapseNotice,
  });
}
