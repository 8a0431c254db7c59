import type { Plan, Product } from '@qr-tag/core/model';
import { t } from '@/locales';
import type { Calendar } from '@/utils/calendar';

export const periodEndOf = (plan: Plan): string | null => plan.renewsAt ?? plan.planEndsAt;

export function planStatus(plan: Plan, { fullDate }: Calendar): { label: string; detail: string } {
  const { planSource, planEndsAt, trialEndsAt, renewsAt } = plan;
  if (planSource === 'none') return { label: t('plan.free'), detail: t('plan.freeDetail') };
  const label = t('plan.premiumBy', { product: t(`plan.products.${planSource}.name`) });
  if (planEndsAt) return { label, detail: t('plan.endsOn', { date: fullDate(planEndsAt) }) };
  if (trialEndsAt) return { label, detail: t('plan.trialUntil', { date: fullDate(trialEndsAt) }) };
  if (renewsAt) return { label, detail: t('plan.renewsOn', { date: fullDate(renewsAt) }) };
  return { label, detail: t(`plan.products.${planSource}.billing`) };
}

/** What taking `product` would mean for the owner of this plan. */
export function stepTo(product: Product, plan: Plan | null): 'buy' | 'change' | 'resume' | 'none' {
  if (!plan || plan.planSource === 'none') return 'buy';
  if (plan.planSource === 'lifetime') return 'none';
  if (plan.planSource !== product) return 'change';
  return plan.planEndsAt ? 'resume' : 'none';
}
