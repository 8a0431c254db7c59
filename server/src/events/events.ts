import type { ServerFrame } from '@qr-tag/core/wire';

/** An owner's devices, the finder of one chat, or every open page of one tag or of one owner. */
export type Topic = `owner:${string}` | `chat:${string}` | `page:${string}` | `pages:${string}`;

/** Crosses between servers as JSON. */
export type LiveEvent =
  | { to: Topic; frame: ServerFrame }
  /** Has each of the topic's pages read again, and sent to its finder if it changed. */
  | { reread: Topic }
  /** Closes the topic's sockets: those of one login, or all of them. */
  | { dismiss: Topic; loginId?: string };

/** Where the database hands over events once they are committed. */
export interface EventSink {
  deliver(event: LiveEvent): void;
  /** While events cannot arrive, a socket that stayed open would miss them unawares. */
  setConnected(connected: boolean): void;
}
