import { sql } from 'kysely';
import type { Transaction } from '../db/database';
import type { Row } from '../db/tables';
import { queueNotice } from '../mail/notices';
import { lapseLetter } from './lapse-letter';
import { lapseEffects } from './tag-locks';
import { updateUser } from './users';

/** Each page showed only its item's name, and must go on doing so without Private Mode. */
async function leavePrivateMode(tx: Transaction, ownerId: string, now: number): Promise<void> {
  const leave = tx
    .updateTable('tags')
    .set({ privateMode: 0, grid: 0, version: sql`version + 1`, updatedAt: now })
    .where('ownerId', '=', ownerId)
    .where('privateMode', '=', 1);
  await leave.set({ mode: 'normal' }).where('mode', '=', 'lost').execute();
  await leave.execute();
}

/** Ends Premium. No finder sees a change, and the owner is told of any change to their tags. */
export async function lapse(
  tx: Transaction,
  owner: Row<'users'>,
  now: number,
): Promise<Row<'users'>> {
  const effects = await lapseEffects(tx, owner.id);
  const changesTags = effects.locked.length + effects.private.length > 0;
  await leavePrivateMode(tx, owner.id, now);
  if (changesTags && owner.email) {
    const letter = lapseLetter(effects, owner.language);
    await queueNotice(tx, { ownerId: owner.id, to: owner.email, letter }, now);
  }
  return updateUser(tx, owner.id, {
    planSource: 'none',
    billedFrom: null,
    planEndsAt: null,
    // Leaving during the trial ends it.
    trialEndsAt: owner.trialEndsAt && Math.min(owner.trialEndsAt, now),
    lapseNotice: changesTags ? 1 : owner.lapseNotice,
  });
}
