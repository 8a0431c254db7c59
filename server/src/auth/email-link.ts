import { findOrCreateUser } from '../account/users';
import { refusal } from '../errors';
import { refund } from '../limits/counters';
import type { Services } from '../services';
import { createLogin } from './logins';
import type { Login } from './logins';
import { emailCounter, issueOneTimeToken, spendOneTimeToken } from './one-time-tokens';

/** Never looks for an account, so known and unknown emails cannot be told apart. */
export async function mailSignInLink(
  services: Services,
  email: string,
  network: string,
): Promise<void> {
  const token = await issueOneTimeToken(services, network, email);
  const text = [
    'Open this link to sign in to QR Luggage Tag:',
    `${services.settings.publicUrl}/app/verify#token=${token}`,
    'It works once, for 10 minutes. If you did not ask for it, ignore this mail.',
  ].join('\n\n');
  try {
    await services.mailer.send({ to: email, subject: 'Sign in to QR Luggage Tag', text });
  } catch (error) {
    // Trying during an outage must not lock the owner out once it is over.
    await services.db.write((tx) => refund(tx, emailCounter(services, email)));
    throw error;
  }
}

export function signInWithLink(services: Services, token: string): Promise<Login> {
  const now = services.now();
  return services.db.write(async (tx) => {
    const email = (await spendOneTimeToken(tx, token.trim(), now))?.email;
    if (!email) {
      throw refusal(
        'link_expired',
        'This link was already used or has expired. Ask for a new one.',
      );
    }
    const ownerId = await findOrCreateUser(tx, { authSubject: `email:${email}`, email }, now);
    return createLogin(tx, ownerId, now);
  });
}
