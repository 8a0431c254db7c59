import { Platform } from 'react-native';
import { PillButton } from '@/components/buttons/PillButton';
import { Banner } from '@/components/feedback/Banner';
import { useScreenRouter } from '@/hooks/useScreenRouter';
import { t } from '@/locales';
import { failureOf } from '@/services/api/failure';
import { selectUser } from '@/store/account';
import { startSession, useVerifyMailMutation } from '@/store/auth';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { OpenInApp } from './OpenInApp';
import { Welcome } from './Welcome';

/** Spends the link only after a tap, because mail scanners open links. */
export function LinkSignIn({ token }: { token: string | null }) {
  const router = useScreenRouter();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const email = user?.email;
  const [verify, { error, isLoading, isSuccess }] = useVerifyMailMutation();
  const failure = error && failureOf(error);

  if (!token || failure?.code === 'link_expired') {
    const fault = token ? 'expired' : 'incomplete';
    return (
      <Welcome title={t(`auth.verify.${fault}`)} body={t(`auth.verify.${fault}Body`)}>
        <PillButton
          label={t(user ? 'common.notFound.home' : 'auth.verify.newLink')}
          onPress={() => router.dismissTo('/')}
        />
      </Welcome>
    );
  }

  const signIn = async (): Promise<void> => {
    const { data } = await verify({ token });
    if (!data) return;
    dispatch(startSession(data));
    // An owner who only confirmed who they are goes on with what asked for that.
    if (data.user.id === user?.id) router.back('/');
    else router.dismissTo('/');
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
        label={t(inBrowser ? 'auth.verify.browser' : 'auth.signIn')}
        busy={isLoading || isSuccess}
        onPress={() => void signIn()}
      />
      <OpenInApp path={`/verify?token=${encodeURIComponent(token)}`} />
    </Welcome>
  );
}
