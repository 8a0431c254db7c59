import type { Thread } from '@qr-tag/core/chat/thread';
import type { Html } from '../html';
import type { Words } from '../languages';
import type { HeldChat, Scene, Transcript } from '../scene';
import { chatScreen } from '../templates/chat';
import { otherChatScreen } from '../templates/leaving';
import { tagScreen, titleOf } from '../templates/tag';
import type { Followed } from './follow';
import { unseenReplies } from './reading';

/** What only this tab knows. */
export interface Tab extends Pick<Scene, 'step' | 'typed' | 'complaints'> {
  linkCopied: boolean;
  /** A chat that was started here is known to be empty before it has loaded. */
  startedChat: boolean;
}

const NOTHING_YET: Transcript = { messages: [], seen: { owner: 0, finder: 0 } };

/** Apps add short fragments of their own to links, and a pasted link may end in punctuation. */
export const linkSecret = (): string => /^#([\w-]{8,})/.exec(location.hash)?.[1] ?? '';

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

function currentChat(held: HeldChat, thread: Thread): HeldChat {
  const { loaded, status } = thread.state();
  if (!loaded) return held;
  const unread = unseenReplies(thread).length;
  return { ...held, status: status === 'gone' ? 'closed' : status, unread };
}

/** `first` is what the server drew. It stays on screen until the thread has loaded. */
export function currentScreen(
  words: Words,
  first: Scene,
  { page, chat: held, thread }: Followed,
  tab: Tab,
): { title: string; screen: Html } {
  const base = { ...first, ...tab, page };
  if (!held || !thread) return { title: words.title, screen: tagScreen(words, base) };

  const { loaded, messages, seen, unsent, reconnecting } = thread.state();
  const chat = currentChat(held, thread);
  const drawn = (chat.id === first.chat?.id && first.transcript) || NOTHING_YET;
  const transcript = loaded ? { messages, seen } : drawn;
  const isDrawn = (clientId: string): boolean =>
    transcript.messages.some((message) => message.clientId === clientId);
  const live = {
    unsent: unsent.filter(({ clientId }) => !isDrawn(clientId)),
    isLoading: transcript === NOTHING_YET && !tab.startedChat,
    reconnecting,
    linkCopied: tab.linkCopied,
  };
  const scene = { ...base, chat, transcript, origin: location.origin, formId: '', timeOf, live };
  const title = titleOf(words, chat.unread);
  if (linkSecret() && linkSecret() !== chat.finderToken) {
    return { title, screen: otherChatScreen(words, scene) };
  }
  if (tab.step !== 'tag') return { title, screen: chatScreen(words, scene) };
  return { title, screen: tagScreen(words, scene, unsent.filter(({ failure }) => failure).length) };
}
