import { randomUUID } from 'node:crypto';
import { CLOSE_REFUSED } from '@qr-tag/core/wire';
import pg from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { finderChatClient, finderClient, httpClient, ownerClient } from '../support/clients';
import { signIn, someAddress } from '../support/clients';
import { inParallel, tally } from '../support/counting';
import { startMailbox } from '../support/mailbox';
import { runSql } from '../support/postgres';
import { startServerProcess } from '../support/server-process';
import { engineSettings } from '../support/test-server';
import { eventually } from '../support/waiting';

let mailbox, databaseUrl, servers, a, b;
const sql = (text: string) => runSql(databaseUrl, text);
const either = (index: number) => (index % 2 ? b : a);
const rightNow = '(extract(epoch from now()) * 1000)::bigint';

beforeAll(async () => {
  mailbox = await startMailbox();
  const database = await engineSettings();
  databaseUrl = database.DATABASE_URL;
  // At once, so that both find the database empty.
  servers = await inParallel(2, (index) =>
    startServerProcess({
      ...database,
      DATABASE_URL: `${databaseUrl}?application_name=server${index}`,
      SMTP_URL: mailbox.url,
      PUBLIC_URL: 'http://tags.localhost',
    }),
  );
  [a, b] = servers.map(({ url }) => url);
});

afterAll(async () => {
  await Promise.all(servers.map((server) => server.dispose()));
  await mailbox.stop();
});

async function ownerOnA() {
  const owner = await signIn(a, mailbox);
  const tag = await owner.createTag();
  return { owner, tag, app: await owner.connect() };
}

/** Makes `change`, then holds the table until both servers are about to act on what it made due. */
async function makeBothRace(table: string, change: string, isOver: () => Promise<boolean>) {
  const [changing, holding] = [new pg.Client(databaseUrl), new pg.Client(databaseUrl)];
  for (const client of [changing, holding]) {
    await client.connect();
    onTestFinished(() => client.end());
  }
  const waiting = async (name: string) =>
    (
      await sql(`select distinct application_name from pg_stat_activity where wait_event_type = 'Lock'
        and datname = current_database() and application_name like '${name}'`)
    ).length;
  const lock = `begin; lock table ${table} in exclusive mode`;
  await changing.query(`${lock}; ${change}`);
  const held = holding.query(`set application_name = 'holder'; ${lock}`);
  await eventually(() => waiting('holder'));
  await changing.query('commit');
  await held;
  await eventually(async () => (await waiting('server%')) === 2 || isOver(), 'both servers');
  await holding.query('commit');
}

test('scans, edits and messages cross, 1,000 emoji included', async () => {
  const { owner, tag, app } = await ownerOnA();
  const finder = finderClient(b, tag.shortCode, { 'x-forwarded-for': '193.136.0.1' });
  await finder.scan();
  expect((await app.take('scan:new')).scan.city).toBe('Lisbon');

  const chat = await finder.startChat();
  const page = await chat.connect();
  const longest = '🧳'.repeat(1000);
  page.send({ type: 'message:send', sessionId: chat.id, clientId: randomUUID(), body: longest });
  expect((await app.take('message:new')).message.body).toBe(longest);
  const escaped = `'\\"`.repeat(333);
  await owner.say(chat.id, escaped);
  await page.take('message:new', ({ message }) => message.body === escaped);

  await owner.editTag(tag.id, { mode: 'lost', lostMessage: '🧳'.repeat(280) });
  expect((await page.take('page:changed')).page.lost.message).toBe('🧳'.repeat(280));
  await owner.delete(`/tags/${tag.id}`);
  expect(await page.closed).toBe(CLOSE_REFUSED);
});

test('a block on one server holds on the other', async () => {
  const { owner, tag } = await ownerOnA();
  const finder = finderClient(b, tag.shortCode);
  const chat = await finder.startChat();
  const page = await chat.connect();
  await owner.patch(`/chats/${chat.id}`, { status: 'blocked' });

  expect((await page.take('session:status')).status).toBe('blocked');
  page.send({ type: 'message:send', sessionId: chat.id, clientId: randomUUID(), body: 'Hello?' });
  expect((await page.take('error')).code).toBe('chat_ended');
  expect((await finder.post(`/t/${tag.shortCode}/chat`)).status).toBe(409);
  expect(await chat.messages()).toEqual([]);
});

test('signing out on one server closes the socket on the other', async () => {
  const { owner, app } = await ownerOnA();
  expect((await ownerClient(b, owner.token).post('/auth/sign-out')).status).toBe(204);
  expect(await app.closed).toBe(CLOSE_REFUSED);
  expect((await owner.get('/me')).status).toBe(401);
});

