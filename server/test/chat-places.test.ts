import { DAY, HOUR, MINUTE } from '@qr-tag/core/limits';
import { expect, test } from 'vitest';
import { finderChatClient } from './support/clients';
import { allPages, inParallel, tally } from './support/counting';
import { openChat } from './support/open-chat';
import { useTestServer } from './support/test-server';

const server = useTestServer();
const ONE_WIFI = { 'x-forwarded-for': '10.5.5.5' };

const tap = (tag, headers?) => server.finder(tag, headers).post(`/t/${tag.shortCode}/chat`);
const listOf = async (owner, query = '') => (await owner.get(`/chats${query}`)).body;

async function tapAndWrite(tag, headers?) {
  const answer = await tap(tag, headers);
  if (answer.status === 200) await finderChatClient(server.url, answer.body).say('Found it');
  return answer;
}

test('one network starts 5 chats a day and a tag takes 20, while open chats go on', async () => {
  const { owner, tag, finder, chat } = await openChat(server);
  await chat.say('Found it');
  const start = () => tapAndWrite(tag);
  await server.advance(HOUR);
  expect(tally(await inParallel(9, () => tapAndWrite(tag, ONE_WIFI)))).toEqual({ 200: 5, 429: 4 });
  expect(tally(await inParallel(20, start))).toEqual({ 200: 14, 429: 6 });
  const refused = await start();
  expect(refused.headers['retry-after']).toBe(String(23 * 3600));
  expect(refused.body.error.message).toMatch(/Try again in 23 hours/);
  expect((await finder.startChat()).id).toBe(chat.id);
  expect((await chat.say('Still here')).status).toBe(201);
  await server.advance(23 * HOUR);
  expect(tally(await inParallel(3, start))).toEqual({ 200: 1, 429: 2 });

  for (let day = 0; day < 2; day++) {
    await server.advance(DAY);
    await inParallel(20, start);
  }
  const pages = await allPages(owner, '/chats', 'chats');
  expect(new Set(pages.flat().map(({ alias }) => alias)).size).toBe(61);
  expect(pages.map((page) => page.length)).toEqual([50, 11]);
});

test('an IPv6 /48 is one network', async () => {
  const { tag } = await server.ownerWithTag();
  const answers = await inParallel(7, (n) => tap(tag, { 'x-forwarded-for': `2001:db8:7:${n}::1` }));
  expect(tally(answers)).toEqual({ 200: 5, 429: 2 });
});

test.each([
  [20, 'anywhere', undefined],
  [5, 'the same Wi-Fi', ONE_WIFI],
])('%i empty chats from %s keep a finder out for ten minutes only', async (count, _, headers) => {
  const { owner, tag } = await server.ownerWithTag();
  await inParallel(count, () => tap(tag, headers));
  expect((await tap(tag, headers)).headers['retry-after']).toBe('600');
  await server.advance(10 * MINUTE);
  expect((await tapAndWrite(tag, headers)).status).toBe(200);
  expect((await listOf(owner)).chats).toMatchObject([{ lastMessage: { body: 'Found it' } }]);
});

test('a finder who writes late takes a place again, for a day from then', async () => {
  const { owner, tag, chat } = await openChat(server);
  await server.advance(2 * DAY);
  expect((await listOf(owner)).chats).toEqual([]);
  expect((await chat.say('Sorry, I was flying')).status).toBe(201);
  expect((await listOf(owner)).chats).toMatchObject([{ id: chat.id, unread: 1 }]);
  await server.advance(23 * HOUR);
  expect(tally(await inParallel(20, () => tap(tag)))).toEqual({ 200: 19, 429: 1 });
});

test.each([0, DAY])(
  'empty chats saved up for %i ms more still fill only five places',
  async (wait) => {
    const { tag } = await server.ownerWithTag();
    const hoard = [];
    for (let round = 0; round < 4; round++) {
      hoard.push(...(await inParallel(5, () => server.finder(tag, ONE_WIFI).startChat())));
      await server.advance(10 * MINUTE);
    }
    await server.advance(wait);
    expect(tally(await Promise.all(hoard.map((chat) => chat.say('Hi'))))).toEqual({
      201: 5,
      429: 15,
    });
    expect((await tapAndWrite(tag)).status).toBe(200);
  },
);

test('the list of chats tells the owner which tags are full, and until when', async () => {
  const { owner, tag } = await server.ownerWithTag({}, { premium: true });
  const keys = await owner.createTag({ name: 'Keys' });
  await inParallel(19, () => tapAndWrite(tag));
  await tapAndWrite(keys);
  expect((await listOf(owner)).fullTags).toEqual([]);
  await tapAndWrite(tag);
  const until = new Date(server.services.now() + DAY).toISOString();
  expect((await listOf(owner)).fullTags).toEqual([{ tagId: tag.id, until }]);
  expect((await listOf(owner, `?tagId=${keys.id}`)).fullTags).toEqual([]);
  expect((await listOf(await server.signIn(), `?tagId=${tag.id}`)).fullTags).toEqual([]);
  await server.advance(DAY);
  expect((await listOf(owner)).fullTags).toEqual([]);
});

test('the sweep forgets networks after a day, and abandoned chats after a week', async () => {
  const { owner, tag } = await openChat(server);
  const [written, blocked] = await inParallel(2, () => server.finder(tag).startChat());
  await written.say('Found it');
  await owner.patch(`/chats/${blocked.id}`, { status: 'blocked' });
  const returning = server.finder(tag);
  const first = await returning.startChat();
  await owner.patch(`/chats/${first.id}`, { status: 'closed' });
  const second = await returning.startChat();
  const rows = async () => (await server.dump()).chats.filter(({ tagId }) => tagId === tag.id);

  await server.advance(DAY);
  expect((await rows()).map(({ networkKey }) => networkKey)).toEqual(Array(5).fill(null));
  await server.advance(6 * DAY);
  const ids = (chats) => chats.map(({ id }) => id).sort();
  expect(ids(await rows())).toEqual(ids([written, blocked, first, second]));
  expect(await owner.scans(tag.id)).toMatchObject([{ sessionId: null }]);
});
