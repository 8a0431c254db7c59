import type { User } from '@qr-tag/core/model';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { Section } from '@/components/layout/Section';
import { planStatus } from '@/components/plan/plan-status';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { useBilling } from '@/hooks/useBilling';
import { useTask } from '@/hooks/useTask';
import { t } from '@/locales';

type Ending = 'later' | 'now';

export function PlanSection({ user }: { user: User }) {
  const router = useRouter();
  const [asking, setAsking] = useState<Ending | null>(null);
  const isFree = user.plan === 'free';
  const isSubscribed = !isFree && user.planSource !== 'lifetime';
  const ending = user.planEndsAt ? 'now' : 'later';
  return (
    <Section title={t('plan.title')}>
      <RowGroup>
        <Row icon={isFree ? 'tag' : 'crown'} {...planStatus(user)} />
        {(isFree || isSubscribed) && (
          <Row
            icon={isFree ? 'crown' : 'swap-horizontal'}
            label={t(isFree ? 'plan.see' : 'plan.change')}
            onPress={() => router.push('/paywall')}
          />
        )}
        {isSubscribed && (
          <Row
            icon="close-circle-outline"
            label={t(`plan.cancel.${ending}.label`)}
            onPress={() => setAsking(ending)}
          />
        )}
      </RowGroup>
      {asking && <CancelDialog ending={asking} onClose={() => setAsking(null)} />}
    </Section>
  );
}

function CancelDialog({ ending, onClose }: { ending: Ending; onClose: () => void }) {
  const billing = useBilling();
  const task = useTask<'cancel'>();
  return (
    <ConfirmDialog
      danger
      icon="crown-outline"
      title={t(`plan.cancel.${ending}.title`)}
      body={t(`plan.cancel.${ending}.body`)}
      confirmLabel={t(`plan.cancel.${ending}.label`)}
      cancelLabel={t('plan.cancel.keep')}
      busy={task.running !== null}
      error={task.error}
      onConfirm={() => task.run('cancel', () => billing.cancel(ending === 'now').then(onClose))}
      onCancel={onClose}
    />
  );
}
