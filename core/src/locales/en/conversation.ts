import { QUICK_REPLY_TEXT } from '../../quick-replies';
import type { QuickReply } from '../../quick-replies';

/**
 * The fixed parts of messages, which each side reads in its own language. A finder is never
 * told the item's type, so the wording must suit a dog as well as a bag.
 */
export const conversation = {
  quickReplies: QUICK_REPLY_TEXT as Record<QuickReply, string>,
  states: {
    withMe: 'With the finder',
    handedIn: 'Handed in',
    leftThere: 'Left where it was',
  },
  statements: {
    withMe: 'I have it with me',
    handedIn: 'I handed it in',
    leftThere: 'I left it where it was',
  },
  placeKinds: {
    airport: 'Airport lost and found',
    airline: 'Airline desk',
    station: 'Station',
    police: 'Police',
    hotel: 'Hotel',
    shop: 'Shop or café',
    school: 'School',
    vet: 'Vet or shelter',
    other: 'Somewhere else',
  },
  reference: 'Reference',
  keptUntil: 'Kept until',
};

export type ConversationTexts = typeof conversation;
