import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { MINUTE } from '@qr-tag/core/limits';
import { describe, expect, test, vi } from 'vitest';
import { unavailable } from '../src/errors';
import { ownerClient } from './support/clients';
import { useTestServer } from './support/test-server';

const server = useTestServer();
const PAGE = { accept: 'text/html' };

test('the page is whole in one response, private, and generic to link previews', async () => {
  const { tag } = await server.ownerWithTag();
  const finder = server.finder(tag, PAGE);
  const { headers, text } = await finder.scan();
  expect(headers).toMatchObject({
    'content-type': 'text/html; charset=utf-8',
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-robots-tag': 'noindex',
  });
  expect(headers['content-security-policy']).toMatch(/^default-src 'none'; script-src 'self';/);
  expect(headers['content-security-policy']).not.toContain('unsafe');
  const [head, body] = text.split('</head>');
  expect(head).not.toContain('Blue suitcase');
  expect(body).toMatch(/Blue suitcase.*Message the owner/);
  expect(text).not.toMatch(/https?:\/\//);

  const packed = await finder.scan({ 'accept-encoding': 'gzip, deflate, br' });
  expect(gunzipSync(packed.bytes).toString()).toBe(text);
  expect((await finder.scan({ 'accept-encoding': 'gzip;q=0' })).text).toBe(text);
  expect((await finder.scan({ accept: '*/*' })).text).toBe(text);
});

test('Normal, Traveling and Private Mode give the same page, byte for byte', async () => {
  const contact = { phone: '+351912345678' };
  const fields = { contact, visibility: { lost: ['phone'] }, reward: '€50' };
  const { owner, tag } = await server.ownerWithTag(fields, { premium: true });
  const finder = server.finder(tag, PAGE);
  const { text } = await finder.scan();
  for (const edit of [{ mode: 'traveling' }, { mode: 'lost', privateMode: true }]) {
    await owner.editTag(tag.id, edit);
    expect((await finder.scan()).text).toBe(text);
  }
});

test.each([
  ['pt-BR,en;q=0.9,pt;q=0.5', 'pt'],
  ['nl, DE-ch;q=0.8, en;q=0.7', 'de'],
  ['en;q=0.2, zh-Hant-TW', 'zh'],
  ['fr;q=0, *', 'en'],
  ['constructor, ;;;q=x', 'en'],
])('Accept-Language "%s" gets %s', async (header, language) => {
  const { text } = await server.stranger(PAGE).get('/', { 'accept-language': header });
  expect(text).toContain(`<html lang="${language}"`);
});

test('the steps follow the Lost message, the button and the contacts', async () => {
  const contact = { phone: '+442079460958' };
  const lost = { mode: 'lost', lostMessage: 'Please!', contact, visibility: { lost: ['phone'] } };
  const { tag } = await server.ownerWithTag(lost);
  expect((await server.finder(tag, PAGE).scan()).text).toMatch(
    /QR Luggage Tag.*Please!.*Message the owner.*\+44 20 7946 0958.*Say where it is.*No need to wait/,
  );
});

test("suggestions are in the finder's language on the page, and as stored in JSON", async () => {
  const lostMessage = 'My pet is lost. Please keep them safe and message me right away.';
  const { tag } = await server.ownerWithTag({ name: 'Tierhalsband', mode: 'lost', lostMessage });
  const finder = server.finder(tag, { 'accept-language': 'ja' });
  expect((await finder.scan(PAGE)).text).toMatch(/ペットの首輪.*ペットが迷子になっています/);
  const stored = { name: 'Tierhalsband', lost: { message: lostMessage } };
  expect((await finder.scan()).body).toMatchObject(stored);
  const state = `/t/${tag.shortCode}/state`;
  expect((await finder.get(state)).body.page).toMatchObject(stored);
  expect((await finder.get(`${state}?lang=ar`)).body.page.name).toBe('طوق حيوان أليف');
});

test('the script is served compressed and for good', async () => {
  const { tag } = await server.ownerWithTag();
  const [, path] = /<script defer src="([^"]+)"/.exec((await server.finder(tag, PAGE).scan()).text);
  const get = (encoding) => server.stranger().get(path, { 'accept-encoding': encoding });
  const plain = await get('identity');
  expect(plain.headers['cache-control']).toContain('immutable');
  expect(gunzipSync((await get('gzip')).bytes).toString()).toBe(plain.text);
  expect(brotliDecompressSync((await get('gzip, br')).bytes).toString()).toBe(plain.text);
  expect((await server.stranger().get('/finder/..%2Fmanifest.json')).status).toBe(404);
});

