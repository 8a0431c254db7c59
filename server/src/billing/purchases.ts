/** Simulated purchases: nothing is charged, and a subscription renews until it is cancelled. */
import { DAY } from '@qr-tag/core/limits';
import { phrase } from '@qr-tag/core/locales/phrase';
import type { Plan, Product } from '@qr-tag/core/model';
import { TRIAL_DAYS } from '@qr-tag/core/plans';
import { writeAsOwner } from '../account/owner-write';
import { updateUser } from '../account/users';
import { refusal } from '../errors';
import type { Services } from '../services';
import { lapse } from '../account/lapse';
import { periodEnd, toPlan } from '../account/plan';

export function purchase(services: Services, ownerId: string, product: Product): Promise<Plan> {
  if (!services.settings.simulatedPurchases) {
    throw refusal('forbidden', phrase('errors.noPurchases'));
  }
  return writeAsOwner(services, ownerId, async (tx, owner, now) => {
    if (owner.planSource === 'lifetime' && product !== 'lifetime') {
      throw refusal('conflict', phrase('errors.alreadyLifetime'));
    }
    const trialEndsAt =
      owner.trialEndsAt ?? (product === 'lifetime' ? null : now + TRIAL_DAYS * DAY);
    // The new plan's periods count from the end of the one already begun.
    const billedFrom = periodEnd(owner, now) ?? Math.max(now, trialEndsAt ?? now);
    const change = { planSource: product, trialEndsAt, billedFrom, planEndsAt: null };
    return toPlan(await updateUser(tx, ownerId, change), now);
  });
}

export function cancel(services: Services, ownerId: string, immediately: boolean): Promise<Plan> {
  return writeAsOwner(services, ownerId, async (tx, owner, now) => {
    if (owner.planSource === 'none') return toPlan(owner, now);
    if (immediately) return toPlan(await lapse(tx, owner, now), now);
    if (owner.planSource === 'lifetime') {
      throw refusal('conflict', phrase('errors.nothingToCancel'));
    }
    const planEndsAt = periodEnd(owner, now);
    return toPlan(await updateUser(tx, ownerId, { planEndsAt }), now);
  });
}

/** Plans run out whether or not their owner opens the app. */
export async function lapseOverduePlans(services: Services): Promise<void> {
  const overdue = await services.db
    .selectFrom('users')
    .select('id')
    .where('planEndsAt', '<=', services.now())
    .limit(200)
    .execute();
  // Every write as the owner begins by settling the plan.
  await Promise.all(overdue.map(({ id }) => writeAsOwner(services, id, async () => undefined)));
}
