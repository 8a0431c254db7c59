import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { batchedWrite } from '../src/db/batches';
import { inParallel } from './support/counting';
import { onPostgres, useTestServer } from './support/test-server';
import { eventually } from './support/waiting';

const server = useTestServer();

/** Counters of a test's own, each at 1. */
async function someCounters(keys = ['a']) {
  const { db } = server.services;
  const scope = randomUUID();
  const row = (key) => ({ scope, key, count: 1, expiresAt: Number.MAX_SAFE_INTEGER });
  const insert = (on, key) => on.insertInto('counters').values(row(key)).execute();
  const only = (query, key = 'a') => query.where((eb) => eb.and({ scope, key }));
  const select = (on, key?) => only(on.selectFrom('counters').select('count'), key);
  const update = (on, key?) => only(on.updateTable('counters'), key);
  const countOf = async (key?) => (await select(db, key).executeTakeFirst())?.count;
  for (const key of keys) await insert(db, key);
  return { db, scope, insert, select, update, countOf };
}

test('every statement gives its rows and its count', async () => {
  const { db, select, update } = await someCounters();
  const answers = await db.write(async (tx) => [
    await tx
      .with('found', (inner) => select(inner))
      .selectFrom('found')
      .selectAll()
      .execute(),
    await update(tx)
      .set({ count: 5 })
      .returning(tx.fn.coalesce('count', sql`0`).as('count'))
      .execute(),
    (await update(tx).set({ count: 6 }).executeTakeFirst()).numUpdatedRows,
    (await update(tx, 'absent').set({ count: 6 }).executeTakeFirst()).numUpdatedRows,
  ]);
  expect(answers).toEqual([[{ count: 1 }], [{ count: 5 }], 1n, 0n]);
});

test('a statement that is used again takes values worked out anew', async () => {
  const { db, select } = await someCounters(['key 0', 'key 1']);
  const find = (n) =>
    select(db, `key ${n}`)
      .where('count', '=', n + 1)
      .execute();
  expect([await find(0), await find(1)]).toEqual([[{ count: 1 }], []]);
});

test('a duplicate key is caught where it is awaited', async () => {
  const { db, insert, countOf } = await someCounters();
  const caught = await db.write(async (tx) => {
    // PostgreSQL takes no more statements after an error, until it is rolled back.
    await sql`savepoint attempt`.execute(tx);
    try {
      await insert(tx, 'a');
    } catch ({ message }) {
      await sql`rollback to attempt`.execute(tx);
      await insert(tx, 'b');
      return message;
    }
  });
  expect(caught).toMatch(/unique/i);
  expect(await countOf('b')).toBe(1);
});

test('eight increments at once all count, in one statement or as a locked read and a write', async () => {
  const { db, select, update, countOf } = await someCounters(['a', 'b']);
  await inParallel(8, () =>
    db.write((tx) =>
      update(tx)
        .set({ count: sql`count + 1` })
        .execute(),
    ),
  );
  await inParallel(8, () =>
    db.write(async (tx) => {
      const { count } = await select(tx, 'b').forUpdate().executeTakeFirst();
      await update(tx, 'b')
        .set({ count: count + 1 })
        .execute();
    }),
  );
  expect([await countOf('a'), await countOf('b')]).toEqual([9, 9]);
});

test.each([
  ['a read', ({ db, select }) => select(db).execute()],
  ['a change', ({ db, update }) => update(db).set({ count: 3 }).execute()],
  ['another write', ({ db }) => db.write(async () => {})],
  ['a batch', ({ db }) => batchedWrite(async (_, __, items) => items)({ db }, 1)],
])('%s outside the transaction of a write throws, and nothing is kept', async (_, misuse) => {
  const counters = await someCounters();
  const writing = counters.db.write(async (tx) => {
    await counters.update(tx).set({ count: 2 }).execute();
    await misuse(counters);
  });
  await expect(writing).rejects.toThrow('use its transaction');
  expect(await counters.countOf()).toBe(1);
});

