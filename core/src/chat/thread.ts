import type { ChatStatus, Message, MessageContent, Side } from '../model';
import type { MessageDraft, MessageList, ServerFrame } from '../wire';
import type { Connection } from './connection';
import { ask, sendOverSocket } from './delivery';
import type { CallFailure, HttpCall } from './delivery';
import { listeners } from './listeners';
import { outbox } from './outbox';
import type { UnsentMessage } from './outbox';
import { DEFAULT_TIMING } from './timing';
import type { Timing } from './timing';

export type { UnsentMessage };

export interface ThreadState {
  loaded: boolean;
  /** Stored messages by `seq`, each once. */
  messages: Message[];
  unsent: UnsentMessage[];
  /** `gone`: the chat was deleted with its tag, or the token no longer opens it. */
  status: ChatStatus | 'gone';
  /** The last `seq` that each side has seen. */
  seen: Record<Side, number>;
  hasEarlier: boolean;
  /** Neither the socket nor HTTP is known to work. */
  reconnecting: boolean;
}

export interface ThreadOptions {
  sessionId: string;
  side: Side;
  connection: Connection;
  http: HttpCall;
  /** Makes a UUID. */
  newId: () => string;
  /** `unsent` as saved before a reload. What turns out to be stored is dropped from it. */
  restored?: MessageDraft[];
  /** A copy from the device, shown until the first read replaces it. */
  kept?: MessageList;
  timing?: Timing;
}

export interface Thread {
  /** A new object after each change, as `useSyncExternalStore` expects. */
  state(): ThreadState;
  subscribe(listener: (state: ThreadState) => void): () => void;
  /**
   * Resolves once the message is stored (null) or has failed. It never overtakes an earlier one,
   * so those that failed and were not discarded go again ahead of it.
   */
  send(content: Partial<MessageContent>): Promise<CallFailure | null>;
  /** Sends every failed message again, in the order written. */
  retry(): Promise<void>;
  discard(clientId: string): void;
  loadEarlier(): Promise<void>;
  /** Takes the newest message that has been on the reader's screen. */
  markSeen(seq: number): void;
  /** Reads what was missed, now. */
  catchUp(): void;
  close(): void;
}

