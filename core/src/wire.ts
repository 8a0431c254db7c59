/** The answers of routes and the frames of the socket. docs/api.md describes them. */
import type { Language } from './languages';
import type { Phrase } from './locales/phrase';
import type {
  Alert,
  Chat,
  ChatStatus,
  FinderPage,
  Message,
  MessageContent,
  Scan,
  Side,
  Tag,
  User,
} from './model';

export type ErrorCode =
  | 'bad_input'
  | 'unauthorized'
  | 'link_expired'
  | 'forbidden'
  | 'sign_in_again'
  | 'plan_limit'
  | 'not_found'
  | 'stale_edit'
  | 'chat_ended'
  | 'conflict'
  | 'rate_limited'
  | 'unavailable'
  | 'internal';

export interface Problem {
  code: ErrorCode;
  message: string;
  /** A message per refused field, by its dotted path, such as `contact.phone`. */
  fields?: Record<string, string>;
  /** `message` and `fields` as data, for a client to word in its own language. */
  phrase?: Phrase;
  fieldPhrases?: Record<string, Phrase>;
  /** Seconds to wait. */
  retryAfter?: number;
}

export interface ErrorAnswer {
  error: Problem;
}

/** What the app must know of a server before anyone signs in. */
export interface ServerInfo {
  mail: 'smtp' | 'terminal';
  purchases: boolean;
  social: { issuer: string; clientId: string; label: string } | null;
}

export interface SignedIn {
  token: string;
  user: User;
}

interface Paged {
  /** The `cursor` of the next page. */
  next: string | null;
}

export interface TagList extends Paged {
  tags: Tag[];
}

export interface ScanList extends Paged {
  scans: Scan[];
}

/** A tag that takes no new chat for now. */
export interface FullTag {
  tagId: string;
  until: string;
}

export interface ChatList extends Paged {
  chats: Chat[];
  fullTags: FullTag[];
}

export interface MessageList extends Paged {
  messages: Message[];
  status: ChatStatus;
  /** The last `seq` that each side has seen. */
  seen: Record<Side, number>;
}

/** It needs one kind of content. The server writes the `body` of the other two. */
export interface MessageDraft extends Partial<MessageContent> {
  clientId: string;
}

export interface FinderChat {
  id: string;
  finderToken: string;
}

export type HelloFrame =
  | { type: 'auth'; token: string }
  | { type: 'auth'; finderToken: string; language?: Language }
  | { type: 'watch'; shortCode: string; language?: Language };

export type ClientFrame =
  | HelloFrame
  | { type: 'ping' }
  | ({ type: 'message:send'; sessionId: string } & MessageDraft)
  | { type: 'alert:ack'; id: string };

export type ServerFrame =
  /** Finders get the page too, since it may have changed while they were away. */
  | { type: 'ready'; page?: FinderPage }
  | { type: 'pong' }
  /** Only the owner gets `tagId` and `alert`. */
  | { type: 'message:new'; message: Message; tagId?: string; alert?: Alert | null }
  | { type: 'message:seen'; sessionId: string; by: Side; seq: number }
  | { type: 'session:new'; sessionId: string; tagId: string }
  /** For the owner: something else about the chat changed, such as its finder's language. */
  | { type: 'session:changed'; sessionId: string }
  | { type: 'session:status'; sessionId: string; status: ChatStatus }
  /** A null page is a tag that is no longer active. */
  | { type: 'page:changed'; page: FinderPage | null }
  | { type: 'scan:new'; scan: Scan; alert: Alert | null }
  | { type: 'alert:new'; alert: Alert }
  | { type: 'tag:changed' | 'tag:deleted'; tagId: string }
  /** The profile, contact details or plan changed, and with them perhaps any tag. */
  | { type: 'account:changed' }
  | ({ type: 'error'; clientId: string | null } & Problem);

/** The close code for a token or tag that no longer counts. Reconnecting cannot help. */
export const CLOSE_REFUSED = 4401;
