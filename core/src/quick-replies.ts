import type { Message, Side } from './model';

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
  yes: 'Yes',
  no: 'No',
  keepItSafe: 'Please keep it safe',
  canYouSendIt: 'Can you send it?',
  whenToMeet: 'When can we meet?',
  today: 'Today',
  tomorrow: 'Tomorrow',
  someoneWillCollect: 'Someone will collect it for me',
  gotItBack: 'I got it back. Thank you so much!',
} as const;

export type QuickReply = keyof typeof QUICK_REPLY_TEXT;

const OFFERED: Record<Side, QuickReply[]> = {
  finder: ['canWait', 'howToReturn', 'whenToMeet', 'yes', 'no', 'today', 'tomorrow'],
  owner: [
    'thankYou',
    'keepItSafe',
    'canYouSendIt',
    'whereToCollect',
    'whenToMeet',
    'onMyWay',
    'someoneWillCollect',
    'pleaseLeaveIt',
    'yes',
    'no',
    'today',
    'tomorrow',
  ],
};

const YES_OR_NO: QuickReply[] = ['yes', 'no'];

const ANSWERS: Partial<Record<QuickReply, QuickReply[]>> = {
  canWait: ['onMyWay', 'someoneWillCollect'],
  howToReturn: ['whenToMeet', 'canYouSendIt', 'someoneWillCollect', 'pleaseLeaveIt'],
  whenToMeet: ['today', 'tomorrow'],
  pleaseLeaveIt: YES_OR_NO,
  keepItSafe: YES_OR_NO,
  canYouSendIt: YES_OR_NO,
  today: YES_OR_NO,
  tomorrow: YES_OR_NO,
};

/** The quick replies for one side, led by the answers to what it was asked since it last wrote. */
export function offeredReplies(side: Side, messages: Message[]): QuickReply[] {
  let answers: QuickReply[] = [];
  for (const { sender, quickReply, body } of messages) {
    const fitting = quickReply ? ANSWERS[quickReply] : /[?？؟]/.test(body) && YES_OR_NO;
    answers = sender === side ? [] : [...(fitting || []), ...answers];
  }
  return [...new Set([...answers, ...OFFERED[side]])].filter((reply) =>
    OFFERED[side].includes(reply),
  );
}
