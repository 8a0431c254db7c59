import type { CodeRequest, CodeRequested, TypedCode } from '@qr-tag/core/account';
import { phrase } from '@qr-tag/core/locales/phrase';
import type { User } from '@qr-tag/core/model';
import { writeAsOwner } from '../account/owner-write';
import { findUserByEmail, isAllowed } from '../account/signing-up';
import { findUser, toUser, updateUser } from '../account/users';
import { badFields, refusal } from '../errors';
import { queueNotice } from '../mail/notices';
import type { Services } from '../services';
import { newAddressLetter, oldAddressLetter } from './letters';
import { demandFreshSignIn } from './logins';
import type { Login } from './logins';
import { codeExpired, mailCode, tryCode } from './mailed-codes';
import { spendMailedToken } from './one-time-tokens';

/** Whether the address has an account is told only to someone who then types its code. */
export async function askToChangeEmail(
  services: Services,
  login: Login,
  request: CodeRequest,
  network: string,
): Promise<CodeRequested> {
  demandFreshSignIn(services, login);
  const owner = await findUser(services.db, login.ownerId);
  const { email, language = owner.language } = request;
  if (email === owner.email) throw badFields({ email: phrase('account.sameAddress') });
  if (!isAllowed(services.settings, email))
    throw badFields({ email: phrase('account.notAllowed') });
  return mailCode(services, request, { network, userId: owner.id }, ({ code }) =>
    services.mailer.sendNow({ to: email, ...newAddressLetter(language, code) }),
  );
}

export async function changeEmail(
  services: Services,
  login: Login,
  typed: TypedCode,
): Promise<User> {
  demandFreshSignIn(services, login);
  const hash = await tryCode(services, typed, login.ownerId);
  return writeAsOwner(services, login.ownerId, async (tx, owner, now) => {
    const email = await spendMailedToken(tx, hash, now);
    if (!email) throw codeExpired();
    if (await findUserByEmail(tx, email)) throw refusal('conflict', phrase('account.addressTaken'));
    if (owner.email) {
      const letter = oldAddressLetter(owner.language, services.settings.publicUrl, email);
      await queueNotice(tx, { ownerId: owner.id, to: owner.email, letter }, now);
    }
    // A subject that still named the old address would let that address sign in here.
    const authSubject = owner.authSubject.startsWith('email:')
      ? `email:${email}`
      : owner.authSubject;
    return toUser(await updateUser(tx, owner.id, { email, authSubject, mailFailing: 0 }), now);
  });
}
