import { PillButton } from '@/components/buttons/PillButton';
import { Banner } from '@/components/feedback/Banner';
import { useTask } from '@/hooks/useTask';
import { t } from '@/locales';
import { failureOf } from '@/services/api/failure';
import { useGetServerInfoQuery } from '@/store/auth';
import { useAppDispatch } from '@/store/hooks';
import { signInWith } from '@/store/social-api';

/** Shows only on a server whose operator has set a provider. */
export function SocialSignIn() {
  const dispatch = useAppDispatch();
  const provider = useGetServerInfoQuery().data?.social;
  const names = { provider: provider?.label ?? '' };
  const task = useTask<'signIn'>((error) => {
    const { code, message } = failureOf(error);
    return code === 'offline' || code === 'rate_limited' ? message : t('social.failed', names);
  });
  if (!provider) return null;
  return (
    <>
      <PillButton
        tone="quiet"
        icon="account-key"
        label={t('social.button', names)}
        busy={task.running !== null}
        onPress={() => task.run('signIn', () => dispatch(signInWith(provider)))}
      />
      {task.error && <Banner tone="error" text={task.error} />}
    </>
  );
}
