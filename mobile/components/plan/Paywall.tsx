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
import { useCalendar } from '@/hooks/useCalendar';
import { useGoBack } from '@/hooks/useGoBack';
import { useTask } from '@/hooks/useTask';
import { t } from '@/locales';
import type { Offer } from '@/services/billing/types';
import { selectUser } from '@/store/account';
import { useGetServerInfoQuery } from '@/store/auth';
import { useAppSelector } from '@/store/hooks';
import { periodEndOf, stepTo } from './plan-status';
import { PremiumCard } from './PremiumCard';

export function Paywall() {
  const billing = useBilling();
  const goBack = useGoBack();
  const toast = useToast();
  const user = useAppSelector(selectUser);
  const canBuy = useGetServerInfoQuery().data?.purchases !== false;
  const calendar = useCalendar();
  const [picked, setPicked] = useState<Product>();
  const buying = useTask<'purchase'>();
  const restoring = useTask<'restore'>();
  const chosen = picked ?? (user && user.planSource !== 'none' ? user.planSource : 'yearly');
  const step = stepTo(chosen, user);
  const changesOn = step === 'change' && chosen !== 'lifetime' && user && periodEndOf(user);
  // A purchase whose answer was lost has not failed, once the plan shows that it went through.
  const error = (step !== 'none' && buying.error) || restoring.error;

  const trialOf = ({ trialDays }: Offer): number | null =>
    user?.trialAvailable === false || step !== 'buy' ? null : trialDays;
  const startsTrial = billing.offers.some((offer) => offer.product === chosen && trialOf(offer));

  function finish({ plan }: Plan): void {
    if (plan === 'free') return toast({ text: t('plan.nothingToRestore'), icon: 'information' });
    toast({ text: t('plan.active') });
    goBack();
  }

  const footer = (
    <>
      {error && <Banner tone="error" text={error} />}
      <PillButton
        label={t(startsTrial ? 'plan.startTrial' : `plan.step.${step}`, {
          product: t(`plan.products.${chosen}.name`),
        })}
        disabled={!canBuy || step === 'none'}
        busy={buying.running !== null}
        onPress={() => buying.run('purchase', () => billing.purchase(chosen).then(finish))}
      />
      <PillButton
        tone="link"
        label={t('plan.restore')}
        busy={restoring.running !== null}
        onPress={() => restoring.run('restore', () => billing.restore().then(finish))}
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
                onPress={() => buying.running || setPicked(product)}
              />
            );
          })}
        </RowGroup>
      </Section>
      {changesOn && <Banner text={t('plan.changesOn', { date: calendar.fullDate(changesOn) })} />}
    </Screen>
  );
}
