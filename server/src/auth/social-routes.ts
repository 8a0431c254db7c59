import { APP_SCHEME, grantSchema, idTokenSchema } from '@qr-tag/core/account';
import type { SocialStart } from '@qr-tag/core/account';
import type { Language } from '@qr-tag/core/languages';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { JWTPayload } from 'jose';
import { refusal } from '../errors';
import { parse } from '../http/input';
import type { Services } from '../services';
import { deviceOf } from './device';
import { issueToken } from './logins';
import { issueOneTimeToken, spendNonce } from './one-time-tokens';
import { notVerified, OpenIdProvider } from './openid-provider';
import { signInWithClaims } from './social';

const PHONE_APP = `${APP_SCHEME}://sign-in`;
/** A client with a secret may redirect only to the web, so this passes the answer on to the app. */
const PHONE_RELAY = '/auth/social/phone';

export function socialRoutes(app: FastifyInstance, services: Services): void {
  const { settings, now } = services;
  const configured = settings.social && new OpenIdProvider(settings.social);

  function provider(): OpenIdProvider {
    if (!configured) throw refusal('not_found', 'This server has no social sign-in.');
    return configured;
  }

  const issueNonce = (request: FastifyRequest): Promise<string> =>
    issueOneTimeToken(services, services.callerOf(request.raw).network, null);

  async function spend(nonce: string): Promise<void> {
    if (!(await services.db.write((tx) => spendNonce(tx, nonce, now())))) throw notVerified();
  }

  async function signIn({ headers }: FastifyRequest, claims: JWTPayload, language?: Language) {
    const device = deviceOf(headers['user-agent']);
    return issueToken(services, await signInWithClaims(services, claims, { device, language }));
  }

  app.post('/auth/nonce', async (request) => ({ nonce: await issueNonce(request) }));

  app.post('/auth/social/start', async (request): Promise<SocialStart> => {
    // The nonce comes first, because its limit also spares the provider.
    const nonce = await issueNonce(request);
    const metadata = await provider().discover();
    return {
      nonce,
      authorizationEndpoint: metadata.authorization_endpoint,
      tokenEndpoint: settings.socialSecret ? null : metadata.token_endpoint,
      phoneRedirectUri: settings.socialSecret ? settings.publicUrl + PHONE_RELAY : PHONE_APP,
    };
  });

  app.get(PHONE_RELAY, ({ query }, reply) =>
    reply.redirect(`${PHONE_APP}?${new URLSearchParams(query as Record<string, string>)}`),
  );

  app.post('/auth/social', async (request) => {
    const { idToken, language } = parse(idTokenSchema, request.body);
    const claims = await provider().verify(idToken, now());
    await spend(String(claims.nonce));
    return signIn(request, claims, language);
  });

  app.post('/auth/social/code', async (request) => {
    const grant = parse(grantSchema, request.body);
    if (!settings.socialSecret) throw refusal('not_found', 'This server holds no client secret.');
    // Nonces are limited, so nobody can make this server flood the provider in its name.
    await spend(grant.nonce);
    const idToken = await provider().exchange(grant, settings.socialSecret);
    const claims = await provider().verify(idToken, now());
    // This keeps a caught redirect useless even at a provider that ignores PKCE.
    if (claims.nonce !== grant.nonce) throw notVerified();
    return signIn(request, claims, grant.language);
  });
}
