import type { User } from '@qr-tag/core/model';
import { Toggle } from '@/components/inputs/Toggle';
import { Section } from '@/components/layout/Section';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { useEditProfile } from '@/hooks/useEditProfile';
import { usePushPermission } from '@/hooks/usePushPermission';
import { t } from '@/locales';
import { systemNotifications } from '@/services/push/system-notifications';
import type { PushPermission } from '@/services/push/types';

function adviceFor(permission: PushPermission | null): string | undefined {
  if (permission === 'undetermined') return t('settings.advice.turnOn');
  if (permission === 'unavailable') return t('settings.advice.unavailable');
  if (systemNotifications.openSettings) return t('settings.advice.system');
  return permission === 'denied' ? t('settings.advice.browser') : undefined;
}

export function AlertsSection({ user }: { user: User }) {
  const [permission, request] = usePushPermission();
  const editProfile = useEditProfile();
  return (
    <Section title={t('settings.alerts')} note={t('settings.alertsNote')}>
      <RowGroup>
        <Row
          icon="bell"
          label={t('settings.notifications')}
          detail={adviceFor(permission)}
          value={permission ? t(`settings.permission.${permission}`) : undefined}
          onPress={
            permission === 'undetermined'
              ? request
              : (systemNotifications.openSettings ?? undefined)
          }
        />
        <Row
          icon="email"
          label={t('settings.emailAlerts')}
          detail={user.email ? undefined : t('settings.noEmail')}
          trailing={
            <Toggle
              label={t('settings.emailAlerts')}
              value={user.emailAlerts && user.email !== null}
              locked={user.email === null}
              onChange={(emailAlerts) => editProfile({ emailAlerts })}
            />
          }
        />
      </RowGroup>
    </Section>
  );
}
