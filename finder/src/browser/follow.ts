import { connect } from '@qr-tag/core/chat/connection';
import type { Connection } from '@qr-tag/core/chat/connection';
import { ask } from '@qr-tag/core/chat/delivery';
import type { CallFailure } from '@qr-tag/core/chat/delivery';
import { openThread } from '@qr-tag/core/chat/thread';
import type { Thread } from '@qr-tag/core/chat/thread';
import { DEFAULT_TIMING } from '@qr-tag/core/chat/timing';
import type { FinderPage } from '@qr-tag/core/model';
import type { FinderChat } from '@qr-tag/core/wire';
import { uuidFrom } from '@qr-tag/core/uuid';
import { tagPath } from '../visit';
import type { HeldChat, TagState, Visit } from '../visit';
import { httpAs } from './http';
import { load } from './saved';

export interface Followed {
  /** Null once the tag is no longer active. */
  page: FinderPage | null;
  chat: HeldChat | null;
  thread: Thread | null;
  cookiesRefused: boolean;
  /** Starts a chat, or finds the one that this browser already holds. */
  start(): Promise<CallFailure | null>;
  resume(finderToken: string): Promise<CallFailure | null>;
  /** For when the page comes to the foreground or the network changes. */
  wake(): void;
}

/** Keeps the page and the chat current: by socket while there is one, and by polling otherwise. */
export function follow({ code, page, chat }: Visit, changed: () => void): Followed {
  const http = httpAs(null);
  let connection: Connection;
  let nextRead: ReturnType<typeof setTimeout> | undefined;
  /** Counts news, so that a slow read cannot bring back what was hidden or replaced since. */
  let revision = 0;

  const followed: Followed = {
    page,
    chat: null,
    thread: null,
    cookiesRefused: false,
    start: () => enter('chat', {}),
    resume: (finderToken) => enter('resume', { finderToken }),
    wake() {
      connection.wake();
      followed.thread?.catchUp();
      void read();
    },
  };

  function show(next: FinderPage | null): void {
    revision++;
    followed.page = next;
    if (!next) disconnect();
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
        held ? { type: 'auth', finderToken: held.finderToken } : { type: 'watch', shortCode: code },
    });
    connection.onFrame((frame) => {
      if ('page' in frame && frame.page !== undefined) show(frame.page);
    });
    connection.onState((state) => {
      if (state === 'down' || state === 'refused') void read();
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
        restored: load(held.id).unsent,
      });
    followed.thread?.subscribe(changed);
  }

  function hold(held: HeldChat): void {
    if (held.id === followed.chat?.id) return;
    disconnect();
    listen(held);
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
    if (!followed.page) return;
    const askedAt = revision;
    const askedWith = followed.chat;
    const outcome = await ask<TagState>(http, 'GET', `${tagPath(code)}/state`);
    if ('failure' in outcome) {
      if (outcome.failure.code === 'not_found') return show(null);
      return readLater(DEFAULT_TIMING.longestRetry);
    }
    readLater(DEFAULT_TIMING.poll);
    const isCurrent = askedAt === revision;
    if (followed.page && askedWith === followed.chat) {
      followed.cookiesRefused = askedWith !== null && outcome.value.chat === null;
      // Another tab may have started a chat.
      if (outcome.value.chat) hold(outcome.value.chat);
    }
    if (isCurrent) show(outcome.value.page);
    else changed();
  }

  async function enter(route: 'chat' | 'resume', body: object): Promise<CallFailure | null> {
    const outcome = await ask<FinderChat>(http, 'POST', `${tagPath(code)}/${route}`, body);
    if ('value' in outcome) hold({ ...outcome.value, status: 'open', unread: 0 });
    void read();
    return 'failure' in outcome ? outcome.failure : null;
  }

  listen(chat);
  readLater(DEFAULT_TIMING.poll);
  return followed;
}
