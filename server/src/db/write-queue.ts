import { isUnavailable, serverBusy } from '../errors';
import { MAX_WAITING } from './database';
import type { Database } from './database';
import { transact } from './transaction';
import type { Session, Write } from './transaction';

export interface Writer {
  /** Where transactions run side by side, a write without keys gains nothing by sharing one. */
  runsInParallel: boolean;
  /** An `impatient` one gives up on a locked row, which would hold up every write behind it. */
  begin(impatient: boolean): Promise<Session>;
}

/** The database gave up on a lock. Nothing was kept, and the same write may work next time. */
export class LockConflict extends Error {}

/** Fewer writes than this are not worth a sync of their own while another is under way. */
const SMALL_BATCH = 8;
const LARGEST_BATCH = 256;
const TRIES = 3;

/** Writes that wait together share one transaction, and so one sync to disk. */
export function queueWrites({ runsInParallel, begin }: Writer) {
  // With two, requests are served for one batch while the database works on the other.
  const lanes = runsInParallel ? 2 : 1;
  const waiting: Write[] = [];
  const underWay = new Set<Promise<void>>();
  let unanswered = 0;
  let busyLanes = 0;
  let gathering = false;

  function track(task: Promise<void>): void {
    underWay.add(task);
    void task.then(() => underWay.delete(task));
  }

  async function commit(batch: Write[], impatient: boolean, triesLeft = TRIES): Promise<void> {
    try {
      const answers = await transact(await begin(impatient), batch);
      for (const answer of answers) answer();
    } catch (error) {
      // A commit that lost its connection may have happened, so it is never repeated.
      if (batch.length > 1 && !isUnavailable(error)) {
        // Halving finds the write at fault, and spares the others.
        for (const half of [batch.splice(0, batch.length / 2), batch]) {
          track(commit(half, half.length > 1));
        }
      } else if (error instanceof LockConflict && triesLeft > 1) {
        track(commit(batch, false, triesLeft - 1));
      } else {
        const failure = error instanceof LockConflict ? serverBusy(error.cause) : error;
        for (const { reject } of batch) reject(failure);
      }
    }
  }

  function fairShare(): number {
    return Math.min(Math.max(Math.ceil(unanswered / lanes), SMALL_BATCH), LARGEST_BATCH);
  }

  async function fillLane(): Promise<void> {
    // A sync costs the same for one write as for many, so wait while more keep arriving.
    for (let gathered = 0; gathered < Math.min(waiting.length, fairShare());) {
      gathered = waiting.length;
      await new Promise(setImmediate);
    }
    const committing = commit(waiting.splice(0, fairShare()), true);
    gathering = false;
    openLane();
    await committing;
    busyLanes--;
    openLane();
  }

  function openLane(): void {
    const enough = busyLanes === 0 ? 1 : SMALL_BATCH;
    if (gathering || busyLanes === lanes || waiting.length < enough) return;
    gathering = true;
    busyLanes++;
    track(fillLane());
  }

  const write: Database['write'] = async (work, keys) => {
    if (unanswered >= MAX_WAITING) throw serverBusy();
    unanswered++;
    try {
      return await new Promise((resolve, reject) => {
        const queued = { work, keys, resolve, reject };
        if (runsInParallel && !keys) return track(commit([queued], false));
        waiting.push(queued);
        openLane();
      });
    } finally {
      unanswered--;
    }
  };

  async function drain(): Promise<void> {
    while (underWay.size > 0) await Promise.all(underWay);
  }

  return { write, drain };
}
