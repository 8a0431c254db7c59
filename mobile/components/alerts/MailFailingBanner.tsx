import { router } from 'expo-router';
import { Banner } from '@/components/feedback/Banner';
import { t } from '@/locales';
import { selectUser } from '@/store/account';
import { useAppSelector } from '@/store/hooks';

export function MailFailingBanner({ inSettings }: { inSettings?: boolean }) {
  const user = useAppSelector(selectUser);
  if (!user?.email || !user.mailFailing || !user.emailAlerts) return null;
  const toSettings = { label: t('alerts.openSettings'), onPress: () => router.push('/settings') };
  return (
    <Banner
      tone="warning"
      icon="email-alert-outline"
      text={t('alerts.email.failing', { email: user.email })}
      actions={inSettings ? undefined : [toSettings]}
    />
  );
}
