import { randomUUID } from 'node:crypto';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { MINUTE } from '@qr-tag/core/limits';
import { CHANNELS, MODES } from '@qr-tag/core/model';
import { isCellLocked } from '@qr-tag/core/visibility';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { useTestServer } from './support/test-server';

const server = useTestServer();
const HTML = { accept: 'text/html', 'accept-encoding': 'gzip, br' };

function asText(answer) {
  const unpack = { gzip: gunzipSync, br: brotliDecompressSync }[answer.headers['content-encoding']];
  return JSON.stringify(answer.headers) + (unpack ? unpack(answer.bytes) : answer.text);
}

const word = (start) => fc.stringMatching(/^[a-z]{10}$/).map((letters) => start + letters);
const digits = (start) =>
  fc.integer({ min: 1_000_000, max: 9_999_999 }).map((number) => `${start}${number}`);
const anyTag = fc.record({
  mode: fc.constantFrom(...MODES),
  privateMode: fc.integer({ min: 0, max: 3 }).map((draw) => draw === 0),
  description: word('description'),
  lostMessage: word('message'),
  reward: word('reward'),
  visibility: fc.record({
    normal: fc.subarray(CHANNELS),
    traveling: fc.subarray(CHANNELS.filter((channel) => !isCellLocked('traveling', channel))),
    lost: fc.subarray(CHANNELS),
  }),
  contact: fc.record({
    phone: digits('+35191'),
    whatsapp: digits('+1415'),
    email: word('mail').map((name) => `${name}@example.org`),
    address: word('street'),
  }),
});

test('no hidden value reaches a finder in HTML, JSON, headers or frames, and every shown one does', async () => {
  const { owner, tag } = await server.ownerWithTag({}, { premium: true });
  await owner.patch('/me', { alias: 'OwnerAlias' });
  const finder = server.finder(tag);
  const chat = await finder.startChat();
  const sockets = [await finder.watch(), await chat.connect()];

  const property = fc.asyncProperty(anyTag, async (fields) => {
    // A new name makes every edit an event.
    const name = randomUUID();
    await owner.editTag(tag.id, { ...fields, name });
    const joined = await finder.watch();
    joined.socket.close();
    const pages = [
      asText(await server.finder(tag).scan(HTML)),
      asText(await finder.scan(HTML)),
      asText(await finder.scan()),
      JSON.stringify(joined.frames),
      ...(await Promise.all(
        sockets.map(async (socket) => JSON.stringify(await socket.take('page:changed'))),
      )),
    ];
    const chatPage = asText(await finder.get(`/t/${tag.shortCode}/chat`, HTML));

    const isLost = fields.mode === 'lost' && !fields.privateMode;
    const values = [
      ...CHANNELS.map((channel) => [
        fields.contact[channel].replace('+', ''),
        !fields.privateMode && fields.visibility[fields.mode].includes(channel),
      ]),
      ...[fields.lostMessage, fields.reward].map((value) => [value, isLost]),
      ...[
        fields.description,
        owner.email,
        owner.user.id,
        tag.id,
        'OwnerAlias',
        'premium',
        'traveling',
        'privateMode',
      ].map((value) => [value, false]),
    ];
    for (const [value, shown] of values) {
      for (const page of pages) expect(page.includes(value), value).toBe(shown);
      if (!shown) expect(chatPage).not.toContain(value);
    }
  });
  await fc.assert(property, { seed: 20270106, numRuns: 80, endOnFailure: true });
});

test('Normal, Traveling and Private Mode look alike, as do hidden details and none', async () => {
  const { owner, tag } = await server.ownerWithTag({}, { premium: true });
  const finder = server.finder(tag);
  const look = async () => [
    (await finder.scan({ accept: 'text/html' })).text,
    (await finder.scan()).text,
  ];
  const plain = await look();
  const hidden = {
    contact: { phone: '+351912345678' },
    visibility: { lost: ['phone'] },
    reward: '€50',
  };
  for (const edit of [hidden, { mode: 'traveling' }, { mode: 'lost', privateMode: true }]) {
    await owner.editTag(tag.id, edit);
    expect(await look()).toEqual(plain);
  }
});

test('in a whole conversation neither side receives anything of the other', async () => {
  const contact = { phone: '+351912345678', email: 'hidden@example.org', address: 'Rua Augusta 1' };
  const { owner, tag } = await server.ownerWithTag({
    contact,
    description: 'Red strap',
    visibility: { lost: ['phone'] },
  });
  await owner.patch('/me', { alias: 'OwnerAlias' });
  const finder = server.finder(tag, {
    'x-forwarded-for': '193.136.0.1',
    'user-agent': 'RareBrowser/7',
    'accept-language': 'pt-PT',
  });
  const app = await owner.connect();
  const finderGot = [await finder.scan(HTML), await finder.post(`/t/${tag.shortCode}/chat`)];
  const chat = await finder.startChat();
  const page = await chat.connect();
  const path = `/chats/${chat.id}`;

  finderGot.push(await chat.say('Found it at gate 12'));
  const ownerGot = [
    await owner.say(chat.id, 'Thank you'),
    await owner.post(`${path}/seen`, { seq: 2 }),
  ];
  finderGot.push(
    await chat.post(`${path}/seen`, { seq: 2 }),
    await chat.get(`${path}/messages`),
    await finder.get(`/t/${tag.shortCode}/chat`, HTML),
  );
  await server.advance(MINUTE);
  await server.advance(MINUTE);
  ownerGot.push(await owner.patch(path, { status: 'blocked' }));
  finderGot.push(await chat.say('Hello?'), await finder.scan(HTML));
  for (const read of ['/tags', '/chats', path, `${path}/messages`, `/tags/${tag.id}/scans`])
    ownerGot.push(await owner.get(read));
  await Promise.all([app.take('session:status'), page.take('session:status')]);

  const finderSaw = finderGot.map(asText).join() + JSON.stringify(page.frames);
  const ownerSaw = ownerGot.map(asText).join() + JSON.stringify([app.frames, server.mailbox.mails]);
  expect(finderSaw).toContain('Thank you');
  expect(ownerSaw).toContain('Found it at gate 12');
  for (const secret of [
    owner.token,
    owner.email,
    owner.user.id,
    owner.headers['x-forwarded-for'],
    tag.id,
    'OwnerAlias',
    'Red strap',
    '912345678',
    contact.email,
    contact.address,
  ]) {
    expect(finderSaw).not.toContain(secret);
  }
  for (const secret of [
    chat.finderToken,
    finder.cookies.get('visit').split('.')[0],
    '193.136.0.1',
    'RareBrowser',
    'pt-PT',
  ]) {
    expect(ownerSaw).not.toContain(secret);
  }
});

test('nothing stored links one finder across tags', async () => {
  const browser = { 'x-forwarded-for': '10.1.2.3', 'user-agent': 'One browser' };
  const tags = [(await server.ownerWithTag()).tag, (await server.ownerWithTag()).tag];
  for (const tag of tags) {
    const finder = server.finder(tag, browser);
    await finder.scan();
    await finder.startChat();
  }
  const { counters, chats } = await server.dump();
  const traces = tags.flatMap(({ id }) => [
    ...counters.filter(({ scope }) => scope === id).map(({ key }) => key),
    ...chats
      .filter(({ tagId }) => tagId === id)
      .flatMap((chat) => [chat.tokenHash, chat.networkKey]),
  ]);
  expect(traces).toHaveLength(8);
  expect(new Set(traces).size).toBe(8);
});
