import type { SignedIn } from '@qr-tag/core/wire';
import { useState } from 'react';
import { PillButton } from '@/components/buttons/PillButton';
import { Text } from '@/components/text/Text';
import { useCodeRequest } from '@/hooks/useCodeRequest';
import { t } from '@/locales';
import { readDestination } from '@/services/storage/destination';
import { startSession, useGetServerInfoQuery, useVerifyMailMutation } from '@/store/auth';
import { useAppDispatch } from '@/store/hooks';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { OpenInApp } from './OpenInApp';
import { SocialSignIn } from './SocialSignIn';
import { TerminalNotice } from './TerminalNotice';
import { Welcome } from './Welcome';

export function SignIn() {
  const dispatch = useAppDispatch();
  const { data: server } = useGetServerInfoQuery();
  const request = useCodeRequest('signIn');
  const [verify] = useVerifyMailMutation();
  const [destination] = useState(readDestination);
  const enter = (signedIn: SignedIn): void => dispatch(startSession(signedIn));

  if (request.awaited) {
    return (
      <Welcome
        title={t(`auth.sent.${server?.mail ?? 'smtp'}`)}
        body={t('auth.sent.body', { email: request.awaited.email })}
      >
        <CodeForm
          request={request}
          submitLabel={t('auth.signIn')}
          onCode={(typed) => verify(typed).unwrap().then(enter)}
        />
        <PillButton tone="link" label={t('auth.otherEmail')} onPress={request.startOver} />
      </Welcome>
    );
  }
  return (
    <Welcome title={t('common.appName')} body={t('auth.tagline')}>
      <OpenInApp path={destination} />
      <EmailForm label={t('auth.email')} sendLabel={t('auth.send')} request={request} />
      <SocialSignIn onSignedIn={enter} />
      <TerminalNotice />
      <Text variant="label" color="muted" centered>
        {t('auth.note')}
      </Text>
    </Welcome>
  );
}
