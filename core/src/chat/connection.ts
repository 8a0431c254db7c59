import ReconnectingWebSocket from 'partysocket/ws';
import { CLOSE_REFUSED } from '../wire';
import type { ClientFrame, HelloFrame, ServerFrame } from '../wire';
import { listeners } from './listeners';
import { DEFAULT_TIMING } from './timing';
import type { Timing } from './timing';

/** `refused` is final: the token was revoked, or the tag is gone. */
export type ConnectionState = 'connecting' | 'live' | 'down' | 'refused';

export interface ConnectionOptions {
  /** The server's HTTP address. */
  serverUrl: string;
  /** Read at each connect, so that a refreshed token is used. */
  hello: () => HelloFrame;
  /** For platforms with no global WebSocket. */
  WebSocket?: unknown;
  timing?: Timing;
}

export interface Connection {
  state(): ConnectionState;
  /** False when the socket is not live. Nothing is queued. */
  send(frame: ClientFrame): boolean;
  onFrame(listener: (frame: ServerFrame) => void): () => void;
  onState(listener: (state: ConnectionState) => void): () => void;
  /** Reconnects at once. A socket can look open after a suspension, so call this on resume. */
  wake(): void;
  close(): void;
}

/** An authenticated socket that notices its own death and comes back with backoff. */
export function connect(options: ConnectionOptions): Connection {
  const timing = options.timing ?? DEFAULT_TIMING;
  const frames = listeners<ServerFrame>();
  const states = listeners<ConnectionState>();
  let state: ConnectionState = 'connecting';
  let heartbeat: ReturnType<typeof setTimeout> | undefined;
  let closed = false;
  let socket = open();

  function setState(next: ConnectionState): void {
    if (next === state) return;
    state = next;
    states.tell(next);
  }

  function awaitAnswer(frame: ClientFrame): void {
    socket.send(JSON.stringify(frame));
    heartbeat = setTimeout(() => {
      setState('down');
      wake();
    }, timing.answer);
  }

  function open(): ReconnectingWebSocket {
    const opened = new ReconnectingWebSocket(`${options.serverUrl.replace(/^http/, 'ws')}/ws`, [], {
      WebSocket: options.WebSocket,
      // The spread keeps a restarted server from meeting all its clients in one instant.
      minReconnectionDelay: timing.firstRetry * (1 + Math.random()),
      maxReconnectionDelay: timing.longestRetry,
      reconnectionDelayGrowFactor: 1.6,
      connectionTimeout: timing.answer * 2,
      maxEnqueuedMessages: 0,
      shouldReconnectOnClose: ({ code }) => code !== CLOSE_REFUSED,
    });
    opened.onopen = () => awaitAnswer(options.hello());
    opened.onmessage = ({ data }) => {
      clearTimeout(heartbeat);
      heartbeat = setTimeout(() => awaitAnswer({ type: 'ping' }), timing.quiet);
      const frame = JSON.parse(data) as ServerFrame;
      if (frame.type === 'ready') setState('live');
      frames.tell(frame);
    };
    opened.onclose = ({ code }) => {
      clearTimeout(heartbeat);
      setState(code === CLOSE_REFUSED ? 'refused' : 'down');
    };
    return opened;
  }

  function discard(): void {
    clearTimeout(heartbeat);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  // The library's own reconnect() waits out a backoff that has begun, so start afresh.
  function wake(): void {
    if (closed || state === 'refused') return;
    discard();
    socket = open();
    if (state === 'live') setState('connecting');
  }

  return {
    state: () => state,
    send: (frame) => state === 'live' && socket.send(JSON.stringify(frame)),
    onFrame: frames.add,
    onState: states.add,
    wake,
    close() {
      closed = true;
      state = 'down';
      discard();
    },
  };
}
