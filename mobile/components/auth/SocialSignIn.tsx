import type { SignedIn } from '@qr-tag/core/wire';
import { PillButton } from '@/components/buttons/PillButton';
import { Banner } from '@/components/feedback/Banner';
import { useTask } from '@/hooks/useTask';
import { t } from '@/locales';
import { failureOf } from '@/services/api/failure';
import { signInAtProvider } from '@/services/social/openid';
import { useGetServerInfoQuery } from '@/store/auth';

/** These are no fault of the provider's, and say for themselves what is wrong. */
const OWN_FAILURES = ['offline', 'rate_limited', 'forbidden'];

/** Shows only on a server whose operator has set a provider. */
export function SocialSignIn({ onSignedIn }: { onSignedIn: (signedIn: SignedIn) => void }) {
  const provider = useGetServerInfoQuery().data?.social;
  const names = { provider: provider?.label ?? '' };
  const task = useTask<'signIn'>((error) => {
    const { code, message } = failureOf(error);
    return OWN_FAILURES.includes(code) ? message : t('social.failed', names);
  });
  if (!provider) return null;

  const signIn = async (): Promise<void> => {
    const signedIn = await signInAtProvider(provider.clientId);
    if (signedIn) onSignedIn(signedIn);
  };
  return (
    <>
      <PillButton
        tone="quiet"
        icon="account-key"
        label={t('social.button', names)}
        busy={task.running !== null}
        onPress={() => task.run('signIn', signIn)}
      />
      {task.error && <Banner tone="error" text={task.error} />}
    </>
  );
}
