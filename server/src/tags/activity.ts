/** The part of a tag's row that finders change: its scans, and the cap on its alerts. */
import type { Transaction } from '../db/database';
import { listOf } from '../db/lists';
import type { Row } from '../db/tables';
import { updateEach } from '../db/write-each';

const ACTIVITY = {
  scanCount: 'bigint',
  lastScanAt: 'bigint',
  lastScanCity: 'text',
  lastAlertAt: 'bigint',
  heldUntil: 'bigint',
  heldChatId: 'text',
  heldCity: 'text',
  heldAgain: 'bigint',
  heldScan: 'bigint',
} as const;
const COLUMNS = Object.keys(ACTIVITY) as (keyof typeof ACTIVITY)[];

export type Activity = Pick<Row<'tags'>, keyof typeof ACTIVITY>;

const selectLocked = (tx: Transaction, ids: string[]) =>
  tx
    .selectFrom('tags')
    .innerJoin('users', 'users.id', 'tags.ownerId')
    .select(['tags.id', 'ownerId', 'name', 'privateMode', 'emailAlerts', ...COLUMNS])
    .where('tags.id', 'in', listOf(ids))
    .where('users.deletedAt', 'is', null)
    // Writes that take their locks in one order cannot deadlock.
    .orderBy('tags.id')
    .forNoKeyUpdate('tags')
    .execute();

/** A write changes its activity in place, and then calls `saveActivity`. */
export type LockedTag = Awaited<ReturnType<typeof selectLocked>>[number] & { stored: Activity };

/**
 * Takes the tags' rows, so that one write at a time counts a tag's scans, chats and alerts.
 * A write that also locks chats takes their tags first.
 */
export async function lockTags(tx: Transaction, ids: string[]): Promise<Map<string, LockedTag>> {
  const rows = ids.length > 0 ? await selectLocked(tx, ids) : [];
  return new Map(rows.map((row) => [row.id, { ...row, stored: row }]));
}

export async function lockTag(tx: Transaction, id: string): Promise<LockedTag | undefined> {
  return (await lockTags(tx, [id])).get(id);
}

export function saveActivity(tx: Transaction, tags: Iterable<LockedTag>): Promise<void> {
  const changed = [...tags].filter((tag) => COLUMNS.some((name) => tag[name] !== tag.stored[name]));
  return updateEach(tx, 'tags', ACTIVITY, changed);
}
