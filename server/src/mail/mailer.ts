import { MINUTE } from '@qr-tag/core/limits';
import { reachOf } from '@qr-tag/core/reach';
import type { SendMailOptions } from 'nodemailer';
import { Piscina } from 'piscina';
import { unavailable } from '../errors';
import type { Print } from '../log';
import { threadPath } from '../paths';
import type { Settings } from '../settings';
import type { SmtpFailure } from './smtp-worker';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  /** Whether the last attempt failed for want of a working mail server. */
  isFailing(): boolean;
  close(): Promise<void>;
}

export const MAIL_CONNECTIONS = 8;
/** Each holds a request open, and a stalled mail server would let them pile up. */
export const MAX_WAITING_MAILS = 200;

export function transportOptions(smtpUrl: string) {
  return {
    url: smtpUrl,
    // A sign-in link is as good as a password, and STARTTLS is easy to strip on the way.
    requireTLS: reachOf(smtpUrl) === 'public',
    pool: true,
    maxConnections: MAIL_CONNECTIONS,
    // Callers retry by their own rules; a hidden second attempt could send one mail twice.
    maxRequeues: 0,
    connectionTimeout: 5000,
    greetingTimeout: 5000,
    socketTimeout: 15_000,
  };
}

export function openMailer({ smtpUrl, mailFrom }: Settings, print: Print): Mailer {
  if (!smtpUrl) {
    return {
      send: async ({ to, subject, text }) => print(`\nMail to ${to}: ${subject}\n\n${text}\n`),
      isFailing: () => false,
      close: async () => undefined,
    };
  }
  const thread = new Piscina<SendMailOptions, SmtpFailure | null>({
    filename: threadPath('smtp-worker'),
    workerData: transportOptions(smtpUrl),
    minThreads: 0,
    maxThreads: 1,
    concurrentTasksPerWorker: MAX_WAITING_MAILS,
    idleTimeout: MINUTE,
    // By default the thread blocks between tasks, and would not notice a connection being closed.
    atomics: 'disabled',
    recordTiming: false,
  });
  // A crashed thread rejects its mails and is replaced; unheard, the event would end the server.
  thread.on('error', () => {});
  let waiting = 0;
  let failing = false;
  return {
    async send({ to, subject, text }) {
      if (waiting >= MAX_WAITING_MAILS) throw unavailable('Too much mail is waiting.');
      waiting++;
      try {
        const failure = await thread.run({
          from: mailFrom,
          to: { name: '', address: to },
          subject,
          text,
          headers: { 'Auto-Submitted': 'auto-generated' },
        });
        if (failure) throw Object.assign(new Error(), failure);
        failing = false;
      } catch (error) {
        // A refused recipient says nothing against the server.
        failing = (error as SmtpFailure).command !== 'RCPT TO';
        throw unavailable('The mail could not be sent.', error);
      } finally {
        waiting--;
      }
    },
    isFailing: () => failing,
    close: () => thread.destroy(),
  };
}
