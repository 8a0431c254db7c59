import { CODE_LIFE } from '@qr-tag/core/account';
import { phrase } from '@qr-tag/core/locales/phrase';
import type { Transaction } from '../db/database';
import type { Row } from '../db/tables';
import { rateLimited } from '../errors';
import { Allowance } from '../limits/counters';
import type { Counter } from '../limits/counters';
import { mailboxOf } from '../mail/mailbox';
import { hashToken, newToken } from '../secrets';
import type { Services } from '../services';

const PER_NETWORK = new Allowance({ max: 60, window: CODE_LIFE });
const PER_MAILBOX = new Allowance({ max: 5, window: CODE_LIFE });

export function emailCounter({ keys }: Services, email: string): Counter {
  return { scope: 'sign-in', key: keys.digest(`email ${mailboxOf(email)}`) };
}

/** The token of a mail when given an email, and otherwise an OpenID nonce. */
export function issueOneTimeToken(
  services: Services,
  network: string,
  email: string | null,
  code: Partial<Row<'oneTimeTokens'>> = {},
): Promise<string> {
  const token = newToken();
  const now = services.now();
  const fromNetwork = { scope: 'sign-in', key: services.keys.digest(`sign-in ${network}`) };
  return services.db.write(async (tx) => {
    const until =
      (await PER_NETWORK.spend(tx, fromNetwork, now)) ??
      (email ? await PER_MAILBOX.spend(tx, emailCounter(services, email), now) : null);
    if (until) throw rateLimited(phrase('errors.tooManySignIns'), until - now);
    await tx
      .insertInto('oneTimeTokens')
      .values({ ...code, hash: hashToken(token), email, expiresAt: now + CODE_LIFE })
      .execute();
    return token;
  });
}

/**
 * Spends every link and code that was mailed to the same address as this one, and gives that
 * address. It gives null for a token that is unknown, used or expired.
 */
export async function spendMailedToken(
  tx: Transaction,
  hash: string,
  now: number,
): Promise<string | null> {
  const itsAddress = tx
    .selectFrom('oneTimeTokens')
    .select('email')
    .where('hash', '=', hash)
    .where('expiresAt', '>', now);
  const spent = await tx
    .deleteFrom('oneTimeTokens')
    .where('email', '=', itsAddress)
    .returning(['hash', 'email'])
    .execute();
  return spent.find((token) => token.hash === hash)?.email ?? null;
}

/** False for a nonce that is unknown, used or expired. */
export async function spendNonce(tx: Transaction, nonce: string, now: number): Promise<boolean> {
  const { numDeletedRows } = await tx
    .deleteFrom('oneTimeTokens')
    .where('hash', '=', hashToken(nonce))
    .where('email', 'is', null)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0n;
}
