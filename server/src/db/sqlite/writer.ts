import type { Worker } from 'node:worker_threads';
import type { EventSink } from '../database';
import type { Session } from '../transaction';
import type { Writer } from '../write-queue';
import { explain } from './faults';
import type { WriteAnswer, WriteRequest } from './write-worker';

/** Hands transactions to the thread that runs them, one after another. */
export function writerOn(worker: Worker, sink: EventSink): Writer {
  const asked: ((answer: WriteAnswer) => void)[] = [];
  worker.on('message', (answer: WriteAnswer) => asked.shift()?.(answer));

  async function ask(request: WriteRequest): Promise<unknown[][][]> {
    worker.postMessage(request);
    const answer = await new Promise<WriteAnswer>((resolve) => asked.push(resolve));
    if ('rows' in answer) return answer.rows;
    throw explain(Object.assign(new Error(answer.message), { code: answer.code }));
  }

  let lastTurn = Promise.resolve();

  async function begin(): Promise<Session> {
    const earlier = lastTurn;
    let passTurn: (() => void) | null;
    lastTurn = new Promise((resolve) => (passTurn = resolve));
    await earlier;
    /** The next transaction can queue up as soon as this one's last request has left. */
    const end = async (request: WriteRequest): Promise<void> => {
      if (!passTurn) return;
      const answer = ask(request);
      passTurn();
      passTurn = null;
      await answer;
    };
    return {
      engine: 'sqlite',
      run: (steps) => ask({ steps, commit: false }),
      async commit(steps, events) {
        await end({ steps, commit: true });
        for (const event of events) sink.deliver(event);
      },
      rollback: () => end('rollback'),
    };
  }

  return { runsInParallel: false, begin };
}
