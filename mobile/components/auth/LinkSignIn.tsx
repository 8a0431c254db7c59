import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { PillButton } from '@/components/buttons/PillButton';
import { Banner } from '@/components/feedback/Banner';
import { t } from '@/locales';
import { failureOf } from '@/services/api/failure';
import { selectUser } from '@/store/account';
import { startSession, useVerifyLinkMutation } from '@/store/auth';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Welcome } from './Welcome';

/** Spends the link only after a tap, because mail scanners open links. */
export function LinkSignIn({ token }: { token: string | null }) {
  const dispatch = useAppDispatch();
  const email = useAppSelector(selectUser)?.email;
  const [verify, { error, isLoading, isSuccess }] = useVerifyLinkMutation();
  const failure = error && failureOf(error);

  if (!token || failure?.code === 'link_expired') {
    const fault = token ? 'expired' : 'incomplete';
    return (
      <Welcome title={t(`auth.verify.${fault}`)} body={t(`auth.verify.${fault}Body`)}>
        <PillButton
          label={t(email ? 'common.notFound.home' : 'auth.verify.newLink')}
          onPress={() => router.replace('/sign-in')}
        />
      </Welcome>
    );
  }

  const signIn = async (): Promise<void> => {
    const { data } = await verify({ token });
    if (!data) return;
    dispatch(startSession(data));
    router.dismissTo('/');
  };
  const inBrowser = Platform.OS === 'web';
  return (
    <Welcome
      title={t('auth.verify.title')}
      body={t(inBrowser ? 'auth.verify.choose' : 'auth.verify.confirm')}
    >
      {email && !isSuccess ? <Banner text={t('auth.verify.switching', { email })} /> : null}
      {failure && <Banner tone="error" text={failure.message} />}
      <PillButton
        label={t(inBrowser ? 'auth.verify.browser' : 'auth.verify.here')}
        busy={isLoading || isSuccess}
        onPress={() => void signIn()}
      />
      {inBrowser && (
        <PillButton
          tone="quiet"
          icon="cellphone"
          label={t('auth.verify.app')}
          onPress={() => void openURL(`qrluggagetag://verify?token=${encodeURIComponent(token)}`)}
        />
      )}
    </Welcome>
  );
}
