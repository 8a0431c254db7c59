import type { ServerFrame } from '@qr-tag/core/wire';

/** An owner's devices, the finder of one chat, or every open page of one tag. */
export type Topic = `owner:${string}` | `chat:${string}` | `page:${string}`;

/** Crosses between servers as JSON. */
export type LiveEvent =
  | { to: Topic; frame: ServerFrame }
  /** Closes the topic's sockets: those of one login, or all of them. */
  | { dismiss: Topic; loginId?: string };
