import { DAY, HOUR, MINUTE } from '@qr-tag/core/limits';
import { CLOSE_REFUSED } from '@qr-tag/core/wire';
import { decodeJwt } from 'jose';
import { expect, test } from 'vitest';
import { ownerClient } from './support/clients';
import { tally } from './support/counting';
import { takeCode } from './support/mailed-codes';
import { useTestServer } from './support/test-server';

const server = useTestServer();

const loginsOf = async (owner) => (await owner.get('/me/logins')).body.logins;
const otherLogin = async (owner) => (await loginsOf(owner)).find(({ current }) => !current);
const now = () => new Date(server.services.now()).toISOString();

async function twoDevices() {
  const laptop = await server.signIn();
  return { laptop, phone: await server.signIn(laptop.email) };
}

test.each([
  ['QRLuggageTag/1 CFNetwork/1568.100.1 Darwin/24.0.0', 'app', 'iOS', null],
  ['okhttp/4.12.0', 'app', 'Android', null],
  [
    'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0',
    ...['browser', 'Windows', 'Firefox'],
  ],
  [
    'Mozilla/5.0 (iPhone; CPU iPhone OS 18_5 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.5 Mobile/15E148 Safari/604.1',
    ...['browser', 'iOS', 'Safari'],
  ],
  ['Call 555 0100 to keep your account/1.0 (now)', 'unknown', null, null],
])('"%s" is listed by its kind, and is not stored', async (agent, kind, system, browser) => {
  const owner = await server.signIn();
  const device = server.stranger({ 'user-agent': agent });
  await device.post('/auth/email-link', { email: owner.email });
  const { token } = await takeCode(server.mailbox, owner.email);
  await device.post('/auth/verify', { token });
  expect(await otherLogin(owner)).toEqual({
    id: expect.any(String),
    current: false,
    fresh: true,
    ...{ kind, system, browser },
    lastUsedAt: now(),
  });
  const stored = JSON.stringify(await server.dump());
  expect(stored).not.toContain(agent);
  expect(stored).not.toContain(device.headers['x-forwarded-for']);
});

test('the list follows a device’s last use, and drops it when its token has expired', async () => {
  const { laptop, phone } = await twoDevices();
  const signedInAt = now();
  await server.advance(HOUR);
  expect((await otherLogin(laptop)).lastUsedAt).toBe(signedInAt);
  await phone.get('/tags');
  await expect.poll(async () => (await otherLogin(laptop)).lastUsedAt).toBe(now());

  const refreshed = ownerClient(server.url, (await laptop.post('/auth/refresh')).body.token);
  await server.advance(30 * DAY - MINUTE);
  expect(await loginsOf(refreshed)).toMatchObject([{ current: true, fresh: false }]);
});

test('a lost phone that is signed out loses its socket, and can neither read nor refresh', async () => {
  const { laptop, phone } = await twoDevices();
  const socket = await phone.connect();
  const { id } = await otherLogin(laptop);
  expect((await laptop.delete(`/me/logins/${id}`)).status).toBe(204);
  expect(await socket.closed).toBe(CLOSE_REFUSED);
  expect(tally([await phone.get('/me'), await phone.post('/auth/refresh')])).toEqual({ 401: 2 });
  expect(await loginsOf(laptop)).toMatchObject([{ current: true }]);
  expect((await laptop.delete(`/me/logins/${id}`)).status).toBe(404);
});

test('signing out all the others spares this device and other owners', async () => {
  const { laptop, phone } = await twoDevices();
  const [tablet, neighbour] = [await server.signIn(laptop.email), await server.signIn()];
  const [kept, ...ended] = await Promise.all([laptop, phone, tablet].map((one) => one.connect()));
  expect((await laptop.delete('/me/logins')).status).toBe(204);
  for (const { closed } of ended) expect(await closed).toBe(CLOSE_REFUSED);
  expect(tally([await phone.get('/me'), await tablet.get('/me')])).toEqual({ 401: 2 });
  expect((await neighbour.get('/me')).status).toBe(200);
  const tag = await laptop.createTag();
  expect((await kept.take('tag:changed')).tagId).toBe(tag.id);
});

test('a token’s sid revokes it without the token, and the listed id does not', async () => {
  const { laptop, phone } = await twoDevices();
  const revoke = (sid) => server.stranger().post('/auth/revoke', { sid });
  const socket = await phone.connect();
  expect((await revoke((await otherLogin(laptop)).id)).status).toBe(204);
  expect((await phone.get('/me')).status).toBe(200);

  expect((await revoke(decodeJwt(phone.token).sid)).status).toBe(204);
  expect(await socket.closed).toBe(CLOSE_REFUSED);
  expect((await phone.get('/me')).status).toBe(401);
  expect((await laptop.get('/me')).status).toBe(200);
});

test('deleting the account needs a sign-in within 10 minutes, and a refresh is not one', async () => {
  const { owner: phone, tag } = await server.ownerWithTag();
  await server.advance(10 * MINUTE);
  const laptop = await server.signIn(phone.email);
  const refreshed = ownerClient(server.url, (await phone.post('/auth/refresh')).body.token);
  expect(await refreshed.delete('/me')).toMatchObject({
    status: 403,
    body: { error: { code: 'sign_in_again' } },
  });
  expect((await server.finder(tag).scan()).status).toBe(200);

  await server.advance(10 * MINUTE - 1);
  expect((await laptop.delete('/me')).status).toBe(204);
  expect((await server.finder(tag).scan()).status).toBe(404);
});

test('a clock that is stepped back does not keep a sign-in fresh', async () => {
  const owner = await server.signIn();
  await server.advance(-HOUR);
  expect((await owner.delete('/me')).status).toBe(403);
});

test('a device that repeats a deletion learns whether the account is gone', async () => {
  const { laptop, phone } = await twoDevices();
  await phone.post('/auth/sign-out');
  expect((await phone.delete('/me')).body.error.message).toBe('Sign in to continue.');
  await laptop.delete('/me');
  expect(await laptop.delete('/me')).toMatchObject({
    status: 401,
    body: { error: { code: 'unauthorized', message: 'This account was deleted.' } },
  });
});
