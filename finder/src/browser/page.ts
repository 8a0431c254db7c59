import type { CallFailure } from '@qr-tag/core/chat/delivery';
import type { QuickReply } from '@qr-tag/core/quick-replies';
import { cleanText } from '@qr-tag/core/text';
import type { Words } from '../languages/en';
import { draftProblem, failureText } from '../problems';
import { chatPath, tagPath } from '../visit';
import type { Visit } from '../visit';
import { follow } from './follow';
import { copyPrivateLink, draftField, fitToText, markBusy, paint, showNewest } from './paint';
import { load, save } from './saved';
import { currentScreen } from './screen';
import type { Tab } from './screen';

export interface Page {
  /** By the `data-action` of what was tapped. Each gets that element's `value`. */
  actions: Record<string, (value: string) => unknown>;
  type(text: string): void;
  /** Shows what the address bar names, which may be a private link. */
  followAddress(): void;
  wake(): void;
  /** What an address needs in order to lead back to the chat. Nothing, while cookies work. */
  fragment(): string;
}

/** Apps add short fragments of their own to links, and a pasted link may end in punctuation. */
const linkSecret = (): string => /^#([\w-]{8,})/.exec(location.hash)?.[1] ?? '';

export function openPage(words: Words, first: Visit): Page {
  const { code } = first;
  const followed = follow(first, render);
  const tab: Tab = {
    inChat: first.transcript !== null,
    // The finder may have begun to type before the script arrived.
    text: draftField()?.value ?? '',
    problem: first.problem,
    linkCopied: false,
  };
  const query = /lang=\w+/.exec(location.search)?.[0];
  let savedChatId: string | undefined;
  let isEntering = false;

  const fragment = (): string => (followed.cookiesRefused ? `#${followed.chat?.finderToken}` : '');

  function address(): string {
    const path = tab.inChat ? chatPath(code) : tagPath(code);
    return `${path}${query ? `?${query}` : ''}${tab.inChat ? fragment() : ''}`;
  }

  function keepDrafts(): void {
    const { chat, thread, page } = followed;
    if (!chat || !thread) return;
    if (chat.id !== savedChatId) tab.text ||= load(chat.id).text;
    savedChatId = chat.id;
    save(
      chat.id,
      page ? { text: tab.text, unsent: thread.state().unsent } : { text: '', unsent: [] },
    );
  }

  function render(): void {
    keepDrafts();
    const { title, screen } = currentScreen(words, first, followed, tab);
    document.title = title;
    paint(screen);
    const field = draftField();
    if (field && field.value !== tab.text) field.value = tab.text;
    if (field) fitToText(field);
    if (tab.inChat && !document.hidden) followed.thread?.markSeen(Infinity);
    if (tab.inChat && !isEntering && fragment() && !location.hash) {
      history.replaceState(null, '', address());
    }
  }

  function go(inChat: boolean, how: 'pushState' | 'replaceState'): void {
    tab.inChat = inChat;
    tab.problem = null;
    history[how](null, '', address());
    render();
  }

  function complain(problem: string | null): void {
    tab.problem = problem;
    render();
  }

  async function enter(attempt: () => Promise<CallFailure | null>): Promise<CallFailure | null> {
    isEntering = true;
    markBusy(true);
    const failure = await attempt();
    isEntering = false;
    markBusy(false);
    return failure;
  }

  async function start(): Promise<void> {
    if (isEntering) return;
    const failure = await enter(followed.start);
    if (failure) complain(failureText(words, failure, 'tooManyChats'));
    else go(true, tab.inChat ? 'replaceState' : 'pushState');
  }

  async function resume(finderToken: string): Promise<void> {
    if (isEntering) return;
    const failure = await enter(() => followed.resume(finderToken));
    if (failure && !['unauthorized', 'bad_input'].includes(failure.code)) {
      // The secret stays in the address bar, so that the next attempt can use it.
      return complain(failureText(words, failure, 'tooManyCodes'));
    }
    go(!failure, 'replaceState');
    if (failure) complain(words.linkInvalid);
  }

  function open(): unknown {
    if (followed.chat) return go(true, 'pushState');
    const secret = linkSecret();
    return secret ? resume(secret) : start();
  }

  async function send(): Promise<void> {
    const { thread } = followed;
    const typed = tab.text;
    tab.problem = draftProblem(words, typed);
    // Tapping the button must not put the keyboard away.
    draftField()?.focus();
    if (tab.problem || !thread) return render();
    tab.text = '';
    const delivery = thread.send({ body: cleanText(typed) });
    const draft = thread.state().unsent.slice(-1)[0];
    showNewest();
    const failure = await delivery;
    const isRefused = failure?.code === 'rate_limited' || failure?.code === 'chat_ended';
    // Back in the field, the text can grow during the wait or go to a new chat.
    if (isRefused && draft && tab.text === '') {
      tab.text = typed;
      if (failure.code === 'rate_limited') {
        tab.problem = failureText(words, failure, 'tooManyMessages');
      }
      thread.discard(draft.clientId);
    }
  }

  function sendQuickReply(key: string): void {
    tab.problem = null;
    void followed.thread?.send({ quickReply: key as QuickReply });
    showNewest();
  }

  function followAddress(): void {
    const secret = linkSecret();
    if (secret && secret !== followed.chat?.finderToken) return void resume(secret);
    go(
      followed.chat !== null && (secret !== '' || location.pathname === chatPath(code)),
      'replaceState',
    );
  }

  if (linkSecret()) followAddress();
  else history.replaceState(null, '', address());
  render();

  return {
    actions: {
      open,
      start,
      send,
      back: () => go(false, 'pushState'),
      quickReply: sendQuickReply,
      retry: () => followed.thread?.retry(),
      discard: (clientId) => followed.thread?.discard(clientId),
      earlier: () => followed.thread?.loadEarlier(),
      copyLink() {
        tab.linkCopied = copyPrivateLink();
        render();
      },
    },
    type(text) {
      tab.text = text;
      if (tab.problem) return complain(null);
      keepDrafts();
    },
    followAddress,
    wake() {
      if (!document.hidden) followed.wake();
      render();
    },
    fragment,
  };
}
