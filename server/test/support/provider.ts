import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import Provider from 'oidc-provider';
import { afterAll } from 'vitest';
import { freePort } from './ports';

/** An OpenID provider publishes the keys. Tests hold its private key, to make tokens it never would. */
export async function useProvider() {
  const port = await freePort();
  const issuer = `http://127.0.0.1:${port}`;
  const { privateKey } = await generateKeyPair('RS256', { extractable: true });
  const jwks = { keys: [{ ...(await exportJWK(privateKey)), kid: 'first' }] };
  const provider = createServer(
    new Provider(issuer, { jwks, features: { devInteractions: { enabled: false } } }).callback(),
  );
  await once(provider.listen(port, '127.0.0.1'), 'listening');
  afterAll(() => void provider.close());

  return {
    issuer,
    settings: { OIDC_ISSUER: issuer, OIDC_CLIENT_ID: 'tags', OIDC_LABEL: 'Work' },
    async claimsFor(server, changes = {}) {
      const { nonce } = (await server.stranger().post('/auth/nonce')).body;
      const exp = Math.floor(server.services.now() / 1000) + 300;
      return { iss: issuer, aud: 'tags', sub: randomUUID(), nonce, exp, ...changes };
    },
    sign: (payload, key = privateKey) =>
      new SignJWT(payload).setProtectedHeader({ alg: 'RS256', kid: 'first' }).sign(key),
  };
}
