import { router } from 'expo-router';
import { Banner } from '@/components/feedback/Banner';
import { t } from '@/locales';
import { selectLacksEmail } from '@/store/account';
import { useAppSelector } from '@/store/hooks';

/** Some sign-in providers vouch for no address, and only mail reaches a sleeping phone. */
export function AddEmailBanner() {
  if (!useAppSelector(selectLacksEmail)) return null;
  return (
    <Banner
      tone="warning"
      icon="email-outline"
      text={t('settings.email.missing')}
      actions={[{ label: t('settings.email.add'), onPress: () => router.push('/change-email') }]}
    />
  );
}
