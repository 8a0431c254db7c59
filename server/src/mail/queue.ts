/** The outbox's rows: how they are added, claimed by one server, and put off or removed. */
import { randomUUID } from 'node:crypto';
import { MINUTE } from '@qr-tag/core/limits';
import type { Insertable, RawBuilder } from 'kysely';
import type { Executor, Transaction } from '../db/database';
import { listOf } from '../db/lists';
import type { Row, Tables } from '../db/tables';
import { insertEach } from '../db/write-each';

export type Queued = Row<'outbox'>;
export type NewlyQueued = Insertable<Tables['outbox']>;
export type Due = Pick<Queued, 'id' | 'recipient' | 'tagId'>;

/** A server renews its claims while it sends. If it dies, another takes over after this long. */
const CLAIM = MINUTE;
const DUE_ROWS_READ = 16;

const NEW_ROW = {
  id: 'text',
  kind: 'text',
  recipient: 'text',
  tagId: 'text',
  userId: 'text',
  details: 'text',
  createdAt: 'bigint',
  scheduledAt: 'bigint',
  dueAt: 'bigint',
} as const;

type Reason = Pick<NewlyQueued, 'kind' | 'recipient' | 'tagId' | 'userId'> & { details: object };

const dueIn = (wait: number, now: number) => ({ scheduledAt: now, dueAt: now + wait });
const idsOf = (rows: Pick<Queued, 'id'>[]): RawBuilder<string> => listOf(rows.map(({ id }) => id));

export function toQueued(reason: Reason, wait: number, now: number): NewlyQueued {
  // Starting with the time keeps new rows together at the table's end.
  const id = `${now.toString(36)}-${randomUUID()}`;
  const { kind, recipient, tagId, userId } = reason;
  const details = JSON.stringify(reason.details);
  return { id, kind, recipient, tagId, userId, details, createdAt: now, ...dueIn(wait, now) };
}

export async function enqueue(tx: Transaction, rows: NewlyQueued[]): Promise<void> {
  if (rows.length > 0) await insertEach(tx, 'outbox', NEW_ROW, rows).execute();
}

/** The row that has waited longest, for each of the next few recipients. */
export async function nextInLine(db: Executor, except: string[], now: number): Promise<Due[]> {
  const due = await db
    .selectFrom('outbox')
    .select(['id', 'recipient', 'tagId'])
    .where('dueAt', '<=', now)
    .where('recipient', 'not in', listOf(except))
    .orderBy('dueAt')
    .limit(DUE_ROWS_READ)
    .execute();
  return due.filter((row) => row === due.find(({ recipient }) => recipient === row.recipient));
}

/** Takes all that belongs in this row's mail, oldest first. None if another server was first. */
export async function claim(tx: Transaction, due: Due, now: number): Promise<Queued[]> {
  const { id, recipient, tagId } = due;
  const rows = await tx
    .updateTable('outbox')
    .set({ postponed: 0, ...dueIn(CLAIM, now) })
    .where((eb) => eb.and(tagId ? { tagId, recipient } : { id }))
    .where((eb) => eb('dueAt', '<=', now).or('postponed', '=', 1))
    .returningAll()
    .execute();
  return rows.sort((one, other) => (one.id < other.id ? -1 : 1));
}

export async function renewClaims(tx: Transaction, rows: Queued[], now: number): Promise<void> {
  if (rows.length === 0) return;
  await tx
    .updateTable('outbox')
    .set(dueIn(CLAIM, now))
    .where('id', 'in', idsOf(rows))
    .where('postponed', '=', 0)
    .execute();
}

/** A wait that has yet to begin was set before the clock was stepped back. */
export async function endStrandedWaits(tx: Transaction, now: number): Promise<void> {
  const ahead = now + CLAIM;
  await tx
    .updateTable('outbox')
    .set(dueIn(0, now))
    .where('dueAt', '>', ahead)
    .where('scheduledAt', '>', ahead)
    .execute();
}

export async function postpone(
  tx: Transaction,
  rows: Queued[],
  { wait, attempts }: { wait: number; attempts?: number },
  now: number,
): Promise<void> {
  if (rows.length === 0) return;
  await tx
    .updateTable('outbox')
    .set({ postponed: 1, attempts, ...dueIn(wait, now) })
    .where('id', 'in', idsOf(rows))
    .execute();
}

export async function remove(tx: Transaction, rows: Pick<Queued, 'id'>[]): Promise<void> {
  if (rows.length > 0) await tx.deleteFrom('outbox').where('id', 'in', idsOf(rows)).execute();
}
