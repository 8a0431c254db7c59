/** A mailed code proves that whoever types it, on the device that asked, reads that address's mail. */
import { randomInt, randomUUID } from 'node:crypto';
import { CODE_DIGITS } from '@qr-tag/core/account';
import type { CodeRequest, CodeRequested, TypedCode } from '@qr-tag/core/account';
import { phrase } from '@qr-tag/core/locales/phrase';
import { badFields, refusal } from '../errors';
import type { Refusal } from '../errors';
import { refund } from '../limits/counters';
import type { Delivery } from '../mail/mailer';
import { hashToken } from '../secrets';
import type { Services } from '../services';
import { emailCounter, issueOneTimeToken } from './one-time-tokens';

const TRIES = 5;

/** Eight digits alone could be found from their hash. The request's id is stored only hashed too. */
const hashCode = ({ requestId, code }: TypedCode): string => hashToken(`${requestId} ${code}`);

export const codeExpired = (): Refusal => refusal('link_expired', phrase('account.codeExpired'));

interface Asker {
  network: string;
  /** The account that wants the address as its own, or null for a sign-in. */
  userId: string | null;
}

export async function mailCode(
  services: Services,
  { email, requestId = randomUUID() }: CodeRequest,
  { network, userId }: Asker,
  send: (secrets: { code: string; token: string }) => Promise<Delivery | 'slow'>,
): Promise<CodeRequested> {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const token = await issueOneTimeToken(services, network, email, {
    userId,
    requestHash: hashToken(requestId),
    codeHash: hashCode({ requestId, code }),
    triesLeft: TRIES,
  });
  const delivery = await send({ code, token });
  if (delivery === 'sent') return { requestId };
  if (delivery === 'slow') return { requestId, delayed: true };
  if (delivery === 'refused') throw badFields({ email: phrase('account.addressRefused') });
  await takeBack(services, email, token);
  throw refusal('unavailable', phrase('account.mailFailed'));
}

/** Asking during an outage must not lock the owner out afterwards, nor give a guesser more tries. */
function takeBack(services: Services, email: string, token: string): Promise<void> {
  return services.db.write(async (tx) => {
    const unsent = await tx
      .deleteFrom('oneTimeTokens')
      .where('hash', '=', hashToken(token))
      .returning('triesLeft')
      .executeTakeFirst();
    if (unsent?.triesLeft === TRIES) await refund(tx, emailCounter(services, email));
  });
}

/** Takes one try, and gives the hash of the token that a right code stands for. */
export async function tryCode(
  services: Services,
  typed: TypedCode,
  userId: Asker['userId'],
): Promise<string> {
  // This is a write of its own, because a refusal would roll the count back.
  const mailed = await services.db.write((tx) =>
    tx
      .updateTable('oneTimeTokens')
      .set((eb) => ({ triesLeft: eb('triesLeft', '-', 1) }))
      .where((eb) => eb.and({ requestHash: hashToken(typed.requestId), userId }))
      .where('triesLeft', '>', 0)
      .where('expiresAt', '>', services.now())
      .returning(['hash', 'codeHash', 'triesLeft'])
      .execute(),
  );
  const right = mailed.find(({ codeHash }) => codeHash === hashCode(typed));
  if (right) return right.hash;
  const mayTryAgain = mailed.some(({ triesLeft }) => triesLeft > 0);
  throw mayTryAgain ? badFields({ code: phrase('account.wrongCode') }) : codeExpired();
}
