import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { freePort } from './ports';
import { eventually } from './waiting';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailbox(options = {}) {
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
      async onData(stream, { envelope }, done) {
        // A server that is killed leaves its mail unfinished.
        const mail = await simpleParser(stream).catch(() => null);
        if (!mail) return done(new Error('The mail was cut off.'));
        const { subject = '', text = '' } = mail;
        mails.push(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })));
        done();
      },
      ...options,
    });
    // A server that is killed resets its connections.
    server.on('error', () => {});
    await once(server.listen(port, '127.0.0.1'), 'listening');
  }

  /** Waits for a mail that no earlier call has returned. */
  async function take(to: string, subject = /./) {
    const mail = await eventually(
      () => mails.find((one) => one.to === to && subject.test(one.subject) && !taken.has(one)),
      `a mail to ${to}`,
    );
    taken.add(mail);
    return mail;
  }

  await start();
  return {
    url: `smtp://127.0.0.1:${port}`,
    mails,
    take,
    signInLink: async (to: string) => /http\S+/.exec((await take(to, /^Sign in/)).text)![0],
    start,
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;
