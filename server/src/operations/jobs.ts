import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@qr-tag/core/limits';
import { releaseHeldAlerts } from '../alerts/alerts';
import { composeAlertEmail } from '../alerts/emails';
import { lapseOverduePlans } from '../billing/purchases';
import { sweepChats } from '../chats/sweep';
import { purgeDeleted } from '../deletion/purge';
import { composeNotice } from '../mail/notices';
import { Outbox } from '../mail/outbox';
import type { Sockets } from '../realtime/sockets';
import { sweepReplyEmails } from '../reply-emails/addresses';
import { composeReplyEmail } from '../reply-emails/mail';
import type { Services } from '../services';
import { counterSweeper, sweepSignIns } from './sweep';

/**
 * Milliseconds between the steps of a long job. SQLite works on the serving thread, and Node takes
 * one new connection in each turn of its event loop. A rest of a few steps' length lets a crowd in.
 */
const REST = 15;

interface Job {
  name: string;
  pause: number;
  /** Answers true to run again after a short rest. */
  run(): Promise<boolean | void> | void;
}

export interface Jobs {
  start(): void;
  /** Does all the work that is due, one job after another. */
  runDue(): Promise<void>;
  stop(): Promise<void>;
}

/** All that is due is in the database, so any server can do it, also after a restart. */
export function backgroundJobs(services: Services, sockets: Sockets): Jobs {
  const outbox = new Outbox(services, {
    alert: composeAlertEmail,
    reply: composeReplyEmail,
    notice: composeNotice,
  });
  const jobs: Job[] = [
    { name: 'Ending plans', pause: SECOND, run: () => lapseOverduePlans(services) },
    { name: 'Releasing alerts', pause: SECOND / 2, run: () => releaseHeldAlerts(services) },
    { name: 'Tending the outbox', pause: 10 * SECOND, run: () => outbox.tend() },
    { name: 'Sending queued mail', pause: SECOND / 2, run: () => outbox.sendNext() },
    {
      name: 'Erasing finders’ addresses',
      pause: 30 * SECOND,
      run: () => sweepReplyEmails(services),
    },
    { name: 'Removing deleted records', pause: SECOND, run: () => purgeDeleted(services) },
    { name: 'Sweeping sign-ins', pause: 30 * SECOND, run: () => sweepSignIns(services) },
    { name: 'Sweeping chats', pause: 30 * SECOND, run: () => sweepChats(services) },
    { name: 'Sweeping counters', pause: 30 * SECOND, run: counterSweeper(services) },
    { name: 'Checking sockets', pause: SECOND, run: sockets.patrol },
  ];
  const stopping = new AbortController();
  const { signal } = stopping;
  let loops: Promise<void>[] = [];

  async function finish(job: Job): Promise<void> {
    while (!signal.aborted && (await job.run()) === true) await sleep(REST);
  }

  async function loop(job: Job): Promise<void> {
    while (!signal.aborted) {
      await finish(job).catch((error) => services.log.failure(job.name, error));
      await sleep(job.pause, undefined, { signal }).catch(() => undefined);
    }
  }

  return {
    start: () => void (loops = jobs.map(loop)),
    async runDue() {
      do {
        for (const job of jobs) await finish(job);
      } while (await outbox.finishSlowMails());
    },
    async stop() {
      stopping.abort();
      await Promise.all(loops);
      await outbox.stop();
    },
  };
}