/** One chat, for either side. The database is the truth; the socket only makes it quick. */
export function openThread(options: ThreadOptions): Thread {
  const { sessionId, side, connection, http, kept, timing = DEFAULT_TIMING } = options;
  const path = `/chats/${encodeURIComponent(sessionId)}`;
  const changes = listeners<ThreadState>();
  let state: ThreadState = {
    loaded: false,
    messages: [],
    unsent: (options.restored ?? []).map((draft) => ({ ...draft, failure: { code: 'offline' } })),
    status: 'open',
    seen: { owner: 0, finder: 0 },
    hasEarlier: false,
    reconnecting: false,
  };
  /** No message is missing between the first one held and this `seq`. */
  let completeThrough = 0;
  let reportedSeen = 0;
  let reading = false;
  let readAgain = false;
  let failedReads = 0;
  let nextRead: ReturnType<typeof setTimeout> | undefined;
  let closed = false;

  function update(change: Partial<ThreadState>): void {
    state = { ...state, ...change };
    changes.tell(state);
  }

  function withMessages(arrived: Message[], held = state.messages): Partial<ThreadState> {
    const bySeq = new Map([...held, ...arrived].map((message) => [message.seq, message]));
    while (bySeq.has(completeThrough + 1)) completeThrough++;
    const messages = [...bySeq.values()].sort((a, b) => a.seq - b.seq);
    const isStored = ({ clientId }: MessageDraft): boolean =>
      arrived.some((message) => message.sender === side && message.clientId === clientId);
    return {
      messages,
      unsent: state.unsent.filter((draft) => !isStored(draft)),
      hasEarlier: (messages[0]?.seq ?? 1) > 1,
    };
  }

  function withSeen(seen: Partial<ThreadState['seen']>): ThreadState['seen'] {
    return {
      owner: Math.max(state.seen.owner, seen.owner ?? 0),
      finder: Math.max(state.seen.finder, seen.finder ?? 0),
    };
  }

  function discard(clientId: string): void {
    update({ unsent: state.unsent.filter((draft) => draft.clientId !== clientId) });
  }

  function receive(message: Message): void {
    // A retry can answer with a message from before the pages held. Showing it would hide a gap.
    if (message.seq < (state.messages[0]?.seq ?? 0)) return discard(message.clientId);
    if (state.loaded) update(withMessages([message]));
    if (message.seq > completeThrough) void catchUp();
  }

  async function readOnce(): Promise<void> {
    const query = state.loaded ? `after=${completeThrough}` : 'before=latest';
    const outcome = await ask<MessageList>(http, 'GET', `${path}/messages?${query}`);
    if ('failure' in outcome) {
      const gone = ['not_found', 'unauthorized'].includes(outcome.failure.code);
      failedReads++;
      return update(gone ? { status: 'gone', reconnecting: false } : { reconnecting: true });
    }
    const { messages, next, status, seen } = outcome.value;
    failedReads = 0;
    if (!state.loaded) completeThrough = messages[messages.length - 1]?.seq ?? 0;
    update({
      ...withMessages(messages, state.loaded ? state.messages : []),
      // An event that came during this read may be newer than its answer.
      status: readAgain ? state.status : status,
      seen: withSeen(seen),
      loaded: true,
      reconnecting: false,
    });
    if (next) readAgain = true;
  }

  async function catchUp(): Promise<void> {
    readAgain = true;
    if (reading) return;
    reading = true;
    clearTimeout(nextRead);
    while (readAgain && !closed) {
      readAgain = false;
      await readOnce();
    }
    reading = false;
    if (closed || state.status === 'gone') return;
    if (failedReads > 0 || connection.state() !== 'live') {
      const pause = Math.min(timing.poll * 1.5 ** failedReads, timing.longestRetry);
      nextRead = setTimeout(catchUp, pause);
    }
  }

  async function transmit(draft: MessageDraft): Promise<CallFailure | null> {
    const outcome =
      (await sendOverSocket(connection, sessionId, draft, timing.answer)) ??
      (await ask<Message>(http, 'POST', `${path}/messages`, draft));
    if ('value' in outcome) {
      receive(outcome.value);
      return null;
    }
    if (outcome.failure.code !== 'rate_limited') void catchUp();
    return outcome.failure;
  }

  const deliver = outbox(
    () => state.unsent,
    (unsent) => update({ unsent }),
    transmit,
  );

  const stopFrames = connection.onFrame((frame: ServerFrame) => {
    if (frame.type === 'message:new' && frame.message.sessionId === sessionId) {
      receive(frame.message);
    } else if (frame.type === 'message:seen' && frame.sessionId === sessionId) {
      update({ seen: withSeen({ [frame.by]: frame.seq }) });
    } else if (frame.type === 'session:status' && frame.sessionId === sessionId) {
      update({ status: frame.status });
      if (reading) readAgain = true;
    } else if (frame.type === 'tag:deleted') {
      void catchUp();
    }
  });
  const stopStates = connection.onState((next) => {
    if (next === 'down') update({ reconnecting: true });
    void catchUp();
  });
  if (kept) update({ ...withMessages(kept.messages), status: kept.status, seen: kept.seen });
  void catchUp();

  return {
    state: () => state,
    subscribe: changes.add,
    async send(content) {
      const clientId = options.newId();
      await deliver([...state.unsent, { ...content, clientId }]);
      return state.unsent.find((each) => each.clientId === clientId)?.failure ?? null;
    },
    retry: () => deliver(state.unsent),
    discard,
    async loadEarlier() {
      if (!state.loaded || !state.hasEarlier) return;
      const query = `before=${state.messages[0]?.seq}`;
      const outcome = await ask<MessageList>(http, 'GET', `${path}/messages?${query}`);
      if ('value' in outcome) update(withMessages(outcome.value.messages));
    },
    markSeen(onScreen) {
      const seq = Math.min(onScreen, completeThrough);
      const known = Math.max(reportedSeen, state.seen[side]);
      const isNew = (message: Message): boolean =>
        message.sender !== side && message.seq > known && message.seq <= seq;
      if (!state.messages.some(isNew)) return;
      reportedSeen = seq;
      void ask(http, 'POST', `${path}/seen`, { seq }).then((outcome) => {
        if ('failure' in outcome) reportedSeen = 0;
        else update({ seen: withSeen({ [side]: seq }) });
      });
    },
    catchUp: () => void catchUp(),
    close() {
      closed = true;
      clearTimeout(nextRead);
      stopFrames();
      stopStates();
    },
  };
}
