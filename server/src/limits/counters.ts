import type { Executor, Transaction } from '../db/database';
import { tableOf } from '../db/lists';
import type { Row } from '../db/tables';
import { insertEach } from '../db/write-each';
import { waitLeft } from './waits';

export interface Counter {
  scope: string;
  /** A keyed hash, never an address or an email. */
  key: string;
}

/** A counter's state. */
export type Tally = Row<'counters'>;

const COUNTER = { scope: 'text', key: 'text' } as const;

const unused = ({ scope, key }: Counter): Tally => ({ scope, key, count: 0, expiresAt: 0 });

/** Reads the counters together. The function that it returns gives one object for each. */
export async function readTallies(
  on: Executor,
  counters: Counter[],
): Promise<(counter: Counter) => Tally> {
  const nameOf = ({ scope, key }: Counter): string => `${scope} ${key}`;
  const tallies = new Map(counters.map((counter) => [nameOf(counter), unused(counter)]));
  if (counters.length > 0) {
    const stored = await on
      .selectFrom(tableOf(counters, COUNTER).as('asked'))
      .innerJoin('counters', (join) =>
        join.onRef('counters.scope', '=', 'asked.scope').onRef('counters.key', '=', 'asked.key'),
      )
      .selectAll('counters')
      .execute();
    for (const tally of stored) tallies.set(nameOf(tally), tally);
  }
  return (counter) => tallies.get(nameOf(counter))!;
}

export async function saveTallies(tx: Transaction, tallies: Tally[]): Promise<void> {
  await insertEach(tx, 'counters', { ...COUNTER, count: 'bigint', expiresAt: 'bigint' }, tallies)
    .onConflict((conflict) =>
      conflict.columns(['scope', 'key']).doUpdateSet(({ ref }) => ({
        count: ref('excluded.count'),
        expiresAt: ref('excluded.expiresAt'),
      })),
    )
    .execute();
}

/** At most `max` uses in a window that opens with the first of them. */
export class Allowance {
  readonly window: number;
  private readonly max: number;

  constructor({ max, window }: { max: number; window: number }) {
    this.max = max;
    this.window = window;
  }

  private isRunning({ expiresAt }: Tally, now: number): boolean {
    return waitLeft(expiresAt - this.window, this.window, now) > 0;
  }

  /** When a used-up allowance renews, or null while some of it is left. */
  usedUpUntil(tally: Tally, now: number): number | null {
    return tally.count >= this.max && this.isRunning(tally, now) ? tally.expiresAt : null;
  }

  /** Adds a use to the object, for a write that holds a lock over it and will save it. */
  count(tally: Tally, now: number): Tally {
    if (!this.isRunning(tally, now))
      Object.assign(tally, { count: 0, expiresAt: now + this.window });
    tally.count++;
    return tally;
  }

  /** Takes one use if there is one, and answers as `usedUpUntil` would have before. */
  async spend(tx: Transaction, counter: Counter, now: number): Promise<number | null> {
    // Only a row that exists can be locked.
    const tally = await tx
      .insertInto('counters')
      .values(unused(counter))
      .onConflict((conflict) =>
        conflict
          .columns(['scope', 'key'])
          .doUpdateSet(({ ref }) => ({ count: ref('counters.count') })),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    const until = this.usedUpUntil(tally, now);
    if (!until) await saveTallies(tx, [this.count(tally, now)]);
    return until;
  }
}

export async function refund(tx: Transaction, { scope, key }: Counter): Promise<void> {
  await tx
    .updateTable('counters')
    .set((eb) => ({ count: eb('count', '-', 1) }))
    .where('scope', '=', scope)
    .where('key', '=', key)
    .execute();
}
