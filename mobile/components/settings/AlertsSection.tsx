import type { User } from '@qr-tag/core/model';
import { useState } from 'react';
import { EmailsOffDialog } from '@/components/alerts/EmailsOffDialog';
import { MailFailingBanner } from '@/components/alerts/MailFailingBanner';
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
  if (permission === 'undetermined') return t('alerts.advice.turnOn');
  if (permission === 'unavailable') return t('alerts.advice.unavailable');
  if (systemNotifications.openSettings) return t('alerts.advice.system');
  return permission === 'denied' ? t('alerts.advice.browser') : undefined;
}

export function AlertsSection({ user }: { user: User }) {
  const [permission, request] = usePushPermission();
  const editProfile = useEditProfile();
  const [isTurningOff, setIsTurningOff] = useState(false);
  const isEmailed = user.emailAlerts && user.email !== null;
  return (
    <Section
      title={t('alerts.title')}
      note={t(isEmailed ? 'alerts.noteWithEmail' : 'alerts.noteWithoutEmail')}
    >
      <MailFailingBanner inSettings />
      <RowGroup>
        <Row
          icon="bell"
          label={t('alerts.notifications')}
          detail={adviceFor(permission)}
          value={permission ? t(`alerts.permission.${permission}`) : undefined}
          onPress={
            permission === 'undetermined'
              ? request
              : (systemNotifications.openSettings ?? undefined)
          }
        />
        <Row
          icon="email"
          label={t('alerts.email.label')}
          detail={user.email ? undefined : t('alerts.email.noAddress')}
          trailing={
            <Toggle
              label={t('alerts.email.label')}
              value={isEmailed}
              locked={user.email === null}
              onChange={(on) => (on ? editProfile({ emailAlerts: true }) : setIsTurningOff(true))}
            />
          }
        />
      </RowGroup>
      {isTurningOff && <EmailsOffDialog onClose={() => setIsTurningOff(false)} />}
    </Section>
  );
}
