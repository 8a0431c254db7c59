import type { Side } from './model';

/** Stored messages name these keys, so a key is never removed or given another meaning. */
export const QUICK_REPLY_TEXT = {
  foundIt: 'I found your item',
  leftAtLostAndFound: 'I left it at lost and found',
  canWait: 'I can wait here',
  howToReturn: 'How can I return it?',
  thankYou: 'Thank you so much!',
  whereToCollect: 'Where can I collect it?',
  onMyWay: 'I am on my way',
  pleaseLeaveIt: 'Please leave it at lost and found',
} as const;

export type QuickReply = keyof typeof QUICK_REPLY_TEXT;

export const QUICK_REPLIES: Record<Side, readonly QuickReply[]> = {
  finder: ['foundIt', 'leftAtLostAndFound', 'canWait', 'howToReturn'],
  owner: ['thankYou', 'whereToCollect', 'onMyWay', 'pleaseLeaveIt'],
};
