import { MINUTE } from '@qr-tag/core/limits';
import { expect, test, vi } from 'vitest';
import { unavailable } from '../src/errors';
import { useTestServer } from './support/test-server';

const server = useTestServer();
const FORM = { accept: 'text/html', 'content-type': 'application/x-www-form-urlencoded' };

function browserAt(tag) {
  const finder = server.finder(tag);
  const path = `/t/${tag.shortCode}`;
  return {
    ...finder,
    submit: (route, fields = {}, headers = {}) =>
      finder.post(`${path}/${route}`, Buffer.from(String(new URLSearchParams(fields))), {
        ...FORM,
        ...headers,
      }),
    resume: (finderToken) => finder.post(`${path}/resume`, { finderToken }),
    chatPage: async (query = '') => (await finder.get(`${path}/chat${query}`, FORM)).text,
  };
}

async function inChat() {
  const { owner, tag } = await server.ownerWithTag();
  const browser = browserAt(tag);
  await browser.scan();
  const chat = await browser.startChat();
  const bodies = async () => (await chat.messages()).map(({ body }) => body);
  return { owner, tag, browser, chat, bodies };
}

const draftIn = ({ text }) => /<textarea[^>]*>([^<]*)</.exec(text)?.[1];
const wordsIn = ({ text }) => text.replace(/<[^>]*>/g, '');

test('a form posted twice stores one message, and with another text a second', async () => {
  const { browser, bodies } = await inChat();
  const post = (body) => browser.submit('messages', { formId: 'a', body });
  const answers = await Promise.all([post('Gate\r\n12'), post('Gate\r\n12')]);
  expect(answers.map(({ status }) => status)).toEqual([303, 303]);
  await post('Gate 13');
  await browser.submit('messages', { formId: 'b', body: 'Gate 13' });
  expect(await bodies()).toEqual(['Gate\n12', 'Gate 13', 'Gate 13']);
});

test('every refusal names its cause and keeps the draft', async () => {
  const { owner, browser, chat, bodies } = await inChat();
  async function expectRefusal(body, status, cause) {
    const answer = await browser.submit('messages', { formId: 'a', body });
    expect([answer.status, draftIn(answer)]).toEqual([status, body]);
    expect(wordsIn(answer)).toContain(cause);
  }
  await expectRefusal('', 400, 'Write a message first.');
  await expectRefusal('😀'.repeat(1001), 400, 'Use at most 1000 characters.');
  await expectRefusal('a\u0007', 400, 'characters that cannot be sent');

  const down = vi.spyOn(server.services.db, 'write').mockRejectedValue(unavailable('Down.'));
  await expectRefusal('Gate 12', 503, 'The service is unavailable.');
  down.mockRestore();

  for (let count = 0; count < 10; count++) await owner.say(chat.id, 'Hello');
  await expectRefusal('Gate 12', 429, 'Too many messages. Try again in 60 s.');
  await owner.patch(`/chats/${chat.id}`, { status: 'blocked' });
  await expectRefusal('Gate 12', 409, 'This conversation has ended');
  browser.cookies.clear();
  await expectRefusal('Gate 12', 403, 'Turn on cookies or JavaScript');
  expect(await bodies()).toEqual(Array(10).fill('Hello'));
});

const HANDED_IN = { formId: 'a', state: 'handedIn', placeKind: 'police', place: 'Rossio' };

test.each([
  ['placeKind', 'castle', 'Choose one of these.'],
  ['place', ' \u200b', 'Name the place'],
  ['place', '😀'.repeat(201), 'Use at most 200 characters.'],
  ['reference', 'H'.repeat(61), 'Use at most 60 characters.'],
  ['keptUntil', '2027-02-30', 'Enter a whole date'],
])(
  'a bad %s gets its cause at the field, and the form keeps the rest',
  async (name, value, cause) => {
    const { browser, bodies } = await inChat();
    const { status, text } = await browser.submit('messages', { ...HANDED_IN, [name]: value });
    expect(status).toBe(400);
    expect(text).toContain(`id="${name}-problem" class="failure">${cause}`);
    expect(text).toContain(`value="${name === 'placeKind' ? 'Rossio' : value}"`);
    expect(text.includes('value="police" checked name="placeKind"')).toBe(name !== 'placeKind');
    expect(await bodies()).toEqual([]);
  },
);

test('whereabouts can be posted again after an outage, and are stored once', async () => {
  const { browser, bodies } = await inChat();
  const down = vi.spyOn(server.services.db, 'write').mockRejectedValue(unavailable('Down.'));
  const { text } = await browser.submit('messages', HANDED_IN);
  down.mockRestore();
  const hidden = [...text.matchAll(/type="hidden" name="(\w+)" value="(\w+)"/g)];
  const kept = Object.fromEntries(hidden.map(([, name, value]) => [name, value]));
  await Promise.all([browser.submit('messages', kept), browser.submit('messages', kept)]);
  expect(await bodies()).toEqual(['I handed it in: Police · Rossio']);
});

