import { randomUUID } from 'node:crypto';
import { MINUTE, SECOND } from '@qr-tag/core/limits';
import { expect, test } from 'vitest';
import { allPages, inParallel, tally } from './support/counting';
import { openChat } from './support/open-chat';
import { useTestServer } from './support/test-server';
import { eventually } from './support/waiting';

const server = useTestServer();

test('a retry returns the first result, over either transport and even after a block', async () => {
  const { owner, chat, setStatus } = await openChat(server);
  const [page, app] = [await chat.connect(), await owner.connect()];
  const clientId = randomUUID();
  const answers = await inParallel(5, () => chat.say('Found it', clientId));
  expect(tally(answers)).toEqual({ 201: 1, 200: 4 });
  await page.take('message:new');
  await setStatus('blocked');
  page.send({ type: 'message:send', sessionId: chat.id, clientId, body: 'Changed' });
  expect((await page.take('message:new')).message).toEqual(answers[0].body);
  await app.take('session:status');
  expect(app.ofType('message:new')).toHaveLength(1);
});

test('ten messages a minute hold for both sides and both transports together', async () => {
  const { owner, chat } = await openChat(server);
  const page = await chat.connect();
  for (let n = 0; n < 6; n++)
    page.send({ type: 'message:send', sessionId: chat.id, clientId: randomUUID(), body: 'Socket' });
  await inParallel(12, (n) => (n % 2 ? chat.say('Finder') : owner.say(chat.id, 'Owner')));
  page.send({ type: 'ping' });
  await page.take('pong');
  expect((await chat.messages()).map(({ seq }) => seq)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);

  await server.advance(20 * SECOND);
  const clientId = randomUUID();
  expect((await chat.say('One more', clientId)).headers['retry-after']).toBe('40');
  page.send({ type: 'message:send', sessionId: chat.id, clientId, body: 'One more' });
  expect(await page.take('error', (frame) => frame.clientId === clientId)).toMatchObject({
    code: 'rate_limited',
    retryAfter: 40,
  });
  await server.advance(40 * SECOND);
  expect((await chat.say('One more', clientId)).body.seq).toBe(11);
});

test('a body holds 1,000 characters of any kind, unchanged', async () => {
  const { owner, chat } = await openChat(server);
  const app = await owner.connect();
  for (const body of ['🧳'.repeat(1000), `'); drop table messages; -- \\ "\n<script>$1</script>`]) {
    await chat.say(body);
    expect((await app.take('message:new')).message.body).toBe(body);
  }
  expect(tally([await chat.say('🧳'.repeat(1001)), await chat.say(' \n')])).toEqual({ 400: 2 });
});

test('a quick reply is stored with its English text, whatever came with it', async () => {
  const { chat } = await openChat(server);
  await chat.post(`/chats/${chat.id}/messages`, {
    clientId: randomUUID(),
    body: 'Encontrei',
    quickReply: 'foundIt',
  });
  expect(await chat.messages()).toMatchObject([
    { body: 'I found your item', quickReply: 'foundIt' },
  ]);
});

test('unread counts are kept on the server, and seen marks only move forward', async () => {
  const { owner, tag, chat } = await openChat(server);
  const page = await chat.connect();
  for (const body of ['One', 'Two', 'Three']) await chat.say(body);
  await owner.say(chat.id, 'Four');
  const unread = async () => [
    (await owner.get(`/chats/${chat.id}`)).body.unread,
    (await owner.get(`/tags/${tag.id}`)).body.unreadChats,
  ];
  const see = (seq) => owner.post(`/chats/${chat.id}/seen`, { seq });
  expect(await unread()).toEqual([3, 1]);
  await see(2);
  await see(1);
  expect(await unread()).toEqual([1, 1]);
  await see(999);
  expect(await unread()).toEqual([0, 0]);
  await eventually(() => page.ofType('message:seen').length === 2);
  expect(page.ofType('message:seen')).toMatchObject([
    { by: 'owner', seq: 2 },
    { by: 'owner', seq: 4 },
  ]);
  expect((await chat.get(`/chats/${chat.id}/messages`)).body.seen).toEqual({ owner: 4, finder: 0 });
});

test('a long chat is read in pages, forwards and backwards', async () => {
  const { chat } = await openChat(server);
  for (let minute = 0; minute < 6; minute++) {
    await inParallel(10, () => chat.say('Hello'));
    await server.advance(MINUTE);
  }
  const path = `/chats/${chat.id}/messages`;
  const span = async (query) => {
    const { messages } = (await chat.get(`${path}?${query}`)).body;
    return [messages[0]?.seq, messages.at(-1)?.seq];
  };
  expect((await allPages(chat, path, 'messages')).map((page) => page.length)).toEqual([50, 10]);
  expect(await span('after=57')).toEqual([58, 60]);
  expect(await span('after=60')).toEqual([undefined, undefined]);
  expect(await span('before=latest')).toEqual([11, 60]);
  expect(await span('before=11')).toEqual([1, 10]);
});