test('that misuse still throws after another write has ended meanwhile', async () => {
  const [counters, others] = [await someCounters(), await someCounters()];
  const other = others.db.write((tx) => others.update(tx).set({ count: 2 }).execute());
  const writing = counters.db.write(async () => {
    await other;
    await counters.countOf();
  });
  await expect(writing).rejects.toThrow('use its transaction');
});

test('an empty write ends, and its transaction then throws', async () => {
  const { db, select } = await someCounters();
  const { tx } = await db.write(async (tx) => ({ tx }));
  await expect(select(tx).execute()).rejects.toThrow(/committed/);
  expect(() => tx.tell({ reread: 'page:1' })).toThrow('has ended');
});

test('a read never sees a write that is under way', async () => {
  const { db, update, countOf } = await someCounters();
  let hasChanged = false;
  const writing = db.write(async (tx) => {
    await update(tx).set({ count: 2 }).execute();
    hasChanged = true;
    await sleep(200);
    throw new Error('Undone');
  });
  const undone = expect(writing).rejects.toThrow('Undone');
  await eventually(() => hasChanged);
  expect(await countOf()).toBe(1);
  await undone;
});

const ENDINGS = ['commits', 'commits', 'is refused', 'throws', 'breaks a constraint'];
const someItems = fc.array(
  fc.record({ key: fc.constantFrom(...'abcdef'), ending: fc.constantFrom(...ENDINGS) }),
  { minLength: 2, maxLength: 24, size: 'max' },
);

test('each item of a batch is kept whole and told, or fails alone', async () => {
  const property = fc.asyncProperty(someItems, async (items) => {
    const { db, scope, insert, update, countOf } = await someCounters([...'abcdef']);
    const heard = [];
    server.services.hub.join(`chat:${scope}`, { push: (json) => heard.push(JSON.parse(json)) });

    async function increment(tx, index) {
      const { key, ending } = items[index];
      if (ending === 'is refused') return new Error(`Item ${index}`);
      tx.tell({ to: `chat:${scope}`, frame: index });
      await update(tx, key)
        .set({ count: sql`count + 1` })
        .execute();
      if (ending === 'throws') throw new Error(`Item ${index}`);
      if (ending === 'breaks a constraint') await insert(tx, key);
      return index;
    }
    const sizes = [];
    const submit = batchedWrite(async (_, tx, batch) => {
      sizes.push(batch.length);
      const outcomes = [];
      for (const index of batch) outcomes.push(await increment(tx, index));
      return outcomes;
    });
    const outcomes = await inParallel(items.length, (index) =>
      submit(server.services, index).catch(({ message }) => message),
    );

    expect(sizes[0]).toBe(items.length);
    expect(outcomes).toEqual(
      items.map(({ ending }, index) => {
        if (ending === 'commits') return index;
        return ending === 'breaks a constraint'
          ? expect.stringMatching(/unique/i)
          : `Item ${index}`;
      }),
    );
    const kept = outcomes.filter(Number.isInteger);
    for (const key of 'abcdef') {
      expect(await countOf(key)).toBe(1 + kept.filter((index) => items[index].key === key).length);
    }
    await db.write(async (tx) => tx.tell({ to: `chat:${scope}`, frame: 'last' }));
    await eventually(() => heard.includes('last'));
    expect(heard.slice(0, -1).sort((x, y) => x - y)).toEqual(kept);
  });
  await fc.assert(property, { seed: 7, numRuns: 15 });
});

test('every foreign key has an index', async () => {
  const keys = onPostgres
    ? sql`select conname as name, (select count(*) from pg_index
        where indrelid = conrelid and indkey[0] = conkey[1]) as indexes
      from pg_constraint where contype = 'f'`
    : sql`select t.name || '.' || k."from" as name, (select count(*)
        from pragma_index_list(t.name) i, pragma_index_info(i.name) c
        where c.seqno = 0 and c.name = k."from") as indexes
      from sqlite_master t, pragma_foreign_key_list(t.name) k`;
  const { rows } = await keys.execute(server.services.db);
  expect(rows.length).toBeGreaterThan(7);
  expect(rows.filter(({ indexes }) => indexes === 0)).toEqual([]);
});
