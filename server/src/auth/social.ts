import { codeRequestSchema } from '@qr-tag/core/account';
import { check } from '@qr-tag/core/fields';
import type { JWTPayload } from 'jose';
import { findOrCreateUser } from '../account/signing-up';
import type { Services } from '../services';
import { createLogin } from './logins';
import type { Arrival, Login } from './logins';

/** Takes the claims of an ID token that has been verified, and whose nonce has been spent. */
export function signInWithClaims(
  services: Services,
  claims: JWTPayload,
  { device, language }: Arrival,
): Promise<Login> {
  const subject = `oidc:${JSON.stringify([claims.iss, claims.sub])}`;
  const now = services.now();
  return services.db.write(async (tx) => {
    const known = await tx
      .selectFrom('identities')
      .select('userId')
      .where('subject', '=', subject)
      .executeTakeFirst();
    const newcomer = { authSubject: subject, email: verifiedEmail(claims), language };
    const userId = known?.userId ?? (await findOrCreateUser(tx, services, newcomer));
    await tx
      .insertInto('identities')
      .values({ subject, userId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return createLogin(tx, userId, device, now);
  });
}

/** Anyone can claim an unverified email, so it must not open that email's account. */
function verifiedEmail({ email, email_verified: verified }: JWTPayload): string | null {
  if (verified !== true && verified !== 'true') return null;
  const checked = check(codeRequestSchema, { email });
  // Cleaning folds look-alike characters together, and the provider vouched for the original.
  return 'value' in checked && /^[!-~]+$/.test(String(email)) ? checked.value.email : null;
}
