import { setTimeout as sleep } from 'node:timers/promises';
import type { CodeRequest, CodeRequested } from '@qr-tag/core/account';
import { phrase } from '@qr-tag/core/locales/phrase';
import { findOrCreateUser, findUserByEmail, isAllowed } from '../account/signing-up';
import { refusal } from '../errors';
import type { Delivery, Mail } from '../mail/mailer';
import { recordOwnersMail } from '../mail/notices';
import type { Services } from '../services';
import { signInLetter } from './letters';
import { createLogin } from './logins';
import type { Arrival, Login } from './logins';
import { mailCode } from './mailed-codes';
import { spendMailedToken } from './one-time-tokens';

type MailSignIn = (request: CodeRequest, network: string) => Promise<CodeRequested>;

/** Known, unknown and disallowed addresses all get the same answer. The last get no mail. */
export function signInMailer(services: Services): MailSignIn {
  const { db, mailer, settings } = services;
  let latest: { delivery: Delivery | 'slow'; took: number } = { delivery: 'sent', took: 0 };

  async function send(mail: Mail): Promise<Delivery | 'slow'> {
    const start = performance.now();
    const delivery = await mailer.sendNow(mail);
    if (delivery !== 'refused') latest = { delivery, took: performance.now() - start };
    return delivery;
  }

  /** A quicker answer, or a good one during an outage, would show who is on the list. */
  const pretendToSend = (): Promise<Delivery | 'slow'> => sleep(latest.took, latest.delivery);

  return (request, network) =>
    mailCode(services, request, { network, userId: null }, async (secrets) => {
      const owner = await findUserByEmail(db, request.email);
      if (!owner && !isAllowed(settings, request.email)) return pretendToSend();
      const language = request.language ?? owner?.language ?? 'en';
      return send({ to: request.email, ...signInLetter(language, settings.publicUrl, secrets) });
    });
}

/** Takes the hash of a link's token, or the one that a typed code stands for. */
export function signInByMail(services: Services, hash: string, arrival: Arrival): Promise<Login> {
  const now = services.now();
  return services.db.write(async (tx) => {
    const email = await spendMailedToken(tx, hash, now);
    if (!email) throw refusal('link_expired', phrase('errors.code.link_expired'));
    const newcomer = { authSubject: `email:${email}`, email, language: arrival.language };
    const ownerId = await findOrCreateUser(tx, services, newcomer);
    await recordOwnersMail(tx, { ownerId, to: email }, 'sent');
    return createLogin(tx, ownerId, arrival.device, now);
  });
}
