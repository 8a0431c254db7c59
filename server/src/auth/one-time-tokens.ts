import { MINUTE } from '@qr-tag/core/limits';
import type { Transaction } from '../db/database';
import { rateLimited } from '../errors';
import { Allowance } from '../limits/counters';
import type { Counter } from '../limits/counters';
import { hashToken, newToken } from '../secrets';
import type { Services } from '../services';

const LIFE = 10 * MINUTE;
const PER_NETWORK = new Allowance({ max: 60, window: LIFE });
const PER_EMAIL = new Allowance({ max: 5, window: LIFE });

export function emailCounter({ keys }: Services, email: string): Counter {
  return { scope: 'sign-in', key: keys.digest(`email ${email}`) };
}

/** A sign-in link's token when given an email, and otherwise an OpenID nonce. */
export function issueOneTimeToken(
  services: Services,
  network: string,
  email: string | null,
): Promise<string> {
  const token = newToken();
  const now = services.now();
  const fromNetwork = { scope: 'sign-in', key: services.keys.digest(`sign-in ${network}`) };
  return services.db.write(async (tx) => {
    const until =
      (await PER_NETWORK.spend(tx, fromNetwork, now)) ??
      (email ? await PER_EMAIL.spend(tx, emailCounter(services, email), now) : null);
    if (until) throw rateLimited('Too many sign-in requests.', until - now);
    await tx
      .insertInto('oneTimeTokens')
      .values({ hash: hashToken(token), email, expiresAt: now + LIFE })
      .execute();
    return token;
  });
}

/** Undefined for a token that is unknown, used or expired. */
export async function spendOneTimeToken(
  tx: Transaction,
  token: string,
  now: number,
): Promise<{ email: string | null } | undefined> {
  const spent = await tx
    .deleteFrom('oneTimeTokens')
    .where('hash', '=', hashToken(token))
    .where('expiresAt', '>', now)
    .returning('email')
    .executeTakeFirst();
  return spent;
}
