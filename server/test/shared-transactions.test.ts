import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sendMessage } from '../src/chats/messages';
import { rows } from '../src/db/query';
import { recordScan } from '../src/scans/recording';
import { findPublicTag } from '../src/tags/pages';
import { inParallel } from './support/counting';
import { onPostgres, useTestServer } from './support/test-server';
import { eventually } from './support/waiting';

// These call the features directly: only calls made in one turn are sure to be run together.
const server = useTestServer();

const ENDINGS = ['commits', 'refuses first', 'throws last', 'breaks a constraint'];
const someWrites = fc.array(
  fc.record({ key: fc.constantFrom(...'abcdef'), ending: fc.constantFrom(...ENDINGS, 'commits') }),
  { minLength: 2, maxLength: 24, size: 'max' },
);

test.each([
  ['with keys', (key) => [key]],
  ['without', () => undefined],
])('of writes made at once, %s, each is kept whole or fails alone', async (_, keysOf) => {
  const { db, hub } = server.services;
  const property = fc.asyncProperty(someWrites, async (writes) => {
    const scope = randomUUID();
    const row = (key) => ({ scope, key, count: 0, expiresAt: Number.MAX_SAFE_INTEGER });
    const insert = (tx, values) => rows(tx, (sql) => sql.insertInto('counters').values(values));
    const select = (sql) => sql.selectFrom('counters').selectAll().where('scope', '=', scope);
    await db.write((tx) => insert(tx, [...'abcdef'].map(row)));
    const heard = [];
    hub.join(`chat:${scope}`, { push: (json) => heard.push(JSON.parse(json)) });

    const increment = ({ key, ending }, index) =>
      db.write(async (tx) => {
        const [{ count }] = await rows(tx, (sql) => select(sql).where('key', '=', key).forUpdate());
        for (const to of [`chat:${scope}`, 'owner:none']) tx.tell({ to, frame: index });
        if (ending === 'refuses first') throw new Error(`Write ${index}`);
        await rows(tx, (sql) =>
          sql
            .updateTable('counters')
            .set({ count: count + 1 })
            .where('scope', '=', scope)
            .where('key', '=', key),
        );
        if (ending === 'throws last') throw new Error(`Write ${index}`);
        if (ending === 'breaks a constraint') await insert(tx, row(key));
        return index;
      }, keysOf(key));
    const outcomes = await Promise.all(
      writes.map((write, index) => increment(write, index).catch(({ message }) => message)),
    );

    expect(outcomes).toEqual(
      writes.map(({ ending }, index) => {
        if (ending === 'commits') return index;
        return ending === 'breaks a constraint'
          ? expect.stringMatching(/unique/i)
          : `Write ${index}`;
      }),
    );
    const kept = outcomes.filter(Number.isInteger);
    for (const { key, count } of await rows(db, select)) {
      expect(count).toBe(kept.filter((index) => writes[index].key === key).length);
    }
    await db.write(async (tx) => tx.tell({ to: `chat:${scope}`, frame: 'last' }));
    await eventually(() => heard.includes('last'));
    expect(heard.slice(0, -1).sort((x, y) => x - y)).toEqual(kept);
  });
  await fc.assert(property, { seed: 7, numRuns: 15 });
});

const AWKWARD = ['"quoted"', "it's", 'back\\slash', '$1 {a,b}', 'null', '123', '🧳 حقيبة', '["x"]'];

test('pages, scans and messages that are handled together each keep their own values', async () => {
  const { services } = server;
  const cases = await inParallel(AWKWARD.length, async (index) => {
    const text = AWKWARD[index];
    const { owner, tag } = await server.ownerWithTag({ name: text });
    const chat = await server.finder(tag).startChat();
    // Every other address has no city, so one column holds both text and null.
    const [address, city] = index % 2 ? ['193.136.0.1', 'Lisbon'] : ['10.0.0.1', null];
    return { text, owner, tag, chat, address, city, app: await owner.connect() };
  });

  const [unknown, ...found] = await Promise.all(
    ['00000000', ...cases.map(({ tag }) => tag.shortCode)].map((code) =>
      findPublicTag(services.db, code),
    ),
  );
  expect(unknown).toBeNull();
  expect(found.map(({ page }) => page.name)).toEqual(AWKWARD);

  await Promise.all(
    cases.flatMap(({ text, tag, chat, address }, index) => [
      recordScan(services, found[index], { caller: { address, network: address }, browser: '' }),
      sendMessage(services, { side: 'finder', chatId: chat.id, tagId: tag.id }, chat.id, {
        clientId: 'same-in-every-chat',
        body: text,
      }),
    ]),
  );

  for (const { text, owner, tag, chat, city, app } of cases) {
    expect(await owner.scans(tag.id)).toMatchObject([{ city }]);
    expect(await chat.messages()).toMatchObject([{ seq: 1, body: text }]);
    const frames = [await app.take('scan:new'), await app.take('message:new')];
    expect(frames).toMatchObject([{ scan: { tagId: tag.id } }, { message: { body: text } }]);
    expect(frames.flatMap(({ alert }) => alert?.text ?? [])).toEqual([
      expect.stringContaining(`'${text}'`),
    ]);
  }
});

test('a value that the database refuses fails its own read, and no other', async () => {
  const { tag } = await server.ownerWithTag();
  const outcomes = await Promise.allSettled(
    [onPostgres ? '\0' : true, tag.shortCode].map((code) =>
      findPublicTag(server.services.db, code),
    ),
  );
  expect(outcomes).toMatchObject([{ status: 'rejected' }, { value: { id: tag.id } }]);
});

test.each([
  ['with its key', ['a']],
  ['without keys', undefined],
])('a write sees an earlier one %s that is still being committed', async (_, keys) => {
  const { db } = server.services;
  const scope = randomUUID();
  const row = { scope, key: 'a', count: 0, expiresAt: Number.MAX_SAFE_INTEGER };
  const select = (sql) => sql.selectFrom('counters').selectAll().where('scope', '=', scope);
  await db.write((tx) => rows(tx, (sql) => sql.insertInto('counters').values(row)));
  const increment = async (tx) => {
    const [{ count }] = await rows(tx, (sql) => select(sql).forUpdate());
    const change = { count: count + 1 };
    await rows(tx, (sql) => sql.updateTable('counters').set(change).where('scope', '=', scope));
  };
  // Enough for two batches, of which the second starts as the first is sent.
  await inParallel(40, (index) => db.write(increment, index < 20 ? keys : ['a']));
  expect(await rows(db, select)).toMatchObject([{ count: 40 }]);
});

test('a read never sees a write that is under way', async () => {
  const { db } = server.services;
  const scope = randomUUID();
  const row = { scope, key: 'a', count: 0, expiresAt: Number.MAX_SAFE_INTEGER };
  const select = (sql) => sql.selectFrom('counters').selectAll().where('scope', '=', scope);
  let reading;
  const writing = db.write(async (tx) => {
    await rows(tx, (sql) => sql.insertInto('counters').values(row));
    expect(await rows(tx, select)).toHaveLength(1);
    reading = rows(db, select);
    await sleep(50);
    throw new Error('Undone');
  });
  await expect(writing).rejects.toThrow('Undone');
  expect(await reading).toEqual([]);
});
