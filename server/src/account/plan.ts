import { DAY } from '@qr-tag/core/limits';
import type { Plan } from '@qr-tag/core/model';
import { toIso } from '../db/tables';
import type { Row } from '../db/tables';

/** The plan has run out, but its lapse is not yet written. */
export function isOverdue({ planEndsAt }: Row<'users'>, now: number): boolean {
  return planEndsAt !== null && planEndsAt <= now;
}

const PERIOD = { monthly: 30 * DAY, yearly: 365 * DAY };

/** When a subscription's trial or current period ends. Other plans have no periods. */
export function periodEnd({ planSource, billedFrom }: Row<'users'>, now: number): number | null {
  if (planSource === 'none' || planSource === 'lifetime' || billedFrom === null) return null;
  const period = PERIOD[planSource];
  const periodsBegun = Math.max(0, Math.floor((now - billedFrom) / period) + 1);
  return billedFrom + periodsBegun * period;
}

export function toPlan(user: Row<'users'>, now: number): Plan {
  const planSource = isOverdue(user, now) ? 'none' : user.planSource;
  const subscribed = planSource === 'monthly' || planSource === 'yearly';
  const ifAhead = (time: number | null): string | null =>
    subscribed && time !== null && time > now ? toIso(time) : null;
  return {
    plan: planSource === 'none' ? 'free' : 'premium',
    planSource,
    trialEndsAt: ifAhead(user.trialEndsAt),
    renewsAt: user.planEndsAt === null ? ifAhead(periodEnd(user, now)) : null,
    planEndsAt: ifAhead(user.planEndsAt),
    trialAvailable: user.trialEndsAt === null,
  };
}
