import { sql } from 'kysely';
import type { Executor, Transaction } from '../db/database';
import { query, rows } from '../db/query';

export interface Counter {
  scope: string;
  /** A keyed hash, never an address or an email. */
  key: string;
}

const countUseWithin = (window: number) =>
  query((db, { scope, key, expiresAt }: Counter & { expiresAt: number }) => {
    const expired = sql`counters."expiresAt" <= excluded."expiresAt" - ${sql.lit(window)}`;
    return db
      .insertInto('counters')
      .values({ scope, key, count: sql.lit(1), expiresAt })
      .onConflict((conflict) =>
        conflict.columns(['scope', 'key']).doUpdateSet({
          count: sql`case when ${expired} then 1 else counters.count + 1 end`,
          expiresAt: sql`case when ${expired} then excluded."expiresAt" else counters."expiresAt" end`,
        }),
      );
  });

const findReached = query(
  (db, { scope, key, uses, now }: Counter & { uses: number; now: number }) =>
    db
      .selectFrom('counters')
      .select('expiresAt')
      .where('scope', '=', scope)
      .where('key', '=', key)
      .where('count', '>=', uses)
      .where('expiresAt', '>', now),
);

async function renewalAfter(on: Executor, { scope, key }: Counter, uses: number, now: number) {
  const [reached] = await findReached(on, { scope, key, uses, now });
  return reached?.expiresAt ?? null;
}

/** At most `max` uses in a window that opens with the first of them. */
export class Allowance {
  readonly window: number;
  private readonly max: number;
  private readonly countUse: ReturnType<typeof countUseWithin>;

  constructor({ max, window }: { max: number; window: number }) {
    this.max = max;
    this.window = window;
    this.countUse = countUseWithin(window);
  }

  /** When a used-up allowance renews, or null while some of it is left. */
  usedUpUntil(on: Executor, counter: Counter, now: number): Promise<number | null> {
    return renewalAfter(on, counter, this.max, now);
  }

  /** Checks nothing: it is for a write that asked `usedUpUntil` while holding a lock. */
  async count(tx: Transaction, { scope, key }: Counter, now: number): Promise<void> {
    await this.countUse(tx, { scope, key, expiresAt: now + this.window });
  }

  /** Takes one use, and answers as `usedUpUntil` would have before. Counting locks the counter. */
  async spend(tx: Transaction, counter: Counter, now: number): Promise<number | null> {
    await this.count(tx, counter, now);
    return renewalAfter(tx, counter, this.max + 1, now);
  }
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
