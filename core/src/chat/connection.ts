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
  WebSocket?: typeof WebSocket;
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
  let socket: WebSocket | undefined;
  /** One timer is enough: it waits for an answer, for a silence to end, or for the next attempt. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failedAttempts = 0;
  let closed = false;

  function setState(next: ConnectionState): void {
    if (next === state) return;
    state = next;
    states.tell(next);
  }

  function after(pause: number, action: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(action, pause);
  }

  function discard(): void {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function retryLater(): void {
    discard();
    // The spread keeps a restarted server from meeting all its clients in one instant.
    const pause = Math.min(timing.firstRetry * 1.6 ** failedAttempts++, timing.longestRetry / 2);
    after(pause * (1 + Math.random()), open);
    setState('down');
  }

  function end(last: ConnectionState): void {
    closed = true;
    discard();
    setState(last);
  }

  function awaitAnswer(frame: ClientFrame): void {
    socket?.send(JSON.stringify(frame));
    after(timing.answer, retryLater);
  }

  function open(): void {
    discard();
    after(timing.answer * 2, retryLater);
    try {
      socket = new (options.WebSocket ?? WebSocket)(
        `${options.serverUrl.replace(/^http/, 'ws')}/ws`,
      );
    } catch {
      // A browser whose policy forbids sockets throws here, and the chat must go on over HTTP.
      return after(0, retryLater);
    }
    socket.onopen = () => awaitAnswer(options.hello());
    socket.onmessage = ({ data }) => {
      after(timing.quiet, () => awaitAnswer({ type: 'ping' }));
      const frame = JSON.parse(data) as ServerFrame;
      if (frame.type === 'ready') {
        failedAttempts = 0;
        setState('live');
      }
      frames.tell(frame);
    };
    socket.onclose = ({ code }) => (code === CLOSE_REFUSED ? end('refused') : retryLater());
    // A close follows every error, but Node's sockets throw an error that nobody listens to.
    socket.onerror = () => {};
  }

  open();
  return {
    state: () => state,
    send(frame) {
      if (state === 'live') socket?.send(JSON.stringify(frame));
      return state === 'live';
    },
    onFrame: frames.add,
    onState: states.add,
    wake() {
      if (closed) return;
      open();
      if (state === 'live') setState('connecting');
    },
    close() {
      // Whoever closes it knows, so the listeners are not told.
      state = 'down';
      end(state);
    },
  };
}
