import type pg from 'pg';
import type { Step } from '../database';
import type { Session } from '../transaction';
import type { Writer } from '../write-queue';
import { announce } from './events';
import { explain, runStep } from './statements';

const LOCK_PATIENCE = '200ms';

export function writerOn(pool: pg.Pool): Writer {
  async function begin(impatient: boolean): Promise<Session> {
    const client = await pool.connect().catch(explain);
    let opening: string | null = impatient
      ? `begin; set local lock_timeout = '${LOCK_PATIENCE}'`
      : 'begin';

    /** Sends it all in one packet, without waiting for an answer in between. */
    async function send(steps: Step[], closing?: string): Promise<unknown[][][]> {
      const { stream } = client.connection;
      stream.cork();
      const opened = opening && client.query(opening).catch(explain);
      opening = null;
      const answers = steps.map((step) => runStep(client, step));
      const closed = closing && client.query(closing).catch(explain);
      stream.uncork();
      // The first failure is the cause: later statements only report it, and a commit rolls back.
      for (const outcome of await Promise.allSettled([opened, ...answers, closed])) {
        if (outcome.status === 'rejected') throw outcome.reason;
      }
      return Promise.all(answers);
    }

    return {
      engine: 'postgres',
      run: send,
      async commit(steps, events) {
        await send([...steps, announce(events)], 'commit');
        client.release();
      },
      rollback: () =>
        client.query('rollback').then(
          () => client.release(),
          () => client.release(true),
        ),
    };
  }

  return { runsInParallel: true, begin };
}
