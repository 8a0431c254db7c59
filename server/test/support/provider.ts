import { hash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { afterAll } from 'vitest';
import { freePort } from './ports';
import { Provider } from './quiet-provider';

const codeVerifier = 'v'.repeat(43);
const challenge = {
  codeChallenge: hash('sha256', codeVerifier, 'base64url'),
  codeChallengeMethod: 'S256',
};

/** An OpenID provider publishes the keys. Tests hold its private key, to make tokens it never would. */
export async function useProvider() {
  const port = await freePort();
  const issuer = `http://127.0.0.1:${port}`;
  const { privateKey } = await generateKeyPair('RS256', { extractable: true });
  const jwks = { keys: [{ ...(await exportJWK(privateKey)), kid: 'first' }] };
  const redirectUri = 'https://tags.example.com/app/sign-in';
  const provider = new Provider(issuer, {
    jwks,
    clients: [{ client_id: 'tags', client_secret: 'secret', redirect_uris: [redirectUri] }],
    features: { devInteractions: { enabled: false } },
    findAccount: (_context, sub) => ({ accountId: sub, claims: () => ({ sub }) }),
    ttl: { Grant: 3600, AuthorizationCode: 600, AccessToken: 3600, IdToken: 3600 },
  });
  const listener = provider.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  afterAll(() => void listener.close());
  const nonceOf = async (server) => (await server.stranger().post('/auth/nonce')).body.nonce;

  return {
    issuer,
    settings: { OIDC_ISSUER: issuer, OIDC_CLIENT_ID: 'tags', OIDC_LABEL: 'Work' },
    async claimsFor(server, changes = {}) {
      const nonce = await nonceOf(server);
      const exp = Math.floor(server.services.now() / 1000) + 300;
      return { iss: issuer, aud: 'tags', sub: randomUUID(), nonce, exp, ...changes };
    },
    /** What the app holds after a visit to the provider's pages, for a server with the secret. */
    async grantFor(server) {
      const nonce = await nonceOf(server);
      const visitor = { accountId: randomUUID(), clientId: 'tags' };
      const grant = new provider.Grant(visitor);
      grant.addOIDCScope('openid');
      const granted = { ...visitor, grantId: await grant.save(), scope: 'openid' };
      const code = await new provider.AuthorizationCode({
        ...granted,
        redirectUri,
        nonce,
        ...challenge,
      }).save();
      return { nonce, code, codeVerifier, redirectUri };
    },
    sign: (payload, key = privateKey) =>
      new SignJWT(payload).setProtectedHeader({ alg: 'RS256', kid: 'first' }).sign(key),
  };
}
