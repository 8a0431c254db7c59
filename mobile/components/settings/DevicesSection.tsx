import type { SignedInDevice } from '@qr-tag/core/account';
import { useState } from 'react';
import { LoginsPending } from '@/components/account/LoginsPending';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { Section } from '@/components/layout/Section';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { useToast } from '@/context/ToastProvider';
import { useNow } from '@/hooks/useNow';
import { useTask } from '@/hooks/useTask';
import { t } from '@/locales';
import { useEndLoginsMutation, useLogins } from '@/store/logins-api';
import { timeAgo } from '@/utils/time-ago';

const ICONS = { app: 'cellphone', browser: 'web', unknown: 'devices' } as const;

type Target = SignedInDevice | 'others';

function nameOf({ kind, system, browser }: SignedInDevice): string {
  if (!system) return t('settings.devices.unknown');
  return t(`settings.devices.${kind}`, { system, browser: browser ?? '' });
}

export function DevicesSection() {
  const { logins, ...pending } = useLogins();
  const now = useNow();
  const [target, setTarget] = useState<Target | null>(null);
  return (
    <Section title={t('settings.devices.title')} note={t('settings.devices.note')}>
      {logins ? (
        <RowGroup>
          {logins.map((device) => (
            <Row
              key={device.id}
              icon={ICONS[device.kind]}
              label={nameOf(device)}
              detail={
                device.current
                  ? t('settings.devices.current')
                  : t('settings.devices.lastUsed', { time: timeAgo(device.lastUsedAt, now) })
              }
              onPress={device.current ? undefined : () => setTarget(device)}
            />
          ))}
          {logins.length > 1 && (
            <Row
              icon="logout"
              label={t('settings.devices.signOutOthers')}
              onPress={() => setTarget('others')}
            />
          )}
        </RowGroup>
      ) : (
        <LoginsPending {...pending} />
      )}
      {target && <SignOutDialog target={target} onClose={() => setTarget(null)} />}
    </Section>
  );
}

function SignOutDialog({ target, onClose }: { target: Target; onClose: () => void }) {
  const [endLogins] = useEndLoginsMutation();
  const task = useTask<'signOut'>();
  const toast = useToast();
  const device = target === 'others' ? null : target;
  const texts = device ? 'settings.devices.single' : 'settings.devices.others';

  async function signOut(): Promise<void> {
    await endLogins({ id: device?.id }).unwrap();
    onClose();
    toast({ text: t(`${texts}.done`) });
  }

  return (
    <ConfirmDialog
      icon="logout"
      title={t(`${texts}.title`, { device: device ? nameOf(device) : '' })}
      body={t(`${texts}.body`)}
      confirmLabel={t('settings.signOut.label')}
      busy={task.running !== null}
      error={task.error}
      onConfirm={() => task.run('signOut', signOut)}
      onCancel={onClose}
    />
  );
}
