import { hash, randomBytes } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { CLIENT_SECRET, logInAt, loginProvider } from './support/login-provider';
import { useTestServer } from './support/test-server';

const provider = await loginProvider({ secret: CLIENT_SECRET });
const server = useTestServer(provider.settings);
beforeAll(() => provider.start(server.services.settings.publicUrl));
afterAll(provider.stop);

const start = () => server.stranger().post('/auth/social/start');
const present = (grant) => server.stranger().post('/auth/social/code', grant);

/** Does what the phone app and its browser sheet do, up to the address that reopens the app. */
async function grantOnPhone() {
  const { nonce, authorizationEndpoint, phoneRedirectUri: redirectUri } = (await start()).body;
  const codeVerifier = randomBytes(32).toString('base64url');
  const query = new URLSearchParams({
    client_id: 'tags',
    response_type: 'code',
    scope: 'openid email',
    redirect_uri: redirectUri,
    state: 'of the app',
    nonce,
    code_challenge: hash('sha256', codeVerifier, 'base64url'),
    code_challenge_method: 'S256',
  });
  const { pathname, search } = await logInAt(
    `${authorizationEndpoint}?${query}`,
    'ana@example.com',
  );
  const toApp = new URL((await server.stranger().get(pathname + search)).headers.location);
  expect(toApp.href).toMatch(/^qrluggagetag:\/\/sign-in\?/);
  expect(toApp.searchParams.get('state')).toBe('of the app');
  return { code: toApp.searchParams.get('code'), codeVerifier, redirectUri, nonce };
}

test('a phone signs in through the server, once, and never sees the secret', async () => {
  const grant = await grantOnPhone();
  const answers = [await present(grant), await start(), await server.stranger().get('/info')];
  expect(answers[0].body.user.email).toBe('ana@example.com');
  expect(answers.map(({ text }) => text).join()).not.toContain(CLIENT_SECRET);
  expect((await present(grant)).status).toBe(401);
});

test('another app that catches the redirect lacks what the code needs', async () => {
  const { nonce } = (await start()).body;
  expect((await present({ ...(await grantOnPhone()), nonce })).status).toBe(401);
  const codeVerifier = 'a'.repeat(43);
  expect((await present({ ...(await grantOnPhone()), codeVerifier })).status).toBe(401);
});

test('without a nonce of this server’s, the provider is not asked', async () => {
  const grant = await grantOnPhone();
  expect((await present({ ...grant, nonce: 'made-up' })).status).toBe(401);
  expect((await present(grant)).status).toBe(200);
});

test('a wrong secret is the operator’s fault, and is logged as such', async () => {
  const { settings } = server.services;
  settings.socialSecret = 'mistyped';
  const { status } = await present(await grantOnPhone());
  settings.socialSecret = CLIENT_SECRET;
  expect(status).toBe(503);
  expect(server.printed.join()).toContain('invalid_client');
});

test('a provider that hangs ends in an error, at the start and at the exchange', async () => {
  const grant = await grantOnPhone();
  provider.hanging.add('/token').add('/.well-known/openid-configuration');
  const answers = await Promise.all([start(), present(grant)]);
  provider.hanging.clear();
  for (const { body } of answers) expect(body.error.message).toMatch(/provider cannot be reached/);
});
