/** Where the finder is in the messages, and which replies have been in front of them. */
import type { Thread } from '@qr-tag/core/chat/thread';
import type { Message } from '@qr-tag/core/model';
import { elementIdOf } from '../templates/messages';
import { find } from './paint';

/** In pixels. With less of a message than this in view, not one line of it can be read. */
const ONE_LINE = 32;

const beenOnScreen = new Set<string>();

const boxOf = (element: Element): DOMRect => element.getBoundingClientRect();
const elementOf = (message?: Message): HTMLElement | null | undefined =>
  message && document.getElementById(elementIdOf(message));

function isInView(element?: Element | null): boolean {
  if (!element) return false;
  const view = boxOf(find('#scroller') as Element);
  const { top, bottom } = boxOf(element);
  return top + ONE_LINE < view.bottom && bottom - ONE_LINE > view.top;
}

export function unseenReplies(thread: Thread): Message[] {
  const { messages, seen } = thread.state();
  return messages.filter(
    ({ id, sender, seq }) => sender === 'owner' && seq > seen.finder && !beenOnScreen.has(id),
  );
}

/** True when a reply has come into view for the first time. */
export function noteRepliesInView(thread: Thread): boolean {
  const inView = unseenReplies(thread).filter(
    (reply) => !document.hidden && isInView(elementOf(reply)),
  );
  for (const { id } of inView) beenOnScreen.add(id);
  return inView.length > 0;
}

export function showFirstUnseen(thread: Thread | null): void {
  if (thread) elementOf(unseenReplies(thread)[0])?.scrollIntoView();
}

export function showNewest(): void {
  const scroller = find('#scroller');
  if (scroller) scroller.scrollTop = scroller.scrollHeight;
}

/** Keeps a finder who has scrolled up at the same message, which Safari does not do by itself. */
export function keepingPlace(change: () => void): void {
  const scroller = find('#scroller');
  const log = find('#log');
  const isScrolledUp = scroller && log && boxOf(log).bottom > boxOf(scroller).bottom + ONE_LINE;
  const anchor = isScrolledUp && Array.from(log.children).find(isInView);
  if (!anchor) return change();
  const { top } = boxOf(anchor);
  change();
  const moved = document.getElementById(anchor.id);
  // Setting the position at all would stop a flick that is under way.
  if (moved && boxOf(moved).top !== top) scroller.scrollTop += boxOf(moved).top - top;
}
