/** Gathers what each of the finder's screens shows. */
import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@qr-tag/core/limits';
import type { MessageList, Problem } from '@qr-tag/core/wire';
import type { Content } from '@qr-tag/finder/document';
import type { Language } from '@qr-tag/finder/languages';
import type { Words } from '@qr-tag/finder/languages/en';
import { failureText } from '@qr-tag/finder/problems';
import { chatScreen } from '@qr-tag/finder/templates/chat';
import { inactiveScreen, setbackScreen } from '@qr-tag/finder/templates/notices';
import type { Setback } from '@qr-tag/finder/templates/notices';
import { tagScreen, titleOf } from '@qr-tag/finder/templates/tag';
import type { HeldChat } from '@qr-tag/finder/visit';
import type { PublicTag } from '../tags/pages';

export function tagContent(
  words: Words,
  { shortCode, page }: PublicTag,
  chat: HeldChat | null,
  problem: string | null = null,
): Content {
  const visit = { code: shortCode, page, chat, transcript: null, problem };
  return { title: titleOf(words, chat?.unread ?? 0), screen: tagScreen(words, visit), visit };
}

export interface ChatDetails {
  tag: PublicTag;
  chat: HeldChat;
  list: MessageList;
  draft: string;
  problem: string | null;
  language: Language;
  publicUrl: string;
  now: number;
}

/** The server does not know the finder's time zone, so it says how long ago. */
function ageReader(language: Language, now: number): (sentAt: string) => string {
  const relative = new Intl.RelativeTimeFormat(language, { style: 'short', numeric: 'auto' });
  return (sentAt) => {
    const age = now - Date.parse(sentAt);
    if (age < MINUTE) return relative.format(0, 'second');
    if (age < HOUR) return relative.format(-Math.floor(age / MINUTE), 'minute');
    if (age < 2 * DAY) return relative.format(-Math.floor(age / HOUR), 'hour');
    return relative.format(-Math.floor(age / DAY), 'day');
  };
}

export function chatContent(words: Words, details: ChatDetails): Content {
  const { tag, chat, problem } = details;
  const { messages, seen } = details.list;
  const transcript = { messages, hasEarlier: (messages[0]?.seq ?? 1) > 1, seenByOwner: seen.owner };
  const visit = { code: tag.shortCode, page: tag.page, chat, transcript, problem };
  const screen = chatScreen(words, visit, {
    origin: details.publicUrl,
    draft: { text: details.draft, formId: randomUUID() },
    timeOf: ageReader(details.language, details.now),
    live: null,
  });
  return { title: words.title, screen, visit };
}

/** For a refusal that leaves no tag to show. */
export function refusedContent(
  words: Words,
  problem: Problem,
  way: Pick<Setback, 'retryPath' | 'unsent'>,
): Content {
  const { code } = problem;
  const text =
    code === 'forbidden' ? words.needsCookies : failureText(words, problem, 'tooManyCodes');
  const screen =
    code === 'not_found'
      ? inactiveScreen(words)
      : setbackScreen(words, { ...way, text, isLimit: code === 'rate_limited' });
  return { title: words.title, screen, visit: null };
}
