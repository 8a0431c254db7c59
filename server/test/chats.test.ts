import { DAY, HOUR } from '@qr-tag/core/limits';
import { expect, test } from 'vitest';
import { allPages, inParallel, tally } from './support/counting';
import { openChat } from './support/open-chat';
import { useTestServer } from './support/test-server';

const server = useTestServer();
const chatPath = (tag) => `/t/${tag.shortCode}/chat`;

test('a browser gets one chat however often it asks, and its token is stored hashed', async () => {
  const { owner, tag } = await server.ownerWithTag();
  const finder = server.finder(tag);
  await finder.scan();
  const answers = [
    ...(await inParallel(5, () => finder.post(chatPath(tag)))),
    await finder.post(chatPath(tag)),
  ];
  expect(new Set(answers.map(({ text }) => text)).size).toBe(1);
  expect(answers[0].headers['set-cookie'].join()).toMatch(
    new RegExp(`Path=/t/${tag.shortCode}; HttpOnly`),
  );
  expect((await owner.get('/chats')).body.chats).toHaveLength(1);
  expect(JSON.stringify(await server.dump())).not.toContain(answers[0].body.finderToken);
});

test('finders are numbered per tag, and the list filters by tag', async () => {
  const { owner, tag } = await server.ownerWithTag({}, { premium: true });
  const keys = await owner.createTag({ name: 'Keys' });
  for (const scanned of [tag, keys, tag]) {
    await server.advance(1);
    await server.finder(scanned).startChat();
  }
  const labels = async (query) =>
    (await owner.get(`/chats${query}`)).body.chats.map((chat) => `${chat.alias}, ${chat.tagName}`);
  expect(await labels('')).toEqual([
    'Finder 2, Blue suitcase',
    'Finder 1, Keys',
    'Finder 1, Blue suitcase',
  ]);
  expect(await labels(`?tagId=${keys.id}`)).toEqual(['Finder 1, Keys']);
});

test('one network starts 5 chats a day and a tag takes 20, while open chats go on', async () => {
  const { owner, tag, finder, chat } = await openChat(server);
  const start = (headers) => server.finder(tag, headers).post(chatPath(tag));
  await server.advance(HOUR);
  expect(tally(await inParallel(9, () => start({ 'x-forwarded-for': '10.5.5.5' })))).toEqual({
    200: 5,
    429: 4,
  });
  expect(tally(await inParallel(20, () => start()))).toEqual({ 200: 14, 429: 6 });
  const refused = await start();
  expect(refused.headers['retry-after']).toBe(String(23 * 3600));
  expect(refused.body.error.message).toMatch(/Try again in 23 hours/);
  expect((await finder.startChat()).id).toBe(chat.id);
  expect((await chat.say('Still here')).status).toBe(201);
  await server.advance(23 * HOUR);
  expect(tally(await inParallel(3, () => start()))).toEqual({ 200: 1, 429: 2 });

  for (let day = 0; day < 2; day++) {
    await server.advance(DAY);
    await inParallel(20, () => start());
  }
  const pages = await allPages(owner, '/chats', 'chats');
  expect(new Set(pages.flat().map(({ alias }) => alias)).size).toBe(61);
  expect(pages.map((page) => page.length)).toEqual([50, 11]);
});

test.each(['closed', 'blocked'])(
  'a %s chat refuses both sides until it is reopened',
  async (status) => {
    const { owner, chat, setStatus } = await openChat(server);
    const page = await chat.connect();
    await setStatus(status);
    expect((await page.take('session:status')).status).toBe(status);
    for (const answer of [await chat.say('Hello'), await owner.say(chat.id, 'Hello')]) {
      expect([answer.status, answer.body.error.message]).toEqual([
        409,
        'This conversation has ended',
      ]);
    }
    page.send({
      type: 'message:send',
      sessionId: chat.id,
      clientId: crypto.randomUUID(),
      body: 'Hello',
    });
    expect((await page.take('error')).code).toBe('chat_ended');
    expect((await page.take('session:status')).status).toBe(status);
    expect(await chat.messages()).toEqual([]);
    await setStatus('open');
    expect((await chat.say('Hello')).status).toBe(201);
  },
);

test('after a close the finder may start again, and after a block of any of its chats may not', async () => {
  const { owner, tag, finder, chat, setStatus } = await openChat(server);
  await setStatus('closed');
  const second = await finder.startChat();
  expect(second.id).not.toBe(chat.id);
  await owner.patch(`/chats/${second.id}`, { status: 'closed' });
  await setStatus('blocked');
  expect((await finder.post(chatPath(tag))).body.error.code).toBe('chat_ended');
  finder.cookies.delete('chat');
  expect((await finder.post(chatPath(tag))).status).toBe(409);
});

test('30 days after closing, a chat leaves the main list but stays readable', async () => {
  const { owner: earlier, chat, setStatus } = await openChat(server);
  await chat.say('Found it');
  await setStatus('closed');
  await server.advance(30 * DAY - 1);
  const owner = await server.signIn(earlier.email);
  const counts = () =>
    Promise.all(
      ['/chats', '/chats?archived=true'].map(
        async (path) => (await owner.get(path)).body.chats.length,
      ),
    );
  expect(await counts()).toEqual([1, 0]);
  await server.advance(1);
  expect(await counts()).toEqual([0, 1]);
  expect((await owner.get(`/chats/${chat.id}`)).body.archived).toBe(true);
  expect(await chat.messages()).toHaveLength(1);
});
