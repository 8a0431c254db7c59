import { DAY, MINUTE } from '@qr-tag/core/limits';
import { describe, expect, test } from 'vitest';
import { ownerClient } from './support/clients';
import { inParallel, tally } from './support/counting';
import { useTestServer } from './support/test-server';

const server = useTestServer();

async function mailedToken(email) {
  await server.stranger().post('/auth/email-link', { email });
  return (await server.mailbox.signInLink(email)).split('#token=')[1];
}
const verify = (token) => server.stranger().post('/auth/verify', { token });

test('a link works once, even in parallel, and is stored only as a hash', async () => {
  const token = await mailedToken('once@example.com');
  expect(JSON.stringify(await server.dump())).not.toContain(token);
  await server.stranger().get(`/auth/verify?token=${token}`);
  expect(tally(await inParallel(5, () => verify(token)))).toEqual({ 200: 1, 400: 4 });
});

test('a link lasts 10 minutes', async () => {
  const [early, late] = [
    await mailedToken('early@example.com'),
    await mailedToken('late@example.com'),
  ];
  await server.advance(10 * MINUTE - 1);
  expect((await verify(early)).status).toBe(200);
  await server.advance(1);
  expect((await verify(late)).body.error.code).toBe('link_expired');
});

test('known and unknown emails get the same answer, and the Host header builds no link', async () => {
  const { email, user } = await server.signIn('known@example.com');
  const ask = (address) =>
    server.stranger({ host: 'other.example' }).post('/auth/email-link', { email: address });
  const [known, unknown] = [await ask(' KNOWN@Example.com '), await ask('unknown@example.com')];
  for (const { status, body } of [known, unknown]) {
    expect([status, body]).toEqual([202, { requestId: expect.any(String) }]);
  }
  const [start, token] = (await server.mailbox.signInLink(email)).split('#token=');
  expect(start).toBe(`${server.services.settings.publicUrl}/app/verify`);
  expect((await verify(token)).body.user.id).toBe(user.id);
});

test('links are limited per email and per address', async () => {
  const forOneEmail = await inParallel(8, () =>
    server.stranger().post('/auth/email-link', { email: 'busy@example.com' }),
  );
  expect(tally(forOneEmail)).toEqual({ 202: 5, 429: 3 });
  expect(forOneEmail.find(({ status }) => status === 429).headers['retry-after']).toBe('600');
  const stranger = server.stranger();
  const fromOneAddress = await inParallel(63, (n) =>
    stranger.post('/auth/email-link', { email: `n${n}@example.com` }),
  );
  expect(tally(fromOneAddress)).toEqual({ 202: 60, 429: 3 });
});

test('a token lasts 30 days, and a refresh carries the sign-in on', async () => {
  const owner = await server.signIn();
  await server.advance(29 * DAY);
  const refreshed = ownerClient(server.url, (await owner.post('/auth/refresh')).body.token);
  await server.advance(2 * DAY);
  expect((await owner.get('/me')).status).toBe(401);
  expect((await refreshed.get('/me')).body.email).toBe(owner.email);
});

test('signing out revokes that device’s tokens and closes its socket, and no other', async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn(phone.email);
  const refreshed = ownerClient(server.url, (await phone.post('/auth/refresh')).body.token);
  const [phoneSocket, tabletSocket] = [await phone.connect(), await tablet.connect()];
  await phone.post('/auth/sign-out');
  expect(await phoneSocket.closed).toBe(4401);
  expect(tally([await phone.get('/me'), await refreshed.get('/me')])).toEqual({ 401: 2 });
  const tag = await tablet.createTag();
  expect((await tabletSocket.take('tag:changed')).tagId).toBe(tag.id);
});

test('the profile takes an alias and switches, but never a plan', async () => {
  const owner = await server.signIn();
  expect((await owner.patch('/me', { alias: ' Ana ', emailAlerts: false })).body).toMatchObject({
    alias: 'Ana',
    emailAlerts: false,
    pushEnabled: true,
  });
  expect((await owner.patch('/me', { plan: 'premium' })).body.error.fields).toHaveProperty('plan');
  expect((await owner.patch('/me', {})).body).toMatchObject({ alias: 'Ana', plan: 'free' });
});

test('an account starts in English, and its sign-in mail follows the language it is given', async () => {
  const owner = await server.signIn();
  expect(owner.user.language).toBe('en');
  expect((await owner.patch('/me', { language: 'xx' })).status).toBe(400);
  expect((await owner.patch('/me', { language: 'ja' })).body.language).toBe('ja');
  await owner.post('/auth/email-link', { email: owner.email });
  const [, token] = /lang=ja#token=(\S+)/.exec((await server.mailbox.take(owner.email)).text);
  const borrowedComputer = await owner.post('/auth/verify', { token, language: 'de' });
  expect(borrowedComputer.body.user.language).toBe('ja');
});

describe('with no SMTP server', () => {
  const local = useTestServer({ SMTP_URL: '' });

  test('mail goes to the terminal, and the server says so', async () => {
    expect((await local.stranger().get('/info')).body.mail).toBe('terminal');
    await local.stranger().post('/auth/email-link', { email: 'ana@example.com' });
    const [, token] = /#token=(\S+)/.exec(local.printed.join());
    expect((await local.stranger().post('/auth/verify', { token })).body.user.email).toBe(
      'ana@example.com',
    );
  });
});
