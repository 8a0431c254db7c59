import { generateKeyPair, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { useProvider } from './support/provider';
import { useTestServer } from './support/test-server';

const { settings, issuer, claimsFor, sign } = await useProvider();
const server = useTestServer(settings);

const claims = (changes = {}) => claimsFor(server, changes);
const present = async (idToken) =>
  server.stranger().post('/auth/social', { idToken: await idToken });
const signIn = async (changes) => present(sign(await claims(changes)));

test('the same subject comes back to the same account, and a token works once', async () => {
  expect((await server.stranger().get('/info')).body.social).toEqual({
    issuer,
    clientId: 'tags',
    label: 'Work',
  });
  const idToken = await sign(await claims({ sub: 'ana' }));
  const { user } = (await present(idToken)).body;
  expect((await present(idToken)).status).toBe(401);
  expect((await signIn({ sub: 'ana' })).body.user.id).toBe(user.id);
});

test.each([
  ['issuer', { iss: 'http://127.0.0.1:1' }],
  ['audience', { aud: 'another-app' }],
  ['authorised party', { aud: ['tags', 'another-app'], azp: 'another-app' }],
  ['nonce', { nonce: 'made-up' }],
  ['expiry', { exp: 1 }],
])('a token with a wrong %s is refused', async (_, changes) => {
  expect((await signIn(changes)).status).toBe(401);
});

test('a token with a wrong signature, or none, is refused', async () => {
  const other = await generateKeyPair('RS256');
  expect((await present(sign(await claims(), other.privateKey))).status).toBe(401);
  expect((await present(new UnsecuredJWT(await claims()).encode())).status).toBe(401);
});

test('only a verified email joins an existing account', async () => {
  const { email, user } = await server.signIn();
  const unverified = (await signIn({ email, email_verified: false })).body.user;
  expect(unverified.id).not.toBe(user.id);
  expect(unverified.email).toBeNull();
  expect((await signIn({ email: email.toUpperCase(), email_verified: true })).body.user.id).toBe(
    user.id,
  );
});

test('a nonce is no sign-in link', async () => {
  const { nonce } = await claims();
  expect((await server.stranger().post('/auth/verify', { token: nonce })).status).toBe(400);
});
