import type { ThreadState, UnsentMessage } from '@qr-tag/core/chat/thread';
import type { Message } from '@qr-tag/core/model';
import { MINUTE } from '@qr-tag/core/limits';
import { t } from '@/locales';
import type { Calendar } from '@/utils/calendar';

export type Line = Message | UnsentMessage;

const SAME_RUN = 2 * MINUTE;

export const isStored = (line: Line): line is Message => 'seq' in line;

/** A message keeps its key when it is stored. The finder chooses its own ids, so may repeat ours. */
export const keyOf = (line: Line): string =>
  `${isStored(line) ? line.sender : 'owner'}:${line.clientId}`;

/** Newest first, as an inverted list takes them. */
export const linesOf = ({ messages, unsent }: Pick<ThreadState, 'messages' | 'unsent'>): Line[] =>
  [...messages, ...unsent].reverse();

/** The day's name, above the first message of each day. */
export function dayAbove(
  message: Message,
  earlier: Line | undefined,
  { isSameDay, dayName }: Calendar,
): string | undefined {
  const continues = earlier && isStored(earlier) && isSameDay(earlier.sentAt, message.sentAt);
  return continues ? undefined : dayName(message.sentAt);
}

/** The time and receipt, which a run of messages from one side shows once, under its last. */
export function captionUnder(
  message: Message,
  later: Line | undefined,
  seenByFinder: number,
  byEmail: boolean,
  { clockTime }: Calendar,
): string | undefined {
  const mine = message.sender === 'owner';
  const runsOn =
    later &&
    isStored(later) &&
    later.sender === message.sender &&
    Date.parse(later.sentAt) - Date.parse(message.sentAt) < SAME_RUN &&
    !(mine && message.seq === seenByFinder);
  if (runsOn) return undefined;
  const time = clockTime(message.sentAt);
  if (!mine) return time;
  if (message.seq <= seenByFinder) return t('chats.seenAt', { time });
  return t(byEmail && !later ? 'chats.emailedAt' : 'chats.sentAt', { time });
}
