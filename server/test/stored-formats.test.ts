import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { SignJWT } from 'jose';
import { expect, onTestFinished, test } from 'vitest';
import { sqliteFile } from '../src/db/sqlite/open';
import { finderChatClient, ownerClient } from './support/clients';
import { runSql } from './support/postgres';
import { engineSettings, onPostgres, startTestServer } from './support/test-server';

async function settingsForCopyOf(fixture: string) {
  if (onPostgres) {
    const settings = await engineSettings();
    await runSql(settings.DATABASE_URL, readFileSync(fixture, 'utf8'));
    return settings;
  }
  const folder = mkdtempSync(join(tmpdir(), 'qr-tag-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  copyFileSync(fixture, sqliteFile(folder));
  return { DATA_DIR: folder };
}

/** The token has the claims that the first release gave it. */
async function expectOldTokenToWork(server) {
  const [{ id, userId, expiresAt }] = (await server.dump()).logins;
  const token = await new SignJWT({ sid: id, sub: userId, exp: Math.floor(expiresAt / 1000) })
    .setProtectedHeader({ alg: 'HS256' })
    .sign(server.services.keys.signing);
  const device = ownerClient(server.url, token);
  await device.post('/auth/refresh', undefined, { 'user-agent': 'okhttp/4.12.0' });
  const [listed] = (await device.get('/me/logins')).body.logins;
  expect(listed).toMatchObject({ current: true, system: 'Android' });
}

// Each fixture is a database that a release wrote, beside the answers it gave. Never rewrite one.
const fixtureOf = (format: string) =>
  join(import.meta.dirname, `fixtures/${format}.${process.env.TEST_ENGINE}`);

async function openFixture(format: string) {
  const then = JSON.parse(readFileSync(`${fixtureOf(format)}.json`, 'utf8'));
  const server = await startTestServer({
    ...(await settingsForCopyOf(fixtureOf(format))),
    ...then.settings,
    PUBLIC_URL: 'http://localhost:3000',
  });
  onTestFinished(server.stop);
  await server.advance(then.writtenAt - server.services.now());
  return { server, then };
}

const FORMATS = ['format-1', 'format-2'];

test.each(FORMATS)('a database in %s opens whole and takes new writes', async (format) => {
  const { server, then } = await openFixture(format);
  await expectOldTokenToWork(server);
  const owner = await server.signIn(then.email);
  for (const [path, answer] of Object.entries(then.answers)) {
    expect((await owner.get(path)).body, path).toMatchObject(answer);
  }
  for (const [shortCode, page] of Object.entries(then.pages)) {
    expect((await server.finder({ shortCode }).scan()).body).toEqual(page);
  }
  expect((await server.dump()).issuedCodes).toContainEqual({ shortCode: then.retiredCode });
  expect((await finderChatClient(server.url, then.chat).say('Still here')).body.seq).toBe(4);
});

test("a format-1 chat gains its scan's city, and a block reaches the browser's later chat", async () => {
  const settings = await settingsForCopyOf(fixtureOf('format-1'));
  const addLaterChat = `insert into chats
    select 'later', "tagId", "ownerId", 3, 'hash', id, 'open', null, 0, 0, 0, 0, 1, 1
    from chats where status = 'blocked'`;
  if (onPostgres) await runSql(settings.DATABASE_URL, addLaterChat);
  else new Database(sqliteFile(settings.DATA_DIR)).exec(addLaterChat).close();
  const server = await startTestServer({ ...settings, PUBLIC_URL: 'http://localhost:3000' });
  onTestFinished(server.stop);
  expect((await server.dump()).chats.toSorted((a, b) => a.number - b.number)).toMatchObject([
    { status: 'open', city: 'Lisbon' },
    { status: 'blocked', city: null },
    { status: 'blocked', id: 'later' },
  ]);
});

test("a format-2 finder's cookies and mailed links still work, and waiting mail leaves", async () => {
  const { server, then } = await openFixture('format-2');
  const { tagPath, cookie, replyPath, stopPath } = then.finder;
  const chatWith = async (cookie) =>
    (await server.stranger({ cookie }).get(`${tagPath}/state`)).body.chat;
  expect(await chatWith(cookie)).toMatchObject({ ...then.chat, replyEmail: 'finder@example.org' });

  const { headers } = await server.stranger().post(replyPath);
  const mailedCookie = headers['set-cookie'].map((line) => line.split(';')[0]).join('; ');
  expect((await chatWith(mailedCookie)).id).toBe(then.chat.id);
  await server.stranger().post(stopPath);
  expect((await chatWith(cookie)).replyEmail).toBeUndefined();

  await server.advance(5000);
  expect((await server.mailbox.take(then.email)).subject).toMatch(/مفاتيح.*gescannt/);
});
