import type { Plan, Product } from '@qr-tag/core/model';
import { useState } from 'react';
import { PillButton } from '@/components/buttons/PillButton';
import { Banner } from '@/components/feedback/Banner';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { useToast } from '@/context/ToastProvider';
import { useBilling } from '@/hooks/useBilling';
import { useGoBack } from '@/hooks/useGoBack';
import { useTask } from '@/hooks/useTask';
import { t } from '@/locales';
import type { Offer } from '@/services/billing/types';
import { selectUser } from '@/store/account';
import { useGetServerInfoQuery } from '@/store/auth';
import { useAppSelector } from '@/store/hooks';
import { PremiumCard } from './PremiumCard';

export function Paywall() {
  const billing = useBilling();
  const goBack = useGoBack();
  const toast = useToast();
  const user = useAppSelector(selectUser);
  const canBuy = useGetServerInfoQuery().data?.purchases !== false;
  const [chosen, setChosen] = useState<Product>('yearly');
  const task = useTask<'purchase' | 'restore'>();

  const trialOf = ({ trialDays }: Offer): number | null =>
    user?.trialAvailable === false ? null : trialDays;
  const startsTrial = billing.offers.some((offer) => offer.product === chosen && trialOf(offer));

  function finish({ plan }: Plan): void {
    if (plan === 'free') return toast({ text: t('plan.nothingToRestore'), icon: 'information' });
    toast({ text: t('plan.active') });
    goBack();
  }

  const footer = (
    <>
      {task.error && <Banner tone="error" text={task.error} />}
      <PillButton
        label={t(startsTrial ? 'plan.startTrial' : 'plan.buy')}
        disabled={!canBuy}
        busy={task.running === 'purchase'}
        onPress={() => task.run('purchase', () => billing.purchase(chosen).then(finish))}
      />
      <PillButton
        tone="link"
        label={t('plan.restore')}
        busy={task.running === 'restore'}
        onPress={() => task.run('restore', () => billing.restore().then(finish))}
      />
    </>
  );
  return (
    <Screen title={t('plan.premium')} footer={footer}>
      <PremiumCard />
      {!canBuy && <Banner tone="warning" text={t('plan.unavailable')} />}
      <Section title={t('plan.choose')} note={canBuy ? t('plan.simulated') : undefined}>
        <RowGroup role="radiogroup" aria-label={t('plan.choose')}>
          {billing.offers.map((offer) => {
            const { product } = offer;
            const days = trialOf(offer);
            const terms = t(`plan.products.${product}.billing`);
            return (
              <Row
                key={product}
                label={t(`plan.products.${product}.name`)}
                detail={days ? `${t('plan.trial', { days })} · ${terms}` : terms}
                value={user?.planSource === product ? t('plan.current') : undefined}
                selected={product === chosen}
                onPress={() => setChosen(product)}
              />
            );
          })}
        </RowGroup>
      </Section>
    </Screen>
  );
}
