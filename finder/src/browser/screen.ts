import type { ThreadState } from '@qr-tag/core/chat/thread';
import type { Html } from '../html';
import type { Words } from '../languages/en';
import { chatScreen } from '../templates/chat';
import { inactiveScreen } from '../templates/notices';
import { tagScreen, titleOf } from '../templates/tag';
import type { HeldChat, Transcript, Visit } from '../visit';
import type { Followed } from './follow';

/** What only this tab knows. */
export interface Tab {
  inChat: boolean;
  text: string;
  problem: string | null;
  linkCopied: boolean;
}

const NOTHING_YET: Transcript = { messages: [], hasEarlier: false, seenByOwner: 0 };

const clock = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat => {
  const { lang } = document.documentElement;
  // The browser's own variant of the page's language knows whether the day has 12 or 24 hours.
  const locale = navigator.language.startsWith(lang) ? navigator.language : lang;
  return new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit', ...options });
};
const timeToday = clock({});
const timeAndDay = clock({ day: 'numeric', month: 'short' });

function timeOf(sentAt: string): string {
  const date = new Date(sentAt);
  return (date.toDateString() === new Date().toDateString() ? timeToday : timeAndDay).format(date);
}

function currentChat(held: HeldChat, thread: ThreadState | undefined): HeldChat {
  if (!thread?.loaded) return held;
  const { messages, seen, status } = thread;
  const unread = messages.filter(({ sender, seq }) => sender === 'owner' && seq > seen.finder);
  return { ...held, status: status === 'gone' ? 'closed' : status, unread: unread.length };
}

/** `first` is what the server drew. It stays on screen until the thread has loaded. */
export function currentScreen(
  words: Words,
  first: Visit,
  { page, chat: held, thread, cookiesRefused }: Followed,
  tab: Tab,
): { title: string; screen: Html } {
  if (!page) return { title: words.title, screen: inactiveScreen(words) };
  const state = thread?.state();
  const chat = held && currentChat(held, state);
  const title = titleOf(words, tab.inChat && !document.hidden ? 0 : (chat?.unread ?? 0));
  const visit = { code: first.code, page, chat, transcript: null, problem: tab.problem };
  if (!tab.inChat || !chat || !state) return { title, screen: tagScreen(words, visit) };

  const { loaded, messages, hasEarlier, seen, unsent, reconnecting } = state;
  const drawn = (chat.id === first.chat?.id && first.transcript) || NOTHING_YET;
  const transcript = loaded ? { messages, hasEarlier, seenByOwner: seen.owner } : drawn;
  const isDrawn = (clientId: string): boolean =>
    transcript.messages.some((message) => message.clientId === clientId);
  const screen = chatScreen(
    words,
    { ...visit, chat, transcript },
    {
      origin: location.origin,
      draft: { text: tab.text, formId: '' },
      timeOf,
      live: {
        unsent: unsent.filter(({ clientId }) => !isDrawn(clientId)),
        reconnecting,
        cookiesRefused,
        linkCopied: tab.linkCopied,
      },
    },
  );
  return { title, screen };
}
