import type { Plan, Product } from '@qr-tag/core/model';

export interface Offer {
  product: Product;
  /** The length of the free trial, for a subscription. */
  trialDays: number | null;
}

/** The source of truth for the plan. A call that fails rejects, and leaves the plan as it was. */
export interface BillingService {
  offers: readonly Offer[];
  getPlan(): Promise<Plan>;
  purchase(product: Product): Promise<Plan>;
  restore(): Promise<Plan>;
  /** Unless it is `immediately`, Premium lasts until `planEndsAt`. */
  cancel(immediately: boolean): Promise<Plan>;
}
