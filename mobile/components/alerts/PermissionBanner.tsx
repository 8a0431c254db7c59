import { useRouter } from 'expo-router';
import { Banner } from '@/components/feedback/Banner';
import { useDismissal } from '@/hooks/useDismissal';
import { usePushPermission } from '@/hooks/usePushPermission';
import { t } from '@/locales';
import { systemNotifications } from '@/services/push/system-notifications';

export function PermissionBanner() {
  const router = useRouter();
  const [permission, request] = usePushPermission();
  const [offerDismissed, dismissOffer] = useDismissal('notifications-offer');
  const [warningDismissed, dismissWarning] = useDismissal('notifications-off');

  if (permission === 'undetermined' && !offerDismissed) {
    return (
      <Banner
        icon="bell-outline"
        text={t('alerts.offer')}
        actions={[
          { label: t('alerts.turnOn'), onPress: request },
          { label: t('alerts.notNow'), onPress: dismissOffer },
        ]}
      />
    );
  }
  if (permission !== 'denied' || warningDismissed) return null;
  const openSettings = systemNotifications.openSettings ?? (() => router.push('/settings'));
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      text={t('alerts.denied')}
      actions={[
        { label: t('alerts.openSettings'), onPress: openSettings },
        { label: t('common.dismiss'), onPress: dismissWarning },
      ]}
    />
  );
}
