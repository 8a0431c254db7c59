import type { Plan } from '@qr-tag/core/model';
import { t } from '@/locales';
import { fullDate } from '@/utils/dates';

function isInTrial({ trialEndsAt }: Plan): boolean {
  return trialEndsAt !== null && Date.parse(trialEndsAt) > Date.now();
}

export function planStatus(plan: Plan): { label: string; detail: string } {
  const { planSource, planEndsAt, trialEndsAt } = plan;
  if (plan.plan === 'free' || planSource === 'none') {
    return { label: t('plan.free'), detail: t('plan.freeDetail') };
  }
  const label = t('plan.premiumBy', { product: t(`plan.products.${planSource}.name`) });
  if (planEndsAt) return { label, detail: t('plan.endsOn', { date: fullDate(planEndsAt) }) };
  if (trialEndsAt && isInTrial(plan)) {
    return { label, detail: t('plan.trialUntil', { date: fullDate(trialEndsAt) }) };
  }
  return { label, detail: t(`plan.products.${planSource}.billing`) };
}
