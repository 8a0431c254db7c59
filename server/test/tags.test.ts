import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { allPages, inParallel, tally } from './support/counting';
import { useTestServer } from './support/test-server';

const server = useTestServer();
const PHONE = '+351912345678';
const showingPhone = {
  mode: 'lost',
  visibility: { lost: ['phone'] },
  contact: { phone: '+351 912 345 678' },
};

test('a new tag has every cell off and nothing prefilled', async () => {
  const { owner, tag } = await server.ownerWithTag();
  expect(tag).toMatchObject({
    mode: 'normal',
    version: 1,
    active: true,
    locked: false,
    visibility: { normal: [], traveling: [], lost: [] },
  });
  expect(tag.shortCode).toMatch(/^[0-9A-HJKMNP-TV-Z]{8}$/);
  expect(tag.url).toBe(`${server.services.settings.publicUrl}/t/${tag.shortCode}`);
  expect((await owner.get('/me/contact')).body).toEqual({
    phone: null,
    email: null,
    whatsapp: null,
    address: null,
  });
});

test('an edit shows at once, and changes neither the code nor a byte of the PNG', async () => {
  const { owner, tag } = await server.ownerWithTag();
  const picture = async () => (await owner.get(`/tags/${tag.id}/qr.png`)).bytes;
  const before = await picture();
  const edited = await owner.editTag(tag.id, { ...showingPhone, name: 'Red bag', reward: '€50' });
  expect(edited).toMatchObject({ shortCode: tag.shortCode, url: tag.url, version: 2 });
  expect(before.toString('latin1', 1, 4)).toBe('PNG');
  expect((await picture()).equals(before)).toBe(true);
  expect((await server.finder(tag).scan()).body).toEqual({
    name: 'Red bag',
    lost: { message: '', reward: '€50' },
    contact: { phone: PHONE },
  });
});

test('of parallel edits to one version only one is kept, and a stale one saves no contact', async () => {
  const { owner, tag } = await server.ownerWithTag();
  const edit = (fields) => owner.patch(`/tags/${tag.id}`, { version: 1, ...fields });
  expect(tally(await inParallel(5, (n) => edit({ name: `Bag ${n}` })))).toEqual({ 200: 1, 409: 4 });
  expect((await edit(showingPhone)).body.error.code).toBe('stale_edit');
  expect((await owner.get('/me/contact')).body.phone).toBeNull();
});

test('a save that was based on another contact value is stale, and stores nothing', async () => {
  const { owner, tag } = await server.ownerWithTag(showingPhone, { premium: true });
  const save = { name: 'Mine', contact: { phone: '+14155552671' }, editId: randomUUID() };
  const stale = { ...save, baseContact: { phone: null } };
  for (const answer of [
    await owner.patch(`/tags/${tag.id}`, { ...stale, version: 1 }),
    await owner.post('/tags', stale),
  ]) {
    expect(answer.body.error.code).toBe('stale_edit');
  }
  expect((await owner.get('/tags')).body.tags).toEqual([tag]);
  expect((await owner.get('/me/contact')).body.phone).toBe(PHONE);

  const saved = await owner.editTag(tag.id, { ...save, baseContact: { phone: PHONE } });
  expect(saved.lastEditId).toBe(save.editId);
  expect((await owner.editTag(tag.id, { name: 'Theirs' })).lastEditId).toBeNull();
});

test('a Lost tag remembers the mode that it had before, through later edits', async () => {
  const { owner, tag } = await server.ownerWithTag({ mode: 'traveling' });
  const remembered = [];
  for (const mode of ['lost', 'lost', undefined, 'normal', 'lost']) {
    remembered.push((await owner.editTag(tag.id, { mode })).modeBeforeLost);
  }
  expect(remembered).toEqual(['traveling', 'traveling', 'traveling', 'normal', 'normal']);
});

test('a locked tag can be hidden and set to Normal, and nothing else', async () => {
  const lost = { ...showingPhone, lostMessage: 'Call 912 345 678' };
  const { owner, tag } = await server.ownerWithTag(lost);
  await owner.buy('monthly');
  await owner.createTag();
  await owner.post('/billing/cancel', { immediately: true });
  const visibility = { normal: [], traveling: [], lost: [] };
  const hide = (fields) => owner.patch(`/tags/${tag.id}`, { version: 1, visibility, ...fields });
  for (const more of [{ mode: 'traveling' }, { reward: '€5' }, { visibility: { lost: [] } }]) {
    expect((await hide({ mode: 'normal', ...more })).status).toBe(402);
  }
  expect((await hide({ mode: 'normal' })).body).toMatchObject({
    locked: true,
    lostMessage: lost.lostMessage,
  });
  expect((await server.finder(tag).scan()).body).toEqual({
    name: tag.name,
    lost: null,
    contact: {},
  });
});

