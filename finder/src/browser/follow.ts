import { connect } from '@qr-tag/core/chat/connection';
import type { Connection } from '@qr-tag/core/chat/connection';
import { ask } from '@qr-tag/core/chat/delivery';
import type { CallFailure } from '@qr-tag/core/chat/delivery';
import { openThread } from '@qr-tag/core/chat/thread';
import type { Thread } from '@qr-tag/core/chat/thread';
import { DEFAULT_TIMING } from '@qr-tag/core/chat/timing';
import type { Language } from '@qr-tag/core/languages';
import type { FinderPage } from '@qr-tag/core/model';
import { uuidFrom } from '@qr-tag/core/uuid';
import type { FinderChat, MessageDraft } from '@qr-tag/core/wire';
import { tagPath } from '../paths';
import type { HeldChat, Scene, TagState } from '../scene';
import { httpAs } from './http';

export interface Followed {
  page: FinderPage;
  isActive: boolean;
  chat: HeldChat | null;
  thread: Thread | null;
  cookiesRefused: boolean;
  /** Starts a chat, or finds the one that this browser already holds. */
  start(): Promise<CallFailure | null>;
  resume(finderToken: string): Promise<CallFailure | null>;
  /** With no address, the emails stop. */
  setReplyEmail(email?: string): Promise<CallFailure | null>;
  /** For when the page comes to the foreground or the network changes. */
  wake(): void;
}

/** Keeps the page and the chat current: by socket while there is one, and by polling otherwise. */
export function follow(
  { code, page, chat }: Scene,
  language: Language,
  restored: MessageDraft[],
  changed: () => void,
): Followed {
  const http = httpAs(null);
  const route = (name: string): string => `${tagPath(code)}/${name}?lang=${language}`;
  let connection: Connection;
  let nextRead: ReturnType<typeof setTimeout> | undefined;
  /** Counts news, so that a slow read cannot bring back what was hidden or replaced since. */
  let revision = 0;
  let readsBegun = 0;

  const followed: Followed = {
    page,
    isActive: true,
    chat: null,
    thread: null,
    cookiesRefused: false,
    start: () => enter('chat', {}),
    resume: (finderToken) => enter('resume', { finderToken }),
    async setReplyEmail(email) {
      const held = followed.chat as HeldChat;
      const body = email === undefined ? undefined : { email };
      const path = `/chats/${held.id}/reply-email`;
      const outcome = await ask(httpAs(held.finderToken), body ? 'PUT' : 'DELETE', path, body);
      if ('value' in outcome) hold({ ...held, replyEmail: email });
      // The server may have tidied the address, or stored it although its answer was lost.
      void read();
      return 'failure' in outcome ? outcome.failure : null;
    },
    wake() {
      connection.wake();
      followed.thread?.catchUp();
      void read();
    },
  };

  function show(next: FinderPage | null): void {
    revision++;
    if (next) followed.page = next;
    else {
      followed.isActive = false;
      disconnect();
    }
    changed();
  }

  function disconnect(): void {
    followed.thread?.close();
    connection.close();
  }

  function listen(held: HeldChat | null): void {
    revision++;
    connection = connect({
      serverUrl: location.origin,
      hello: () =>
        held
          ? { type: 'auth', finderToken: held.finderToken, language }
          : { type: 'watch', shortCode: code, language },
    });
    connection.onFrame((frame) => {
      if ('page' in frame && frame.page !== undefined) show(frame.page);
      // The owner may have reopened an earlier chat, which puts the finder back in it.
      if (frame.type === 'session:status') void read();
    });
    // A socket's greeting brings the page, but not which chat is the finder's now.
    connection.onState((state) => {
      if (state === 'live' ? held : state !== 'connecting') void read();
    });
    followed.chat = held;
    followed.thread =
      held &&
      openThread({
        sessionId: held.id,
        side: 'finder',
        connection,
        http: httpAs(held.finderToken),
        newId: () => uuidFrom(crypto.getRandomValues(new Uint8Array(16))),
        restored: followed.thread?.state().unsent ?? restored,
      });
    followed.thread?.subscribe(changed);
  }

  function hold(held: HeldChat): void {
    const { id, finderToken } = followed.chat ?? {};
    if (held.id === id && held.finderToken === finderToken) followed.chat = held;
    else {
      disconnect();
      listen(held);
      // This tells whether the browser kept the chat's cookie.
      void read();
    }
  }

  function readLater(pause: number): void {
    clearTimeout(nextRead);
    nextRead = setTimeout(() => {
      if (connection.state() !== 'live' && !document.hidden) void read();
      else readLater(pause);
    }, pause);
  }

  async function read(): Promise<void> {
    clearTimeout(nextRead);
    if (!followed.isActive) return;
    const askedAt = revision;
    const turn = ++readsBegun;
    const outcome = await ask<TagState>(http, 'GET', route('state'));
    if ('failure' in outcome) {
      if (outcome.failure.code === 'not_found') return show(null);
      return readLater(DEFAULT_TIMING.longestRetry);
    }
    readLater(DEFAULT_TIMING.poll);
    if (askedAt === revision) show(outcome.value.page);
    if (!followed.isActive || turn !== readsBegun) return;
    const held = followed.chat;
    followed.cookiesRefused = held !== null && outcome.value.chat === null;
    // Another tab may have started a chat. Without the cookie, only the token can ask about it.
    if (outcome.value.chat) hold(outcome.value.chat);
    else if (held) await followed.resume(held.finderToken);
    changed();
  }

  async function enter(name: 'chat' | 'resume', body: object): Promise<CallFailure | null> {
    const outcome = await ask<FinderChat>(http, 'POST', route(name), body);
    if ('failure' in outcome) return outcome.failure;
    hold({ status: 'open', unread: 0, ...outcome.value });
    return null;
  }

  listen(chat);
  readLater(DEFAULT_TIMING.poll);
  return followed;
}
