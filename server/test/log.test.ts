import { randomUUID } from 'node:crypto';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { sqliteFile } from '../src/db/sqlite/open';
import { finderClient, httpClient, openSocket, signIn } from './support/clients';
import { startMailbox } from './support/mailbox';
import { runSql } from './support/postgres';
import { runBuiltServer } from './support/running';

/** Makes the database fail on every write of a column, with an error that quotes the value. */
async function failQuoting(
  { DATABASE_URL, DATA_DIR },
  event: string,
  table: string,
  column: string,
) {
  const trigger = `create trigger fail_${table} before ${event} on ${table} for each row`;
  if (!DATABASE_URL) {
    const sql = `${trigger} begin select raise(abort, new.${column}); end`;
    return new Sqlite(sqliteFile(DATA_DIR)).exec(sql).close();
  }
  await runSql(
    DATABASE_URL,
    `create function quote_${table}() returns trigger language plpgsql as
      $$ begin raise exception '%', new.${column}; end $$;
     ${trigger} execute function quote_${table}()`,
  );
}

test('the log names failures, and holds no token, message, contact detail or address', async () => {
  const refused = 'refused-person@example.com';
  const mailbox = await startMailbox({
    onRcptTo: ({ address }, _, done) => done(address === refused && new Error(`No ${address}`)),
  });
  onTestFinished(() => mailbox.stop());
  const server = await runBuiltServer({ SMTP_URL: mailbox.url });
  const owner = await signIn(server.url, mailbox);
  const contact = { phone: '+351912345678', email: 'ana@example.com', address: 'Rua Augusta 24' };
  const tag = await owner.createTag({ name: 'Ana’s violin', contact });
  const browser = { 'x-forwarded-for': '193.136.0.1', 'user-agent': 'Telltale/1.0' };
  const finder = finderClient(server.url, tag.shortCode, browser);
  await finder.scan({ accept: 'text/html' });
  const chat = await finder.startChat();
  const page = await chat.connect();
  await chat.say('Meet me at gate 12');

  // Mistakes of the caller's, with secrets in the wrong places.
  await finder.get(`/t/${chat.finderToken}?token=${owner.token}`);
  await owner.post('/tags', Buffer.from(`{"name": "${contact.address}`));
  await openSocket(server.url, { type: 'auth', token: `${owner.token}x` }, browser);

  // Failures whose errors quote what they were given. One passes for a line of a stack trace.
  await failQuoting(server.env, 'insert', 'messages', 'body');
  await failQuoting(server.env, 'update', 'contacts', 'address');
  const body = 'Meet me\n    at gate (twelve:10:30)';
  page.send({ type: 'message:send', sessionId: chat.id, clientId: randomUUID(), body });
  expect((await page.take('error')).code).toBe('internal');
  const failures = [
    await chat.say(body),
    await owner.patch('/me/contact', contact),
    await httpClient(server.url, browser).post('/auth/email-link', { email: refused }),
  ];
  expect(failures.map(({ status }) => status)).toEqual([500, 500, 400]);
  await server.stop();

  const log = server.output();
  expect(log.match(/(?<=Z ).+(?= failed)/g)).toEqual([
    'A socket frame',
    'POST /chats/:id/messages',
    'PATCH /me/contact',
    'Sending mail',
  ]);
  expect(log).toMatch(/^ {4}at /m);
  expect(log).toContain('EENVELOPE 550');
  const secrets = [
    ...[owner.token, chat.finderToken, ...finder.cookies.values(), '#token='],
    ...[owner.email, refused, ...Object.values(contact), 'violin', tag.shortCode],
    ...['Meet me', 'at gate', ...Object.values(browser)],
  ];
  const shown = [log, ...failures.map(({ text }) => text), JSON.stringify(page.ofType('error'))];
  expect(secrets.filter((secret) => shown.join().includes(secret))).toEqual([]);
});
