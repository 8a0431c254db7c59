import type { User } from '@qr-tag/core/model';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { Section } from '@/components/layout/Section';
import { CancelDialog } from '@/components/plan/CancelDialog';
import type { Ending } from '@/components/plan/CancelDialog';
import { planStatus } from '@/components/plan/plan-status';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { useCalendar } from '@/hooks/useCalendar';
import { t } from '@/locales';

export function PlanSection({ user }: { user: User }) {
  const router = useRouter();
  const calendar = useCalendar();
  const [asking, setAsking] = useState<Ending | null>(null);
  const isFree = user.plan === 'free';
  const isSubscribed = !isFree && user.planSource !== 'lifetime';
  const ending = user.planEndsAt ? 'now' : 'later';
  // The question is settled when the plan changes, also elsewhere or by a request whose answer was lost.
  if (asking && (asking !== ending || !isSubscribed)) setAsking(null);
  return (
    <Section title={t('plan.title')}>
      <RowGroup>
        <Row icon={isFree ? 'tag' : 'crown'} {...planStatus(user, calendar)} />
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
      {asking && <CancelDialog plan={user} ending={asking} onClose={() => setAsking(null)} />}
    </Section>
  );
}
