/** Waits that end in time even when the clock is stepped back. */
import { SECOND } from '@qr-tag/core/limits';
import { sql } from 'kysely';
import type { Expression, SqlBool } from 'kysely';

/** Servers' clocks differ a little, and a write may read the time before it waits for a lock. */
const SLACK = 5 * SECOND;

/** What is left of a wait that began at `since`. One that has yet to begin predates a step back. */
export function waitLeft(since: number, window: number, now: number): number {
  return since > now + SLACK ? 0 : Math.max(0, Math.min(since + window - now, window));
}

/** The same in SQL: the column's time has come, or is further off than it could have been set. */
export function isDue(column: string, longestWait: number, now: number): Expression<SqlBool> {
  const time = sql.ref(column);
  return sql`(${time} <= ${now} or ${time} > ${now + longestWait + SLACK})`;
}
