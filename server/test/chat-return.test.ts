import { randomUUID } from 'node:crypto';
import { MINUTE } from '@qr-tag/core/limits';
import { expect, test } from 'vitest';
import { inParallel, tally } from './support/counting';
import { openChat } from './support/open-chat';
import { useTestServer } from './support/test-server';

const server = useTestServer();
const HANDED_IN = {
  state: 'handedIn',
  placeKind: 'airport',
  place: 'Terminal 3',
  reference: 'H-2291',
  keptUntil: '2027-01-15',
};
const IN_LISBON = { 'x-forwarded-for': '193.136.0.1', 'accept-language': 'ja' };

const post = (client, chatId, content) =>
  client.post(`/chats/${chatId}/messages`, { clientId: randomUUID(), ...content });

test('whereabouts are a message with an English body, and the latest stay on the chat', async () => {
  const { owner, chat } = await openChat(server);
  const [page, app] = [await chat.connect(), await owner.connect()];
  const whereabouts = { state: 'withMe' };
  page.send({ type: 'message:send', sessionId: chat.id, clientId: randomUUID(), whereabouts });
  expect((await app.take('message:new')).message).toMatchObject({
    whereabouts,
    body: 'I have it with me',
  });

  expect((await post(chat, chat.id, { whereabouts: HANDED_IN })).body).toMatchObject({
    whereabouts: HANDED_IN,
    body: 'I handed it in: Airport lost and found · Terminal 3\nReference: H-2291\nKept until: 2027-01-15',
  });
  await chat.say('Good luck');
  expect((await owner.get('/chats')).body.chats).toMatchObject([
    { whereabouts: HANDED_IN, lastMessage: { body: 'Good luck' }, unread: 3 },
  ]);
});

test('typed whereabouts are cleaned, and blank fields count as absent', async () => {
  const { chat } = await openChat(server);
  const whereabouts = {
    state: 'leftThere',
    placeKind: '',
    place: ' Bench\nby the lake ',
    reference: ' ',
    keptUntil: null,
  };
  expect((await post(chat, chat.id, { whereabouts })).body.whereabouts).toEqual({
    state: 'leftThere',
    place: 'Bench by the lake',
  });
});

test.each([
  ['state', { state: 'lost', reference: '', keptUntil: '' }],
  ['placeKind', { placeKind: 'moon' }],
  ['place', { place: ' ' }],
  ['place', { place: '🧳'.repeat(201) }],
  ['reference', { reference: 'x'.repeat(61) }],
  ['reference', { state: 'leftThere', keptUntil: undefined }],
  ['keptUntil', { keptUntil: '2027-02-30' }],
  ['keptUntil', { keptUntil: '15/01/2027' }],
  ['keptUntil', { keptUntil: '+012027-01' }],
  ['latitude', { latitude: 38 }],
])('whereabouts with a wrong %s are refused at that field: %j', async (field, change) => {
  const { chat } = await openChat(server);
  const { body } = await post(chat, chat.id, { whereabouts: { ...HANDED_IN, ...change } });
  expect(Object.keys(body.error.fields)).toEqual([`whereabouts.${field}`]);
});

test('whereabouts come from the finder alone, and never replace typed text', async () => {
  const { owner, chat } = await openChat(server);
  const answers = [
    await post(owner, chat.id, { whereabouts: HANDED_IN }),
    await post(chat, chat.id, { whereabouts: HANDED_IN, body: 'Ask for Ana' }),
  ];
  expect(tally(answers)).toEqual({ 400: 2 });
});

test("the owner sees the finder's language, and the scan's city except in Private Mode", async () => {
  const { owner, tag } = await server.ownerWithTag({}, { premium: true });
  const finder = server.finder(tag, IN_LISBON);
  await finder.scan();
  const first = await finder.startChat();
  await owner.patch(`/chats/${first.id}`, { status: 'closed' });
  const { id } = await finder.startChat();
  const read = async () => (await owner.get(`/chats/${id}`)).body;
  expect(await read()).toMatchObject({ city: 'Lisbon', language: 'ja' });

  const app = await owner.connect();
  await finder.get(`/t/${tag.shortCode}/chat?lang=ar`, { accept: 'text/html' });
  await app.take('session:changed');
  await owner.editTag(tag.id, { privateMode: true });
  expect(await read()).toMatchObject({ city: null, language: 'ar' });
});

test('"I got it back" leaves Lost, and thanks and closes each open chat once', async () => {
  const { owner, tag, chat } = await openChat(server, { mode: 'traveling' });
  // The thanks must get past the limit on messages.
  await inParallel(10, () => chat.say('Found it'));
  const blocked = await server.finder(tag).startChat();
  await owner.patch(`/chats/${blocked.id}`, { status: 'blocked' });
  const { version, modeBeforeLost: mode } = await owner.editTag(tag.id, { mode: 'lost' });
  const page = await chat.connect();

  const answers = await inParallel(3, () =>
    owner.post(`/tags/${tag.id}/recovered`, { version, mode }),
  );
  expect(tally(answers)).toEqual({ 200: 1, 409: 2 });
  expect((await owner.get(`/tags/${tag.id}`)).body).toMatchObject({
    mode: 'traveling',
    version: version + 1,
    unreadChats: 0,
  });
  expect((await page.take('message:new')).message).toMatchObject({
    seq: 11,
    sender: 'owner',
    quickReply: 'gotItBack',
  });
  expect((await page.take('session:status')).status).toBe('closed');
  expect((await page.take('page:changed')).page.lost).toBeNull();
  expect(await chat.messages()).toHaveLength(11);
  expect((await owner.get(`/chats/${blocked.id}`)).body).toMatchObject({
    status: 'blocked',
    lastMessage: null,
  });
});

test('a refused recovery changes nothing, and one that works brings no abandoned chat back', async () => {
  const { owner, tag, chat } = await openChat(server, { mode: 'lost' });
  const recover = (body) => owner.post(`/tags/${tag.id}/recovered`, body);
  expect((await recover({ version: tag.version + 1, mode: 'normal' })).status).toBe(409);
  expect((await recover({ version: tag.version, mode: 'lost' })).status).toBe(400);
  expect(await chat.messages()).toEqual([]);
  await server.advance(10 * MINUTE);
  expect((await recover({ version: tag.version, mode: 'normal' })).body.mode).toBe('normal');
  expect((await owner.get('/chats')).body.chats).toEqual([]);
});

test('on a locked tag it hides every detail, keeps the texts and leaves the lock', async () => {
  const { owner, tag } = await server.ownerWithTag(
    {
      mode: 'lost',
      reward: '€50',
      contact: { email: 'me@example.com' },
      visibility: { traveling: ['email'], lost: ['email'] },
    },
    { premium: true },
  );
  await owner.createTag({ name: 'Keys' });
  await owner.post('/billing/cancel', { immediately: true });
  const { version } = (await owner.get(`/tags/${tag.id}`)).body;
  expect(
    (await owner.post(`/tags/${tag.id}/recovered`, { version, mode: 'traveling' })).body,
  ).toMatchObject({
    mode: 'normal',
    visibility: { normal: [], traveling: [], lost: [] },
    reward: '€50',
    locked: true,
  });
});
