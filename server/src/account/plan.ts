import type { Plan } from '@qr-tag/core/model';
import { toIso } from '../db/tables';
import type { Row } from '../db/tables';

/** The plan has run out, but its lapse is not yet written. */
export function isOverdue({ planEndsAt }: Row<'users'>, now: number): boolean {
  return planEndsAt !== null && planEndsAt <= now;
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
    planEndsAt: ifAhead(user.planEndsAt),
    trialAvailable: user.trialEndsAt === null,
  };
}
