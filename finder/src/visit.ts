/** What the templates render. The server also hands it to the script, which carries on from it. */
import type { UnsentMessage } from '@qr-tag/core/chat/thread';
import type { ChatStatus, FinderPage, Message } from '@qr-tag/core/model';
import type { FinderChat } from '@qr-tag/core/wire';

/** The chat that this browser holds for a tag. */
export interface HeldChat extends FinderChat {
  status: ChatStatus;
  /** The owner's messages that the finder has not seen. */
  unread: number;
}

/** The answer of `GET /t/:shortCode/state`. */
export interface TagState {
  page: FinderPage;
  chat: HeldChat | null;
}

export interface Transcript {
  messages: Message[];
  hasEarlier: boolean;
  /** The last `seq` that the owner has seen. */
  seenByOwner: number;
}

export interface Visit extends TagState {
  code: string;
  /** Set while the chat is on screen, null on the tag's own page. */
  transcript: Transcript | null;
  /** What went wrong with the last action, in the finder's language. */
  problem: string | null;
}

export interface Draft {
  text: string;
  /** Tells a form that was posted twice from a new message. */
  formId: string;
}

/** What the server and the script each supply in their own way to draw a chat. */
export interface ChatContext {
  origin: string;
  draft: Draft;
  timeOf: (sentAt: string) => string;
  /** Null without the script. */
  live: {
    unsent: UnsentMessage[];
    reconnecting: boolean;
    cookiesRefused: boolean;
    linkCopied: boolean;
  } | null;
}

export const tagPath = (code: string): string => `/t/${code}`;
export const chatPath = (code: string): string => `/t/${code}/chat`;
