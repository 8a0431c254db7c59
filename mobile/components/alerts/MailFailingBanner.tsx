import { router } from 'expo-router';
import { Banner } from '@/components/feedback/Banner';
import { t } from '@/locales';
import { selectUser } from '@/store/account';
import { useAppSelector } from '@/store/hooks';

export function MailFailingBanner() {
  const user = useAppSelector(selectUser);
  if (!user?.email || !user.mailFailing || !user.emailAlerts) return null;
  return (
    <Banner
      tone="warning"
      icon="email-alert-outline"
      text={t('alerts.email.failing', { email: user.email })}
      actions={[{ label: t('alerts.openSettings'), onPress: () => router.push('/settings') }]}
    />
  );
}
