import { DAY, MINUTE } from '@qr-tag/core/limits';
import Sqlite from 'better-sqlite3';
import { describe, expect, onTestFinished, test } from 'vitest';
import { sqliteFile } from '../src/db/sqlite/open';
import { finderClient } from './support/clients';
import { inParallel } from './support/counting';
import { runSql } from './support/postgres';
import { runBuiltServer, scratchFolder } from './support/running';
import { startServerProcess } from './support/server-process';
import { engineSettings, onPostgres, startTestServer, useTestServer } from './support/test-server';

test('a database of a newer release is refused and left as it is', async () => {
  const env = { ...(await engineSettings()), DATA_DIR: scratchFolder() };
  const server = await startTestServer(env);
  await server.ownerWithTag();
  const future = { name: '999-future', timestamp: '2999' };
  await server.services.db.insertInto('kysely_migration').values(future).execute();
  const before = await server.dump();
  await server.stop();

  await expect(startServerProcess(env).then((started) => started.dispose())).rejects.toThrow(
    /^Cannot start.\nThe database was written by a newer release/,
  );
  const file = onPostgres ? null : new Sqlite(sqliteFile(env.DATA_DIR));
  onTestFinished(() => void file?.close());
  for (const [table, rows] of Object.entries(before)) {
    const all = `select * from "${table}"`;
    const after = file ? file.prepare(all).all() : await runSql(env.DATABASE_URL, all);
    expect(after.map(Object.values).join()).toBe(rows.map(Object.values).join());
  }
});

test('the server warns when PUBLIC_URL is not the one that tags were made under', async () => {
  const server = await runBuiltServer({ PUBLIC_URL: 'http://old.localhost' });
  const { tag } = await server.conversation();
  await server.restart();
  expect(server.output()).not.toContain('Warning');

  server.env.PUBLIC_URL = 'http://new.localhost';
  await server.restart();
  expect(server.output()).toContain(
    'PUBLIC_URL is http://new.localhost, but tags were made under http://old.localhost',
  );
  expect((await finderClient(server.url, tag.shortCode).scan()).status).toBe(200);
});

describe('the sweep', () => {
  const server = useTestServer();

  test('removes links, counters and logins once they expire, and no sooner', async () => {
    const { tag } = await server.ownerWithTag();
    await server.stranger().post('/auth/email-link', { email: 'unused@example.com' });
    const finder = server.finder(tag);
    await finder.scan();
    await (await finder.startChat()).say('Hello');
    for (let batch = 0; batch < 12; batch++) {
      await inParallel(50, () => server.stranger().get('/t/00000000'));
    }
    const countsAfter = async (wait: number) => {
      await server.advance(wait);
      const { oneTimeTokens, counters, logins, tags, chats } = await server.dump();
      expect([tags.length, chats.length]).toEqual([1, 1]);
      return { links: oneTimeTokens.length, counters: counters.length, logins: logins.length };
    };

    const kept = await countsAfter(9 * MINUTE);
    expect(kept).toMatchObject({ links: 1, logins: 1 });
    expect(kept.counters).toBeGreaterThan(600);
    expect(await countsAfter(MINUTE)).toEqual({ links: 0, counters: 1, logins: 1 });
    expect(await countsAfter(DAY)).toEqual({ links: 0, counters: 0, logins: 1 });
    expect(await countsAfter(29 * DAY)).toEqual({ links: 0, counters: 0, logins: 0 });
  });
});
