import { check } from '@qr-tag/core/fields';
import { emailLinkSchema } from '@qr-tag/core/schemas';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import type { JWTPayload, JWTVerifyGetKey } from 'jose';
import { findOrCreateUser } from '../account/users';
import { refusal, unavailable } from '../errors';
import type { Services } from '../services';
import { createLogin } from './logins';
import type { Login } from './logins';
import { spendOneTimeToken } from './one-time-tokens';

const refused = (): Error => refusal('unauthorized', 'The sign-in could not be verified.');

/** Signs in with an ID token of the operator's OpenID provider. */
export function socialSignIn(services: Services): (idToken: string) => Promise<Login> {
  const provider = services.settings.social;
  if (!provider) {
    return () => Promise.reject(refusal('not_found', 'This server has no social sign-in.'));
  }
  const { issuer, clientId } = provider;
  let keySet: JWTVerifyGetKey | undefined;

  const providerKey: JWTVerifyGetKey = async (header, token) => {
    try {
      keySet ??= await discoverKeys(issuer);
      return await keySet(header, token);
    } catch (error) {
      if (error instanceof errors.JWKSNoMatchingKey) throw error;
      throw unavailable('The sign-in provider cannot be reached.', error);
    }
  };

  async function verify(idToken: string): Promise<JWTPayload> {
    const { payload } = await jwtVerify(idToken, providerKey, {
      issuer,
      audience: clientId,
      algorithms: ['RS256', 'PS256', 'ES256', 'EdDSA'],
      requiredClaims: ['sub', 'exp', 'nonce'],
      currentDate: new Date(services.now()),
    }).catch((error) => Promise.reject(error instanceof errors.JOSEError ? refused() : error));
    if ((payload.azp ?? clientId) !== clientId) throw refused();
    return payload;
  }

  return async (idToken) => {
    const claims = await verify(idToken);
    const subject = `oidc:${JSON.stringify([issuer, claims.sub])}`;
    const now = services.now();
    return services.db.write(async (tx) => {
      const nonce = await spendOneTimeToken(tx, String(claims.nonce), now);
      if (nonce?.email !== null) throw refused();
      const known = await tx
        .selectFrom('identities')
        .select('userId')
        .where('subject', '=', subject)
        .executeTakeFirst();
      const userId =
        known?.userId ??
        (await findOrCreateUser(tx, { authSubject: subject, email: verifiedEmail(claims) }, now));
      await tx
        .insertInto('identities')
        .values({ subject, userId })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      return createLogin(tx, userId, now);
    });
  };
}

/** Anyone can claim an unverified email, so it must not open that email's account. */
function verifiedEmail({ email, email_verified: verified }: JWTPayload): string | null {
  if (verified !== true && verified !== 'true') return null;
  const checked = check(emailLinkSchema, { email });
  // Cleaning folds look-alike characters together, and the provider vouched for the original.
  return 'value' in checked && /^[!-~]+$/.test(String(email)) ? checked.value.email : null;
}

async function discoverKeys(issuer: string): Promise<JWTVerifyGetKey> {
  const answer = await fetch(`${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`, {
    signal: AbortSignal.timeout(5000),
  });
  const discovery = (await answer.json()) as { issuer: string; jwks_uri: string };
  if (discovery.issuer !== issuer) throw new Error('The provider names another issuer.');
  return createRemoteJWKSet(new URL(discovery.jwks_uri));
}
