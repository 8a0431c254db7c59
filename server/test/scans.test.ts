import { HOUR, MINUTE } from '@qr-tag/core/limits';
import { describe, expect, test } from 'vitest';
import { allPages, inParallel, tally } from './support/counting';
import { useTestServer } from './support/test-server';

const server = useTestServer();
const from = (address) => ({ 'x-forwarded-for': address });

test('a browser counts once in the 10 minutes after a counted scan, also in parallel', async () => {
  const { owner, tag } = await server.ownerWithTag();
  const finder = server.finder(tag);
  const count = async () => (await owner.scans(tag.id)).length;
  expect(tally(await inParallel(10, () => finder.scan()))).toEqual({ 200: 10 });
  await server.advance(10 * MINUTE - 1);
  await finder.scan(from('10.9.9.9'));
  expect(await count()).toBe(1);
  await server.advance(1);
  await inParallel(10, () => finder.scan());
  expect(await count()).toBe(2);
  await server.finder(tag, from(finder.headers['x-forwarded-for'])).scan();
  expect(await count()).toBe(3);
});

test('a browser that refuses cookies counts once, and its chat still shows on its scan', async () => {
  const { owner, tag } = await server.ownerWithTag();
  const browser = server.stranger();
  for (let load = 0; load < 3; load++) await browser.get(`/t/${tag.shortCode}`);
  const { id } = (await browser.post(`/t/${tag.shortCode}/chat`)).body;
  expect(await owner.scans(tag.id)).toMatchObject([{ sessionId: id }]);
});

test('HEAD, prefetch, previewers, crawlers and chat traffic count no scan; scanner apps do', async () => {
  const { owner, tag } = await server.ownerWithTag();
  const agents = [
    'WhatsApp/2.23.20.0 A',
    'TelegramBot (like TwitterBot)',
    'Mozilla/5.0 (compatible; Googlebot/2.1)',
  ];
  const answers = [
    await server.finder(tag).call('HEAD', `/t/${tag.shortCode}`),
    await server.finder(tag).scan({ 'sec-purpose': 'prefetch;prerender' }),
    ...(await Promise.all(agents.map((agent) => server.finder(tag).scan({ 'user-agent': agent })))),
  ];
  await (await server.finder(tag).startChat()).say('Hello');
  await server.finder(tag).watch();
  expect(tally(answers)).toEqual({ 200: 5 });
  expect(await owner.scans(tag.id)).toEqual([]);
  for (const agent of [
    'QR Scanner/3.1',
    'curl/8.5.0',
    'Mozilla/5.0 (Linux; Android 13; CUBOT X30)',
  ]) {
    await server.finder(tag).scan({ 'user-agent': agent });
  }
  expect(await owner.scans(tag.id)).toHaveLength(3);
});

test.each([
  ['193.136.0.1', 'Lisbon', 'PT'],
  ['::ffff:213.122.71.1', 'London', 'GB'],
  ['2001:690:2100::1', 'Lisbon', 'PT'],
  ['185.153.97.1:51234', 'Paris', 'FR'],
  ['213.122.71.1, 193.136.0.1', 'Lisbon', 'PT'],
  ['193.136.0.1:5123, 127.0.0.1:6000', 'Lisbon', 'PT'],
  ['192.168.1.5', null, null],
  ['not an address', null, null],
])('a scan from %s keeps %s and nothing of the finder', async (address, city, country) => {
  const { owner, tag } = await server.ownerWithTag();
  await server.finder(tag, { ...from(address), 'user-agent': 'RareBrowser/7' }).scan();
  expect(await owner.scans(tag.id)).toMatchObject([{ city, country, sessionId: null }]);
  expect((await owner.get(`/tags/${tag.id}`)).body.lastScan.city).toBe(city);
  const stored = JSON.stringify(await server.dump());
  for (const trace of [address, 'RareBrowser']) expect(stored).not.toContain(trace);
});

test('Private Mode shows only the name and keeps no city', async () => {
  const fields = {
    privateMode: true,
    mode: 'lost',
    reward: '€50',
    visibility: { lost: ['email'] },
    contact: { email: 'me@example.com' },
  };
  const { owner, tag } = await server.ownerWithTag(fields, { premium: true });
  expect((await server.finder(tag, from('193.136.0.1')).scan()).body).toEqual({
    name: 'Blue suitcase',
    lost: null,
    contact: {},
  });
  expect(await owner.scans(tag.id)).toMatchObject([{ city: null, country: null }]);
});

