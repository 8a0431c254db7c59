import type { LapseEffects } from '@qr-tag/core/plans';
import type { Executor } from '../db/database';

/** The free plan edits only the first of these. Of tags saved together, that is the newest. */
export const tagsByLastSave = (db: Executor, ownerId: string) =>
  db
    .selectFrom('tags')
    .select('id')
    .where('ownerId', '=', ownerId)
    .orderBy('lastSave', 'desc')
    .orderBy('firstSave', 'desc');

export async function lapseEffects(db: Executor, ownerId: string): Promise<LapseEffects> {
  const named = tagsByLastSave(db, ownerId).select('name');
  const [editable = null, ...locked] = await named.execute();
  return { editable, locked, private: await named.where('privateMode', '=', 1).execute() };
}
