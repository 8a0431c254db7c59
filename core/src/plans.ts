import type { Plan, Tag } from './model';

const FREE_TAGS = 1;
export const TRIAL_DAYS = 7;

export function mayAddTag(plan: Plan['plan'], tagCount: number): boolean {
  return plan === 'premium' || tagCount < FREE_TAGS;
}

export type NamedTag = Pick<Tag, 'id' | 'name'>;

/** What the end of Premium would do to an owner's tags as they are now. */
export interface LapseEffects {
  editable: NamedTag | null;
  locked: NamedTag[];
  /** The tags that would leave Private Mode. */
  private: NamedTag[];
}
