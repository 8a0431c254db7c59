import { DAY, MINUTE } from '@qr-tag/core/limits';
import { describe, expect, onTestFinished, test } from 'vitest';
import { finderClient } from './support/clients';
import { inParallel } from './support/counting';
import { runBuiltServer } from './support/running';
import { startServerProcess } from './support/server-process';
import { startTestServer, useTestServer } from './support/test-server';

test('a database of a newer release is refused and left as it is', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  await server.ownerWithTag();
  const { db, settings } = server.services;
  await db
    .insertInto('kysely_migration')
    .values({ name: '999-future', timestamp: '2999' })
    .execute();
  const before = await server.dump();

  const { dataDir, databaseUrl, sessionSecret } = settings;
  const older = startServerProcess({
    DATA_DIR: dataDir,
    DATABASE_URL: databaseUrl ?? '',
    SESSION_SECRET: sessionSecret ?? '',
  });
  await expect(older.then((started) => started.dispose())).rejects.toThrow(
    /^Cannot start.\nThe database was written by a newer release/,
  );
  expect(await server.dump()).toEqual(before);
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
    await server.finder(tag).startChat();
    // More counters than the sweep takes at a time.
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
