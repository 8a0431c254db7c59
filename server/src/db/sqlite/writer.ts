import type { Worker } from 'node:worker_threads';
import type { EventSink, Step } from '../database';
import { isQuery } from '../transaction';
import type { Session, Write } from '../transaction';
import type { Writer } from '../write-queue';
import { explain } from './faults';
import type { WriteAnswer, WriteRequest } from './write-worker';

/** Null where a write names none, and so may change any row. */
type Keys = Set<string> | null;

const keysOf = (batch: Write[]): Keys =>
  batch.every(({ keys }) => keys) ? new Set(batch.flatMap(({ keys }) => keys!)) : null;

const areApart = (some: Keys, others: Keys): boolean =>
  some !== null && others !== null && ![...some].some((key) => others.has(key));

/** Hands transactions to the thread that runs them, one after another. */
export function writerOn(
  worker: Worker,
  readCommitted: (steps: Step[]) => Promise<unknown[][][]>,
  sink: EventSink,
): Writer {
  const asked: ((answer: WriteAnswer) => void)[] = [];
  worker.on('message', (answer: WriteAnswer) => asked.shift()?.(answer));

  async function ask(request: WriteRequest): Promise<unknown[][][]> {
    worker.postMessage(request);
    const answer = await new Promise<WriteAnswer>((resolve) => asked.push(resolve));
    if ('rows' in answer) return answer.rows;
    throw explain(Object.assign(new Error(answer.message), { code: answer.code }));
  }

  let lastTurn = Promise.resolve();
  const ending: Keys[] = [];

  async function begin(batch: Write[]): Promise<Session> {
    const earlier = lastTurn;
    let passTurn: (() => void) | null;
    lastTurn = new Promise((resolve) => (passTurn = resolve));
    await earlier;
    const keys = keysOf(batch);
    // While its rows have no uncommitted change, it can read them without waiting for the thread.
    let readsHere = keys !== null && ending.every((others) => areApart(keys, others));

    /** The next transaction can start as soon as this one's last request has left. */
    async function end(request: WriteRequest): Promise<void> {
      if (!passTurn) return;
      ending.push(keys);
      const answer = ask(request);
      passTurn();
      passTurn = null;
      await answer.finally(() => ending.shift());
    }

    return {
      engine: 'sqlite',
      run(steps) {
        readsHere &&= steps.every(({ sql }) => isQuery(sql));
        return readsHere ? readCommitted(steps) : ask({ steps, commit: false });
      },
      async commit(steps, events) {
        await end({ steps, commit: true });
        for (const event of events) sink.deliver(event);
      },
      rollback: () => end('rollback'),
    };
  }

  return { runsInParallel: false, begin };
}