test('a retried request makes one tag', async () => {
  const owner = await server.signIn();
  const clientId = randomUUID();
  const answers = await inParallel(5, () => owner.post('/tags', { name: 'Keys', clientId }));
  expect(tally(answers)).toEqual({ 201: 1, 200: 4 });
  expect((await owner.get('/tags')).body.tags).toHaveLength(1);
});

test('the server refuses Traveling’s phone and address, and a national number', async () => {
  const { owner, tag } = await server.ownerWithTag();
  for (const channel of ['phone', 'address']) {
    const { body } = await owner.patch(`/tags/${tag.id}`, {
      version: 1,
      visibility: { traveling: [channel] },
    });
    expect(body.error.fields).toHaveProperty(['visibility.traveling']);
  }
  expect(
    (await owner.patch('/me/contact', { phone: '912 345 678' })).body.error.fields.phone,
  ).toMatch(/country code/);
});

test('clearing a value unticks it everywhere, so a later value stays hidden', async () => {
  const { owner, tag } = await server.ownerWithTag(showingPhone, { premium: true });
  const other = await owner.createTag({ visibility: { normal: ['phone', 'email'] } });
  const edited = await owner.editTag(other.id, {
    visibility: { lost: ['phone'] },
    contact: { phone: null },
  });
  expect(edited.visibility).toEqual({ normal: ['email'], traveling: [], lost: [] });
  await owner.patch('/me/contact', { phone: '+14155552671' });
  expect((await server.finder(tag).scan()).body.contact).toEqual({});
  expect(
    (await owner.patch(`/tags/${tag.id}`, { version: tag.version, visibility: tag.visibility }))
      .status,
  ).toBe(409);
});

test('an open page follows edits, contact changes and deletion, but not a switch to Traveling', async () => {
  const { owner, tag } = await server.ownerWithTag();
  const page = await server.finder(tag).watch();
  await owner.editTag(tag.id, { mode: 'traveling', description: 'Mine' });
  await owner.patch('/me/contact', { email: 'hidden@example.com' });
  for (const change of [
    () => owner.editTag(tag.id, showingPhone),
    () => owner.patch('/me/contact', { phone: '+14155552671' }),
    () => owner.editTag(tag.id, { visibility: { lost: [] } }),
  ]) {
    await change();
    await page.take('page:changed');
  }
  await owner.delete(`/tags/${tag.id}`);
  expect(await page.closed).toBe(4401);
  expect(page.ofType('page:changed').map((frame) => frame.page?.contact)).toEqual([
    { phone: PHONE },
    { phone: '+14155552671' },
    {},
    undefined,
  ]);
});

test('after a burst of changes, every open page of the owner ends on the last', async () => {
  const { owner, tag } = await server.ownerWithTag(showingPhone, { premium: true });
  const other = await owner.createTag(showingPhone);
  const pages = [
    await server.finder(tag).watch(),
    await (await server.finder(other).startChat()).connect(),
  ];
  await inParallel(10, (n) => owner.patch('/me/contact', { phone: `+1415555267${n}` }));
  await owner.patch('/me/contact', { phone: null });

  for (const page of pages) {
    await page.take('page:changed', (frame) => !frame.page.contact.phone);
    page.send({ type: 'ping' });
    await page.take('pong');
    expect(page.ofType('page:changed').at(-1).page.contact).toEqual({});
  }
});

test('tags come in pages, newest first', async () => {
  const owner = await server.signIn();
  await owner.buy();
  for (let n = 1; n <= 55; n++) await owner.createTag({ name: `Tag ${n}` });
  const pages = await allPages(owner, '/tags', 'tags');
  expect(pages.map((page) => page.length)).toEqual([50, 5]);
  expect(pages.flat().map(({ name }) => name)).toEqual(
    Array.from({ length: 55 }, (_, n) => `Tag ${55 - n}`),
  );
});
