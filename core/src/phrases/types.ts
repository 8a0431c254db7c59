import type { QuickReply } from '../quick-replies';
import type { PlaceKind, WhereaboutsState } from '../whereabouts';

/**
 * The fixed parts of messages, which each side reads in its own language. A finder is never
 * told the item's type, so the wording must suit a dog as well as a bag.
 */
export interface Phrases {
  quickReplies: Record<QuickReply, string>;
  /** The heading of a whereabouts card. */
  states: Record<WhereaboutsState, string>;
  /** The same in the finder's own voice. */
  statements: Record<WhereaboutsState, string>;
  placeKinds: Record<PlaceKind, string>;
  reference: string;
  keptUntil: string;
}

/** What an owner shows to the people who hold the item. */
export interface DeskPhrases {
  request: string;
  code: string;
  place: string;
}