test('other spellings of an address lead to the one that holds the cookies', async () => {
  const { tag } = await server.ownerWithTag();
  const path = `/t/${tag.shortCode}`;
  const typed = `/t/${tag.shortCode.toLowerCase().replace(/(....)/, '$1-')}`;
  const leadsTo = async (from) => (await server.stranger(PAGE).get(from)).headers.location;
  expect(await leadsTo(`${typed}?lang=de`)).toBe(`${path}?lang=de`);
  expect(await leadsTo(`${typed}/chat`)).toBe(`${path}/chat`);
  expect(await leadsTo(`${path}/`)).toBe(path);
  expect(await leadsTo(`${path}/messages`)).toBe(`${path}/chat`);
  expect(await leadsTo(`/?code=${encodeURIComponent(tag.url)}&lang=ko`)).toBe(
    `${path}?lang=ko&typed`,
  );
});

test('reading the state or the chat counts no scan, and names nothing of the owner', async () => {
  const { owner, tag } = await server.ownerWithTag();
  const finder = server.finder(tag);
  const { id, finderToken } = await finder.startChat();
  await owner.say(id, 'Hello');
  expect((await finder.get(`/t/${tag.shortCode}/state`)).body).toEqual({
    page: { name: 'Blue suitcase', lost: null, contact: {} },
    chat: { id, finderToken, status: 'open', unread: 1 },
  });
  const { text } = await finder.get(`/t/${tag.shortCode}/chat`, PAGE);
  expect(text).toContain('Hello');
  for (const secret of [owner.user.id, owner.email, tag.id]) expect(text).not.toContain(secret);
  const unread = async () => (await finder.get(`/t/${tag.shortCode}/state`)).body.chat.unread;
  // A tab that is restored in the background loads the chat too.
  expect(await unread()).toBe(1);
  await finder.get(`/t/${tag.shortCode}/seen?seq=9`);
  expect(await unread()).toBe(0);
  expect(await owner.scans(tag.id)).toEqual([]);
});

test('guesses count on every route that takes a code, and the limit has its page', async () => {
  const { tag } = await server.ownerWithTag();
  const guesser = server.stranger(PAGE);
  const paths = ['/t/00000000', '/t/00000000/state', '/t/00000000/chat', '/?code=00000000'];
  for (let guess = 0; guess < 60; guess++) {
    const { status, text } = await guesser.get(paths[guess % paths.length]);
    expect([status, text.includes('This tag is no longer active.')]).toEqual([404, true]);
  }
  const { status, headers, text } = await guesser.get(`/t/${tag.shortCode}`);
  expect([status, headers['retry-after']]).toEqual([429, '600']);
  expect(text).toContain('Too many wrong codes came from your network. Try again in 10 min.');
  await server.advance(10 * MINUTE);
  expect((await guesser.get(`/t/${tag.shortCode}`)).status).toBe(200);
});

test('with the database down, the page says so and does not call the tag inactive', async () => {
  const { tag } = await server.ownerWithTag();
  const down = vi.spyOn(server.services.db, 'selectFrom').mockImplementation(() => {
    throw unavailable('Down.');
  });
  const { status, text } = await server.finder(tag, PAGE).scan({ 'accept-language': 'es' });
  down.mockRestore();
  expect(status).toBe(503);
  expect(text).toContain('El servicio no está disponible.');
  expect(text).toContain(`href="/t/${tag.shortCode}"`);
});

describe('with no SMTP server', () => {
  const local = useTestServer({ SMTP_URL: '' });

  test('a finder is told that no email will come', async () => {
    await local.stranger().post('/auth/email-link', { email: 'ana@example.com' });
    const [, token] = /#token=(\S+)/.exec(local.printed.join());
    const signedIn = (await local.stranger().post('/auth/verify', { token })).body;
    const tag = await ownerClient(local.url, signedIn.token).createTag();
    const finder = local.finder(tag);
    await (await finder.startChat()).say('Hello');
    const { text } = await finder.get(`/t/${tag.shortCode}/chat`, PAGE);
    expect(/<section id="leaving".*?<\/section>/s.exec(text)[0]).toContain(
      'not set up to send email',
    );
  });
});
