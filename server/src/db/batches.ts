/** Gathers calls that arrive together, so that one set of statements serves them all. */
import { isUnavailable } from '../errors';
import type { Database, Transaction } from './database';
import { checkMayWait } from './transaction';

/** One for each item, in the items' order. An error is thrown to that item's caller alone. */
export type Outcomes<Result> = (Result | Error)[];

interface Call<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

const LARGEST_BATCH = 64;
/** With two, requests are served for one batch while PostgreSQL works on the other. */
const BATCHES_AT_ONCE = 2;
/** Fewer items than this are not worth a batch of their own while another is under way. */
const SMALL_BATCH = 8;

function queueFor<Item, Result>(
  run: (items: Item[], isRetry: boolean) => Promise<Outcomes<Result>>,
): (item: Item) => Promise<Result> {
  const waiting: Call<Item, Result>[] = [];
  let running = 0;
  let isGathering = false;

  async function answer(calls: Call<Item, Result>[], isRetry: boolean): Promise<void> {
    try {
      const items = calls.map(({ item }) => item);
      const outcomes = await run(items, isRetry);
      calls.forEach(({ resolve, reject }, index) => {
        const outcome = outcomes[index]!;
        if (outcome instanceof Error) reject(outcome);
        else resolve(outcome);
      });
    } catch (error) {
      for (const call of calls) {
        // A commit that lost its connection may have happened, so it is never repeated.
        if (isRetry || isUnavailable(error)) call.reject(error);
        // One item's bad value or locked row must not fail the others.
        else void answer([call], true);
      }
    }
  }

  async function runNextBatch(): Promise<void> {
    const enough = running === 0 ? 1 : SMALL_BATCH;
    if (isGathering || running === BATCHES_AT_ONCE || waiting.length < enough) return;
    isGathering = true;
    // A batch costs nearly the same for one item as for many, so wait while more keep arriving.
    for (let gathered = 0; gathered < Math.min(waiting.length, LARGEST_BATCH);) {
      gathered = waiting.length;
      await new Promise(setImmediate);
    }
    isGathering = false;
    running++;
    const answering = answer(waiting.splice(0, LARGEST_BATCH), false);
    void runNextBatch();
    await answering;
    running--;
    void runNextBatch();
  }

  return (item) =>
    new Promise((resolve, reject) => {
      checkMayWait(waiting.length);
      waiting.push({ item, resolve, reject });
      void runNextBatch();
    });
}

/** Turns a function of a list into a function of one item. Each context has a queue of its own. */
export function batched<Context extends object, Item, Result>(
  run: (context: Context, items: Item[], isRetry: boolean) => Promise<Outcomes<Result>>,
): (context: Context, item: Item) => Promise<Result> {
  const queues = new WeakMap<Context, (item: Item) => Promise<Result>>();
  return (context, item) => {
    if (!queues.has(context)) queues.set(context, queueFor(run.bind(null, context)));
    return queues.get(context)!(item);
  };
}

/** The same, with a transaction for each batch. */
export function batchedWrite<Context extends { db: Database }, Item, Result>(
  work: (context: Context, tx: Transaction, items: Item[]) => Promise<Outcomes<Result>>,
): (context: Context, item: Item) => Promise<Result> {
  return batched((context, items, isRetry) =>
    context.db.write((tx) => work(context, tx, items), { impatient: !isRetry }),
  );
}
