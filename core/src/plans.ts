import type { Plan } from './model';

const FREE_TAGS = 1;
export const TRIAL_DAYS = 7;

export function mayAddTag(plan: Plan['plan'], tagCount: number): boolean {
  return plan === 'premium' || tagCount < FREE_TAGS;
}
