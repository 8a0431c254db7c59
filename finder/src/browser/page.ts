import { SECOND } from '@qr-tag/core/limits';
import { failureComplaint } from '../complaints';
import { html } from '../html';
import type { Words } from '../languages';
import { stepPath, tagPath } from '../paths';
import type { Complaints, Scene, Step, Typed } from '../scene';
import { follow } from './follow';
import { copyPrivateLink, find, paint, showDraft, whileBusy } from './paint';
import { keepingPlace, noteRepliesInView, showFirstUnseen, unseenReplies } from './reading';
import { load, save } from './saved';
import { currentScreen, linkSecret } from './screen';
import type { Tab } from './screen';
import { writingActions } from './writing';
import type { Actions } from './writing';

export interface Page {
  actions: Actions;
  type(typed: Typed): void;
  /** Shows what the address bar names, which may be a private link. */
  followAddress(): void;
  /** The address of what is on screen, in another language. */
  addressIn(language: string): string;
  noteReading(): void;
  wake(): void;
}

export function openPage(words: Words, first: Scene): Page {
  const { code, step, complaints } = first;
  const saved = load(code, first.chat?.id);
  const followed = follow(first, words.language, saved.unsent, render);
  const typed = { ...saved.typed, ...first.typed };
  const tab: Tab = { step, complaints, typed, linkCopied: false, startedChat: false };
  const chosenLanguage = /lang=(\w+)/.exec(location.search)?.[1];
  let shownEmail = first.chat?.replyEmail;
  let nextTick: ReturnType<typeof setTimeout> | undefined;

  /** Without cookies, only the private link leads back to the chat after a reload. */
  function address(language = chosenLanguage): string {
    const url = new URL(stepPath(code, tab.step), location.origin);
    if (language) url.searchParams.set('lang', language);
    if (followed.cookiesRefused) url.hash = String(followed.chat?.finderToken);
    return url.href;
  }

  function keepUnsent(): void {
    save(code, { typed: tab.typed, unsent: followed.thread?.state().unsent ?? saved.unsent });
  }

  /** The details go at once. The server's page, which also takes another code, follows. */
  function showInactive(): void {
    save(code, { typed: {}, unsent: [] });
    paint(html`<main id="notice"><h1>${words.inactive}</h1></main>`);
    location.reload();
  }

  function render(): void {
    const { isActive, chat, thread, cookiesRefused } = followed;
    if (!isActive) return showInactive();
    // A change can also come from another device, or from a call whose answer was lost.
    if (chat?.replyEmail !== shownEmail) {
      shownEmail = chat?.replyEmail;
      tab.typed.email = tab.complaints.email = undefined;
    }
    keepUnsent();
    const { title, screen } = currentScreen(words, first, followed, tab);
    document.title = title;
    keepingPlace(() => paint(screen));
    showDraft(tab.typed.body);
    if (cookiesRefused && !location.hash) history.replaceState(tab.step, '', address());
    clearTimeout(nextTick);
    if (find('.countdown')) nextTick = setTimeout(render, SECOND);
    thread?.markSeen((unseenReplies(thread)[0]?.seq ?? Infinity) - 1);
    noteReading();
  }

  function noteReading(): void {
    if (followed.thread && noteRepliesInView(followed.thread)) render();
  }

  function go(next: Step, how: 'pushState' | 'replaceState' = 'replaceState'): void {
    tab.step = next;
    history[how](next, '', address());
    complain({});
    showFirstUnseen(followed.thread);
  }

  function complain(next: Complaints): void {
    tab.complaints = next;
    render();
    find('[aria-invalid]')?.focus();
  }

  const start = (): Promise<void> =>
    whileBusy(async () => {
      const failure = await followed.start();
      tab.startedChat = !failure;
      if (failure) complain({ action: failureComplaint(words, failure, 'tooManyChats') });
      else go('chat', tab.step === 'tag' ? 'pushState' : 'replaceState');
    });

  const resume = (): Promise<void> =>
    whileBusy(async () => {
      const failure = await followed.resume(linkSecret());
      tab.linkCopied = false;
      if (!failure) return go('chat');
      if (!['unauthorized', 'bad_input'].includes(failure.code)) {
        // The secret stays in the address bar, so that the next attempt can use it.
        return complain({ action: failureComplaint(words, failure, 'tooManyCodes') });
      }
      go('tag');
      complain({ action: { text: words.linkInvalid } });
    });

  function followAddress(): void {
    const { chat } = followed;
    const secret = linkSecret();
    if (!chat) return void (secret ? resume() : go('tag'));
    // Another chat's secret stays in the address bar, which makes the screen ask about it.
    if (secret && secret !== chat.finderToken) return render();
    go((history.state as Step | null) ?? (secret ? 'chat' : 'tag'));
  }

  if (linkSecret()) followAddress();
  // A posted form leaves an address that a reload would post to again.
  else if (location.pathname !== tagPath(code)) history.replaceState(step, '', address());
  render();

  return {
    actions: {
      ...writingActions(words, followed, tab, complain, go),
      open: () => (followed.chat ? go('chat', 'pushState') : linkSecret() ? resume() : start()),
      start,
      resume,
      go: (next) => go(next as Step, 'pushState'),
      earlier: () => followed.thread?.loadEarlier(),
      showUnseen: () => showFirstUnseen(followed.thread),
      copyLink() {
        tab.linkCopied = copyPrivateLink();
        render();
      },
    },
    type(change) {
      Object.assign(tab.typed, change);
      keepUnsent();
      showDraft(tab.typed.body);
      const [field] = Object.keys(change);
      const name = (field === 'body' ? 'action' : field) as keyof Complaints;
      const complaint = tab.complaints[name];
      // Typing corrects a mistake, but it does not shorten a wait.
      if (!complaint || complaint.retryAt) return;
      delete tab.complaints[name];
      render();
    },
    followAddress,
    addressIn: address,
    noteReading,
    wake() {
      if (!document.hidden) followed.wake();
      render();
    },
  };
}
