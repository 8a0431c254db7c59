import { createTransport } from 'nodemailer';
import { unavailable } from '../errors';
import type { Print } from '../log';
import type { Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  /** Whether the last attempt failed for want of a working mail server. */
  isFailing(): boolean;
  close(): void;
}

export const MAIL_CONNECTIONS = 8;

export function openMailer({ smtpUrl, mailFrom }: Settings, print: Print): Mailer {
  if (!smtpUrl) {
    return {
      send: async ({ to, subject, text }) => print(`\nMail to ${to}: ${subject}\n\n${text}\n`),
      isFailing: () => false,
      close: () => undefined,
    };
  }
  const transport = createTransport({
    url: smtpUrl,
    pool: true,
    maxConnections: MAIL_CONNECTIONS,
    // Callers retry by their own rules; a hidden second attempt could send one mail twice.
    maxRequeues: 0,
    connectionTimeout: 5000,
    greetingTimeout: 5000,
    socketTimeout: 15_000,
  });
  let failing = false;
  return {
    async send({ to, subject, text }) {
      try {
        await transport.sendMail({
          from: mailFrom,
          to: { name: '', address: to },
          subject,
          text,
          headers: { 'Auto-Submitted': 'auto-generated' },
        });
        failing = false;
      } catch (error) {
        // A refused recipient says nothing against the server.
        failing = (error as NodeJS.ErrnoException).code !== 'EENVELOPE';
        throw unavailable('The mail could not be sent.', error);
      }
    },
    isFailing: () => failing,
    close: () => transport.close(),
  };
}
