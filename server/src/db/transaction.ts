import { AsyncLocalStorage } from 'node:async_hooks';
import { serverBusy } from '../errors';
import type { LiveEvent } from '../events/events';
import { MAX_WAITING } from './database';
import type { Executor, Work } from './database';

const currentWrite = new AsyncLocalStorage<{ isOpen: boolean }>();
let openWrites = 0;

/** Called before joining any queue for the database, with that queue's length. */
export function checkMayWait(waiting: number): void {
  if (waiting >= MAX_WAITING) throw serverBusy();
  // The queue could be held up by the very write that would then be waiting for it.
  if (currentWrite.getStore()?.isOpen) {
    throw new Error('Inside a write, use its transaction in place of the database.');
  }
}

/** Runs the work in a Kysely transaction, and gathers the events that it tells. */
export function transact<Result>(
  db: Executor,
  work: Work<Result>,
  beforeCommit?: (tx: Executor, events: LiveEvent[]) => Promise<void>,
): Promise<{ result: Result; events: LiveEvent[] }> {
  return db.transaction().execute(async (tx) => {
    const events: LiveEvent[] = [];
    const write = { isOpen: true };
    function tell(event: LiveEvent): void {
      if (!write.isOpen) throw new Error('The write has ended, so its event would never leave.');
      events.push(event);
    }
    openWrites++;
    try {
      const result = await currentWrite.run(write, work, Object.assign(tx, { tell }));
      await beforeCommit?.(tx, events);
      return { result, events };
    } finally {
      write.isOpen = false;
      // While the storage is enabled, Node 20 and 22 slow every promise in the process.
      if (--openWrites === 0) currentWrite.disable();
    }
  });
}
