import { sql } from 'kysely';
import type { Executor, Transaction } from '../db/database';
import { query, rows } from '../db/query';

/** At most `max` uses in a window that opens with the first of them. */
export interface Allowance {
  max: number;
  window: number;
}

export interface Counter {
  scope: string;
  /** A keyed hash, never an address or an email. */
  key: string;
}

const countUse = query((db, use: Counter & { max: number; now: number; expiresAt: number }) => {
  const expired = sql<boolean>`counters."expiresAt" <= ${use.now}`;
  return db
    .insertInto('counters')
    .values({ scope: use.scope, key: use.key, count: 1, expiresAt: use.expiresAt })
    .onConflict((conflict) =>
      conflict
        .columns(['scope', 'key'])
        .doUpdateSet({
          count: sql`case when ${expired} then 1 else counters.count + 1 end`,
          expiresAt: sql`case when ${expired} then excluded."expiresAt" else counters."expiresAt" end`,
        })
        .where(sql<boolean>`${expired} or counters.count < ${use.max}`),
    )
    .returning('count');
});

const findFull = query((db, { scope, key, max, now }: Counter & { max: number; now: number }) =>
  db
    .selectFrom('counters')
    .select('expiresAt')
    .where('scope', '=', scope)
    .where('key', '=', key)
    .where('count', '>=', max)
    .where('expiresAt', '>', now),
);

/** When a used-up allowance renews, or null while some of it is left. */
export async function usedUpUntil(
  db: Executor,
  { scope, key }: Counter,
  { max }: Allowance,
  now: number,
): Promise<number | null> {
  const [full] = await findFull(db, { scope, key, max, now });
  return full?.expiresAt ?? null;
}

/** Takes one use in a single statement, so parallel requests cannot overdraw. As `usedUpUntil`. */
export async function spend(
  tx: Transaction,
  counter: Counter,
  allowance: Allowance,
  now: number,
): Promise<number | null> {
  const { scope, key } = counter;
  const use = { scope, key, max: allowance.max, now, expiresAt: now + allowance.window };
  const counted = await countUse(tx, use);
  return counted.length > 0 ? null : ((await usedUpUntil(tx, counter, allowance, now)) ?? now);
}

export async function refund(tx: Transaction, { scope, key }: Counter): Promise<void> {
  await rows(tx, (db) =>
    db
      .updateTable('counters')
      .set((eb) => ({ count: eb('count', '-', 1) }))
      .where('scope', '=', scope)
      .where('key', '=', key),
  );
}
