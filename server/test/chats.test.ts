import { DAY } from '@qr-tag/core/limits';
import { expect, test } from 'vitest';
import { finderChatClient } from './support/clients';
import { inParallel } from './support/counting';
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

async function inSecondChat() {
  const opened = await openChat(server);
  await opened.chat.say('Found it');
  await opened.setStatus('closed');
  const second = await opened.finder.startChat();
  const held = async () => (await opened.finder.get(`/t/${opened.tag.shortCode}/state`)).body.chat;
  return { ...opened, second, held };
}

test("a block from an earlier chat ends the browser's newer one, and reopening lifts it from both", async () => {
  const { owner, chat, second, setStatus } = await inSecondChat();
  await second.say('Pay me');
  const page = await second.connect();
  await setStatus('blocked');
  await page.take('session:status', ({ sessionId }) => sessionId === second.id);
  expect((await second.say('Now')).body.error.message).toBe('This conversation has ended');

  await owner.patch(`/chats/${second.id}`, { status: 'open' });
  expect((await second.say('Sorry')).status).toBe(201);
  expect((await owner.get(`/chats/${chat.id}`)).body.status).toBe('closed');
});

test('reopening brings back a finder who had started a new chat and written nothing', async () => {
  const { owner, finder, chat, second, held, setStatus } = await inSecondChat();
  const page = await second.connect();
  expect((await setStatus('open')).body).toMatchObject({ id: chat.id, status: 'open' });
  await owner.say(chat.id, 'Sorry, I closed it by mistake');
  expect((await page.take('message:new')).message.sessionId).toBe(chat.id);

  const resumed = finderChatClient(server.url, await held());
  expect((await resumed.say('No problem')).body).toMatchObject({ sessionId: chat.id, seq: 3 });
  expect(await resumed.messages()).toHaveLength(3);
  expect((await finder.startChat()).id).toBe(chat.id);
  expect((await owner.get('/chats')).body.chats).toHaveLength(1);
});

test('reopening leads the owner to the newer chat that the finder has written in', async () => {
  const { owner, chat, second, held, setStatus } = await inSecondChat();
  await second.say('Me again');
  await owner.patch(`/chats/${second.id}`, { status: 'closed' });
  expect((await setStatus('open')).body).toMatchObject({ id: second.id, status: 'open' });
  expect((await held()).id).toBe(second.id);
  expect((await owner.say(chat.id, 'Into the void')).status).toBe(409);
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