test('one network, a /64 for IPv6, adds 30 scans an hour and is still served', async () => {
  const { owner, tag } = await server.ownerWithTag();
  const flood = () =>
    inParallel(40, (n) => server.finder(tag, from(`2001:db8:1:2::${n + 1}`)).scan());
  expect(tally(await flood())).toEqual({ 200: 40 });
  await server.finder(tag, from('2001:db8:1:3::1')).scan();
  expect(await owner.scans(tag.id)).toHaveLength(31);
  await server.advance(HOUR);
  await flood();
  const pages = await allPages(owner, `/tags/${tag.id}/scans`, 'scans');
  const times = pages.flat().map(({ at }) => at);
  expect(new Set(pages.flat().map(({ id }) => id)).size).toBe(61);
  expect(times).toEqual(times.toSorted().reverse());
});

test('after 60 unknown codes a network is refused every code, unless it holds the tag’s cookie', async () => {
  const { tag } = await server.ownerWithTag();
  const network = from('10.60.60.60');
  const earlier = server.finder(tag, network);
  await earlier.scan();
  const guesses = await inParallel(65, (n) => server.stranger(network).get(`/t/ZZZZZZ${10 + n}`));
  expect(tally(guesses)).toEqual({ 404: 60, 429: 5 });

  const guesser = server.finder(tag, network);
  guesser.cookies.set('visit', earlier.cookies.get('visit').replace(/^./, 'x'));
  expect((await guesser.scan()).headers['retry-after']).toBe('600');
  expect((await guesser.post(`/t/${tag.shortCode}/chat`)).status).toBe(429);
  expect((await guesser.watch()).frames).toEqual([]);
  expect(tally([await earlier.scan(), await server.finder(tag).scan()])).toEqual({ 200: 2 });
  await server.advance(10 * MINUTE);
  expect((await guesser.scan()).status).toBe(200);
});

test('a deleted tag’s code and slips that are no code are not guesses', async () => {
  const [deleted, { tag }] = [await server.ownerWithTag(), await server.ownerWithTag()];
  await deleted.owner.delete(`/tags/${deleted.tag.id}`);
  const finder = server.finder(tag);
  for (const code of [deleted.tag.shortCode, 'SHORT']) {
    expect(tally(await inParallel(65, () => finder.get(`/t/${code}`)))).toEqual({ 404: 65 });
  }
  expect((await finder.scan()).status).toBe(200);
});

test('a request that offers HTTP/2 is served as it is, with its body', async () => {
  const { owner, tag } = await server.ownerWithTag();
  const offer = {
    connection: 'Upgrade, HTTP2-Settings',
    upgrade: 'h2c',
    'http2-settings': 'AAMAAABk',
  };
  const finder = server.finder(tag, { ...offer, ...from('193.136.0.1') });
  expect((await finder.scan()).body.name).toBe('Blue suitcase');
  expect(await owner.scans(tag.id)).toMatchObject([{ city: 'Lisbon' }]);
  expect((await (await finder.startChat()).say('Olá')).body.body).toBe('Olá');
});

test('counters are removed once their window has passed, however many there are', async () => {
  const { db, now } = server.services;
  const counters = Array.from({ length: 4500 }, (_, n) => ({
    scope: 'many',
    key: String(n),
    count: 1,
    expiresAt: now() + (n % 1500 ? MINUTE : HOUR),
  }));
  await db.insertInto('counters').values(counters).execute();
  await server.advance(MINUTE);
  const left = (await server.dump()).counters.filter(({ scope }) => scope === 'many');
  expect(left.map(({ key }) => key).sort()).toEqual(['0', '1500', '3000']);
});

describe('with no trusted proxy', () => {
  const direct = useTestServer({ TRUST_PROXY: 'none' });

  test('X-Forwarded-For counts for nothing', async () => {
    const { owner, tag } = await direct.ownerWithTag();
    await direct.finder(tag, from('193.136.0.1')).scan();
    expect(await owner.scans(tag.id)).toMatchObject([{ city: null }]);
  });
});
