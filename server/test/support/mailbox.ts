import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { freePort } from './ports';
import { eventually } from './waiting';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** By their names in lower case, as they were sent. */
  headers: Record<string, string>;
}

/** An SMTP server's refusal, to throw from one of a mailbox's `faults`. */
export const smtpError = (responseCode: number) =>
  Object.assign(new Error('Refused'), { responseCode });

/** A fault that keeps a step `waiting` until the test calls `end`. */
export function hang() {
  let end;
  const ended = new Promise<void>((resolve) => (end = resolve));
  const stall = {
    end,
    waiting: 0,
    wait() {
      stall.waiting++;
      return ended;
    },
  };
  return stall;
}

/** The addresses in a mail's text, the button's first. */
export const linksIn = ({ text }: ReceivedMail) => text.match(/https?:\S+/g);

const isSignIn = ({ text }: ReceivedMail) => text.includes('#token=');

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailbox(options = {}) {
  /** A test sets these to delay or refuse a step. The last two are given the recipient. */
  const faults = { greeting: null, recipient: null, confirmation: null };
  const answer = async (step: string, done, to?: string) => {
    try {
      await faults[step]?.(to);
    } catch (error) {
      return done(error);
    }
    done();
  };
  const port = await freePort();
  const mails: ReceivedMail[] = [];
  const taken = new Set<ReceivedMail>();
  let server;

  async function start() {
    server = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onConnect: (_session, done) => answer('greeting', done),
      onRcptTo: ({ address }, _session, done) => answer('recipient', done, address),
      async onData(stream, { envelope }, done) {
        // A server that is killed leaves its mail unfinished.
        const mail = await simpleParser(stream).catch(() => null);
        if (!mail) return done(new Error('The mail was cut off.'));
        const { subject = '', text = '', html, headerLines } = mail;
        const headers = Object.fromEntries(
          headerLines.map(({ key, line }) => [key, line.slice(key.length + 1).trim()]),
        );
        for (const { address: to } of envelope.rcptTo) {
          mails.push({ to, subject, text, html, headers });
        }
        await answer('confirmation', done, envelope.rcptTo[0].address);
      },
      ...options,
    });
    // A server that is killed resets its connections.
    server.on('error', () => {});
    await once(server.listen(port, '127.0.0.1'), 'listening');
  }

  /** Waits for a mail that no earlier call has returned. */
  async function takeWhere(to: string, matches: (mail: ReceivedMail) => boolean) {
    const mail = await eventually(
      () => mails.find((one) => one.to === to && matches(one) && !taken.has(one)),
      `a mail to ${to}`,
    );
    taken.add(mail);
    return mail;
  }

  await start();
  return {
    url: `smtp://127.0.0.1:${port}`,
    mails,
    faults,
    take: (to: string, subject = /./) => takeWhere(to, (one) => subject.test(one.subject)),
    /** All that has come for this address, apart from sign-in mails. */
    sentTo: (to: string) => mails.filter((one) => one.to === to && !isSignIn(one)),
    signInLink: async (to: string) => linksIn(await takeWhere(to, isSignIn))[0],
    start,
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;
