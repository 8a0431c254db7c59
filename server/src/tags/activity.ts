/** The part of a tag's row that finders change: its scans, and the cap on its alerts. */
import type { Transaction } from '../db/database';
import { query } from '../db/query';
import type { Row } from '../db/tables';

const ACTIVITY = [
  'scanCount',
  'lastScanAt',
  'lastScanCity',
  'lastAlertAt',
  'heldUntil',
  'heldChatId',
  'heldCity',
] as const;

export type Activity = Pick<Row<'tags'>, (typeof ACTIVITY)[number]>;

const selectLocked = query((db, { id }: { id: string }) =>
  db
    .selectFrom('tags')
    .innerJoin('users', 'users.id', 'tags.ownerId')
    .select(['tags.id', 'ownerId', 'name', 'privateMode', 'emailAlerts', ...ACTIVITY])
    .where('tags.id', '=', id)
    .forNoKeyUpdate('tags'),
);

const update = query((db, tag: Activity & { id: string }) =>
  db
    .updateTable('tags')
    .set(Object.fromEntries(ACTIVITY.map((column) => [column, tag[column]])))
    .where('id', '=', tag.id),
);

export type LockedTag = Awaited<ReturnType<typeof selectLocked>>[number];

/** Takes the tag's row, so that one write at a time counts its scans, chats and alerts. */
export async function lockTag(tx: Transaction, id: string): Promise<LockedTag | undefined> {
  return (await selectLocked(tx, { id }))[0];
}

export async function saveActivity(
  tx: Transaction,
  tag: LockedTag,
  change: Partial<Activity>,
): Promise<void> {
  const changed = { ...tag, ...change };
  if (ACTIVITY.some((column) => changed[column] !== tag[column])) await update(tx, changed);
}
