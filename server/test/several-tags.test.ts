import { randomUUID } from 'node:crypto';
import { MAX_TAGS_PER_SWITCH } from '@qr-tag/core/mode-switch';
import { expect, test } from 'vitest';
import { inParallel, tally } from './support/counting';
import { createHousehold, storedModes } from './support/household';
import { useTestServer } from './support/test-server';

const server = useTestServer();
const versionsOf = (tags) => tags.map(({ id, version }) => ({ id, version }));
const setMode = (owner, tags, mode) => owner.post('/tags/mode', { tags: versionsOf(tags), mode });

test('the chosen tags change together, and open finder pages and other devices follow', async () => {
  const owner = await server.signIn();
  const tags = await createHousehold(owner, {
    'Blue suitcase': { mode: 'traveling', reward: '€50' },
  });
  const [page, device] = [await server.finder(tags[0]).watch(), await owner.connect()];
  const { body } = await setMode(owner, [tags[2], tags[0]], 'lost');
  expect(body.tags).toMatchObject([
    { id: tags[2].id, mode: 'lost', modeBeforeLost: 'normal', version: 2 },
    { id: tags[0].id, mode: 'lost', modeBeforeLost: 'traveling', version: 2 },
  ]);
  expect(await storedModes(owner)).toEqual(['lost', 'normal', 'lost', ...Array(6).fill('normal')]);
  expect((await page.take('page:changed')).page.lost.reward).toBe('€50');
  await device.take('account:changed');
});

test("one stale, deleted or another owner's tag leaves every tag as it was", async () => {
  const owner = await server.signIn();
  const [edited, deleted, ...rest] = await createHousehold(owner);
  const other = await server.ownerWithTag();
  await owner.editTag(edited.id, { name: 'Renamed' });
  await owner.delete(`/tags/${deleted.id}`);
  const statuses = [];
  for (const spoiler of [edited, deleted, other.tag, { id: 'x\0', version: 1 }]) {
    statuses.push((await setMode(owner, [...rest, spoiler], 'lost')).status);
  }
  expect(statuses).toEqual([409, 404, 404, 404]);
  expect([...(await storedModes(owner)), ...(await storedModes(other.owner))]).toEqual(
    Array(9).fill('normal'),
  );
});

test('of switches based on the same versions, only one is stored', async () => {
  const owner = await server.signIn();
  const tags = await createHousehold(owner);
  expect(tally(await inParallel(6, () => setMode(owner, tags, 'traveling')))).toEqual({
    200: 1,
    409: 5,
  });
});

test('after a lapse one of the tags switched together stays editable, and a locked one refuses all', async () => {
  const owner = await server.signIn();
  const { tags } = (await setMode(owner, (await createHousehold(owner)).slice(0, 3), 'traveling'))
    .body;
  expect((await owner.get('/billing/lapse')).body.editable.id).toBe(tags[2].id);
  await owner.post('/billing/cancel', { immediately: true });
  expect((await setMode(owner, tags, 'lost')).status).toBe(402);
  expect(await storedModes(owner)).not.toContain('lost');
  expect((await setMode(owner, [tags[2]], 'lost')).status).toBe(200);
});

test('the longest list is read, and one that is longer, empty or repeats a tag is refused', async () => {
  const { owner, tag } = await server.ownerWithTag();
  const unknown = (length) => Array.from({ length }, () => ({ id: randomUUID(), version: 1 }));
  expect((await setMode(owner, unknown(MAX_TAGS_PER_SWITCH), 'lost')).status).toBe(404);
  for (const tags of [unknown(MAX_TAGS_PER_SWITCH + 1), [], [tag, tag]]) {
    expect((await setMode(owner, tags, 'lost')).body.error.fields.tags).toMatch(
      /1 to 1000 different/,
    );
  }
});
