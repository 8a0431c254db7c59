import type { User } from '@qr-tag/core/model';
import type { SignedIn } from '@qr-tag/core/wire';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { CodeForm } from '@/components/auth/CodeForm';
import { SocialSignIn } from '@/components/auth/SocialSignIn';
import { PillButton } from '@/components/buttons/PillButton';
import { Banner } from '@/components/feedback/Banner';
import { Section } from '@/components/layout/Section';
import { useCodeRequest } from '@/hooks/useCodeRequest';
import { t } from '@/locales';
import { giveUpToken } from '@/services/session/revocation';
import { startSession, useVerifyMailMutation } from '@/store/auth';
import { useAppDispatch } from '@/store/hooks';
import { useLogins } from '@/store/logins-api';
import { Explanation } from './Explanation';
import { LoginsPending } from './LoginsPending';

/** Shows its children after a sign-in of the last 10 minutes, and asks for one otherwise. */
export function FreshSignIn({ user, children }: { user: User; children: ReactNode }) {
  const { logins, ...pending } = useLogins();
  if (!logins) return <LoginsPending {...pending} />;
  const isFresh = logins.some(({ current, fresh }) => current && fresh);
  return isFresh ? children : <SignInAgain user={user} />;
}

function SignInAgain({ user: { id, email } }: { user: User }) {
  const dispatch = useAppDispatch();
  const request = useCodeRequest('signIn');
  const [verify] = useVerifyMailMutation();
  const [wasOtherAccount, setWasOtherAccount] = useState(false);

  // The provider lets the owner pick any account, and the wrong one must not be deleted next.
  function accept(signedIn: SignedIn): void {
    setWasOtherAccount(signedIn.user.id !== id);
    if (signedIn.user.id === id) dispatch(startSession(signedIn));
    else giveUpToken(signedIn.token);
  }

  if (request.awaited) {
    return (
      <Section title={t('settings.fresh.title')}>
        <Explanation text={t('auth.code.sentTo', { email: request.awaited.email })} />
        <CodeForm
          request={request}
          submitLabel={t('settings.fresh.confirm')}
          onCode={(typed) => verify(typed).unwrap().then(accept)}
        />
        <SocialSignIn onSignedIn={accept} />
      </Section>
    );
  }
  const { failure } = request;
  return (
    <Section title={t('settings.fresh.title')}>
      <Explanation text={t('settings.fresh.why')} />
      {failure && <Banner tone="error" text={failure.fields?.email ?? failure.message} />}
      {email && (
        <PillButton
          label={t('settings.fresh.send')}
          busy={request.sending}
          onPress={() => request.send(email)}
        />
      )}
      <SocialSignIn onSignedIn={accept} />
      {wasOtherAccount && <Banner tone="error" text={t('settings.fresh.otherAccount')} />}
    </Section>
  );
}