test('the quick reply that names no place is not offered, and still reads when stored', async () => {
  const { browser } = await inChat();
  await browser.submit('messages', { formId: 'a', quickReply: 'leftAtLostAndFound' });
  const page = await browser.chatPage('?lang=de');
  expect(page).toContain('im Fundbüro abgegeben</p>');
  expect(page).not.toContain('value="leftAtLostAndFound"');
});

test('a first message that finds the tag full says when to try again', async () => {
  const { tag, browser } = await inChat();
  await server.advance(11 * MINUTE);
  for (let count = 0; count < 20; count++) await (await server.finder(tag).startChat()).say('Hi');
  const answer = await browser.submit('messages', { formId: 'a', body: 'Gate 12' });
  expect([answer.status, draftIn(answer)]).toEqual([429, 'Gate 12']);
  expect(wordsIn(answer)).toContain('cannot take new chats right now. Try again in 24 h.');
});

test('a long chat reads page by page without the script', async () => {
  const { owner, browser, chat } = await inChat();
  for (let seq = 1; seq <= 52; seq++) {
    await owner.say(chat.id, `No. ${seq}.`);
    if (seq % 10 === 0) await server.advance(MINUTE);
  }
  const latest = await browser.chatPage();
  expect(latest).toMatch(/chat\?before=3".*No\. 3\..*5 min\. ago.*No\. 52\./);
  expect(latest).not.toContain('No. 2.');
  expect(await browser.chatPage('?before=3')).toMatch(/No\. 1\..*No\. 2\./);
});

test('a post from another site is refused, and its text is not offered', async () => {
  const { owner, tag, browser, bodies } = await inChat();
  const foreign = [
    { 'sec-fetch-site': 'cross-site', origin: 'null' },
    { 'sec-fetch-site': 'same-site' },
    { origin: 'https://elsewhere.example' },
    { origin: 'null', cookie: '' },
  ];
  for (const headers of foreign) {
    const answer = await browser.submit('messages', { body: 'Planted' }, headers);
    expect([answer.status, draftIn(answer)]).toEqual([403, undefined]);
    const start = await browserAt(tag).submit('chat', {}, { ...headers, accept: '*/*' });
    expect(start.body.error.code).toBe('forbidden');
  }
  await browser.submit('messages', { body: 'Over HTTP' }, { origin: 'null' });
  await browser.submit(
    'messages',
    { body: 'Over TLS' },
    { origin: 'null', 'sec-fetch-site': 'same-origin' },
  );
  expect(await bodies()).toEqual(['Over HTTP', 'Over TLS']);
  expect((await owner.get('/chats')).body.chats).toHaveLength(1);
});

test('a browser with neither script nor cookies is told so, and uses up no chat', async () => {
  const { owner, tag } = await server.ownerWithTag();
  expect((await browserAt(tag).submit('chat')).text).toContain('Turn on cookies or JavaScript');
  expect((await owner.get('/chats')).body.chats).toEqual([]);
});

test('at the limit of new chats the form says when to try again', async () => {
  const { tag } = await server.ownerWithTag();
  for (let count = 0; count < 20; count++) await (await server.finder(tag).startChat()).say('Hi');
  const browser = browserAt(tag);
  await browser.chatPage();
  const { status, text } = await browser.submit('chat');
  expect(status).toBe(429);
  expect(text).toMatch(/Blue suitcase.*Try again in 24 h\./);
});

test("a private link opens only its own tag's chat", async () => {
  const [first, second] = await Promise.all([inChat(), inChat()]);
  const browser = browserAt(first.tag);
  expect((await browser.resume(second.chat.finderToken)).status).toBe(401);
  expect((await browser.resume(7)).status).toBe(400);
  expect((await browser.resume(first.chat.finderToken)).body.id).toBe(first.chat.id);
  expect((await browser.startChat()).id).toBe(first.chat.id);
});

test('a private link does not let a blocked browser start over', async () => {
  const { owner, tag, browser, chat } = await inChat();
  const closed = await server.finder(tag).startChat();
  await owner.patch(`/chats/${closed.id}`, { status: 'closed' });
  await owner.patch(`/chats/${chat.id}`, { status: 'blocked' });
  expect((await browser.resume(closed.finderToken)).body.id).toBe(chat.id);
  expect((await browser.submit('chat')).status).toBe(409);

  const elsewhere = browserAt(tag);
  await elsewhere.resume(chat.finderToken);
  expect((await elsewhere.submit('chat')).status).toBe(409);
  expect((await owner.get('/chats')).body.chats).toHaveLength(2);
});