test('the alert cap is shared, and each alert is raised and mailed once', async () => {
  const { owner, tag, app } = await ownerOnA();
  const ofTag = `"tagId" = '${tag.id}'`;
  const allMailed = async () => (await sql(`select 1 from outbox where ${ofTag}`)).length === 0;
  const mailDue = async () => {
    await makeBothRace(
      'outbox',
      `update outbox set "dueAt" = 0 where ${ofTag} and "scheduledAt" = "createdAt"`,
      allMailed,
    );
    await eventually(allMailed);
  };

  await inParallel(10, (index) => finderClient(either(index), tag.shortCode).scan());
  await eventually(() => app.ofType('scan:new').length === 10);
  expect(app.ofType('scan:new').filter(({ alert }) => alert)).toHaveLength(1);
  await mailDue();

  await makeBothRace(
    'tags',
    `update tags set "heldUntil" = ${rightNow} where id = '${tag.id}' and "heldUntil" > 0`,
    async () => app.ofType('alert:new').length > 0,
  );
  await app.take('alert:new');
  await mailDue();

  // Stopping finishes any mail that is under way.
  const raised = app.ofType('alert:new').length;
  await Promise.all(servers.map((server) => server.restart()));
  const mails = mailbox.mails.filter(
    ({ to, subject }) => to === owner.email && /scan/.test(subject),
  );
  expect([raised, mails.length]).toEqual([1, 2]);
});

test('a locked tag holds up no other tag’s scan, and keeps its own', async () => {
  const owner = await signIn(a, mailbox);
  await owner.buy();
  const [locked, ...others] = await inParallel(12, () => owner.createTag());
  const holder = new pg.Client(databaseUrl);
  await holder.connect();
  onTestFinished(() => holder.end());
  await holder.query(`begin; select from tags where id = '${locked.id}' for update`);

  const scan = ({ shortCode }) => finderClient(a, shortCode).scan();
  const held = inParallel(3, () => scan(locked));
  await Promise.all(others.map(scan));
  for (const { id } of others) expect(await owner.scans(id)).toHaveLength(1);
  await holder.query('commit');
  await held;
  expect(await owner.scans(locked.id)).toHaveLength(3);
});

test('a browser counts one scan, and an address 30 an hour', async () => {
  const { owner, tag } = await ownerOnA();
  const address = { 'x-forwarded-for': someAddress() };
  const scans = (count, headers) =>
    inParallel(count, (index) => finderClient(either(index), tag.shortCode, headers).scan());
  await scans(10, { ...address, 'user-agent': 'One browser' });
  expect(await owner.scans(tag.id)).toHaveLength(1);
  await scans(40, address);
  expect(await owner.scans(tag.id)).toHaveLength(30);
});

test('a chat takes 10 messages a minute over both transports, and a retry once', async () => {
  const { tag, app } = await ownerOnA();
  const chat = await finderClient(b, tag.shortCode).startChat();
  const say = (index, ...draft) => finderChatClient(either(index), chat).say(...draft);
  const clientId = randomUUID();
  expect(tally(await inParallel(6, (index) => say(index, 'Once', clientId)))).toEqual({
    201: 1,
    200: 5,
  });

  await inParallel(12, (index) => {
    app.send({ type: 'message:send', sessionId: chat.id, clientId: randomUUID(), body: 'Hi' });
    return say(index, 'Hello');
  });
  app.send({ type: 'ping' });
  await app.take('pong');
  expect((await chat.messages()).map(({ seq }) => seq)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
});

test('a tag takes 5 chats from one address, and 20 in all', async () => {
  const { tag } = await ownerOnA();
  const start = (count, headers?) =>
    inParallel(count, (index) =>
      httpClient(either(index), headers).post(`/t/${tag.shortCode}/chat`),
    );
  expect(tally(await start(10, { 'x-forwarded-for': someAddress() }))).toEqual({ 200: 5, 429: 5 });
  expect(tally(await start(20))).toEqual({ 200: 15, 429: 5 });
});

test('an address gets 60 unknown codes and 60 sign-in requests, and an email 5 links', async () => {
  const address = { 'x-forwarded-for': someAddress() };
  const from = (index) => httpClient(either(index), address);
  const email = `${randomUUID()}@example.com`;
  const askLink = (index) => httpClient(either(index)).post('/auth/email-link', { email });

  expect(tally(await inParallel(70, (n) => from(n).get('/t/00000000')))).toEqual({
    404: 60,
    429: 10,
  });
  expect(tally(await inParallel(70, (n) => from(n).post('/auth/nonce')))).toEqual({
    200: 60,
    429: 10,
  });
  expect(tally(await inParallel(8, askLink))).toEqual({ 202: 5, 429: 3 });
});

test('a link signs in once, a free plan has one tag, and a version takes one edit', async () => {
  const email = `${randomUUID()}@example.com`;
  await httpClient(a).post('/auth/email-link', { email });
  const token = (await mailbox.signInLink(email)).split('=')[1];
  const verified = await inParallel(6, (n) =>
    httpClient(either(n)).post('/auth/verify', { token }),
  );
  expect(tally(verified)).toEqual({ 200: 1, 400: 5 });

  const owner = (n) => ownerClient(either(n), verified.find(({ body }) => body.token).body.token);
  const made = await inParallel(10, (n) => owner(n).post('/tags', { name: 'Keys' }));
  expect(tally(made)).toEqual({ 201: 1, 402: 9 });

  const { id, version } = made.find(({ body }) => body.id).body;
  const edits = await inParallel(10, (n) => owner(n).patch(`/tags/${id}`, { version, name: 'A' }));
  expect(tally(edits)).toEqual({ 200: 1, 409: 9 });
});
