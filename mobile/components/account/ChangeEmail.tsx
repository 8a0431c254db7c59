import type { User } from '@qr-tag/core/model';
import { useEffect } from 'react';
import { CodeForm } from '@/components/auth/CodeForm';
import { EmailForm } from '@/components/auth/EmailForm';
import { PillButton } from '@/components/buttons/PillButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { useCodeRequest } from '@/hooks/useCodeRequest';
import { useGoBack } from '@/hooks/useGoBack';
import { t } from '@/locales';
import { forgetAwaitedCode } from '@/services/session/awaited-code';
import { useConfirmEmailMutation } from '@/store/profile-api';
import { Explanation } from './Explanation';
import { FreshSignIn } from './FreshSignIn';
import { SignedInAs } from './SignedInAs';

export function ChangeEmail({ user }: { user: User }) {
  const request = useCodeRequest('newEmail');
  const [confirm] = useConfirmEmailMutation();
  const goBack = useGoBack('/settings');
  const email = request.awaited?.email;

  // The account decides this, not the request, whose answer can be lost.
  const isDone = email === user.email;
  useEffect(() => {
    if (isDone) forgetAwaitedCode('newEmail');
  }, [isDone]);

  if (isDone) {
    return (
      <Screen back={false}>
        <EmptyState
          icon="check"
          title={t('settings.email.done')}
          body={t('settings.email.doneBody', { email })}
          action={{ label: t('common.done'), onPress: goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t(user.email ? 'settings.email.change' : 'settings.email.add')} back="/settings">
      <SignedInAs user={user} />
      <Explanation text={t('settings.email.purpose')} />
      <FreshSignIn user={user}>
        {email ? (
          <>
            <Explanation text={t('auth.code.sentTo', { email })} />
            <CodeForm
              request={request}
              submitLabel={t('settings.email.confirm')}
              onCode={(typed) => confirm(typed).unwrap()}
            />
            <PillButton tone="link" label={t('auth.otherEmail')} onPress={request.startOver} />
          </>
        ) : (
          <EmailForm
            label={t('settings.email.new')}
            sendLabel={t('settings.email.send')}
            request={request}
          />
        )}
      </FreshSignIn>
    </Screen>
  );
}
