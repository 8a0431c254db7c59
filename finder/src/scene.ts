/** What the templates draw. The server also hands it to the script, which carries on from it. */
import type { UnsentMessage } from '@qr-tag/core/chat/thread';
import type { ChatStatus, FinderPage } from '@qr-tag/core/model';
import type { WhereaboutsState } from '@qr-tag/core/whereabouts';
import type { FinderChat, MessageList } from '@qr-tag/core/wire';

/** The chat that this browser holds for a tag. */
export interface HeldChat extends FinderChat {
  status: ChatStatus;
  /** The owner's messages that the finder has not seen. */
  unread: number;
  replyEmail?: string;
}

/** The answer of `GET /t/:shortCode/state`. */
export interface TagState {
  page: FinderPage;
  chat: HeldChat | null;
}

export type Transcript = Pick<MessageList, 'messages' | 'seen'>;

/** `where` asks "Where is it now?", and each answer leads to the form of that name. */
export type Step = 'tag' | 'chat' | 'where' | WhereaboutsState;

export type FieldName = 'body' | 'email' | 'placeKind' | 'place' | 'reference' | 'keptUntil';

/** What the finder has entered and not yet sent. */
export type Typed = Partial<Record<FieldName, string>>;

/** Something that went wrong, in the finder's language. */
export interface Complaint {
  text: string;
  /** When the wait for a limit ends. */
  retryAt?: number;
}

/** Each shows beside its field, and `action` beside the screen's main button. */
export type Complaints = Partial<Record<Exclude<FieldName, 'body'> | 'action', Complaint>>;

export interface Scene extends TagState {
  code: string;
  step: Step;
  /** Null on the tag's own page, which shows no messages. */
  transcript: Transcript | null;
  typed: Typed;
  complaints: Complaints;
  /** Set by a server that prints its mail and sends none. */
  mailNote?: string;
}

/** What only the script knows of a chat. */
export interface LiveChat {
  unsent: UnsentMessage[];
  isLoading: boolean;
  reconnecting: boolean;
  linkCopied: boolean;
}

/** The server and the script each supply the added parts in their own way. */
export interface ChatScene extends Scene {
  chat: HeldChat;
  transcript: Transcript;
  origin: string;
  /** Tells a form that was posted twice from a new message. */
  formId: string;
  timeOf: (sentAt: string) => string;
  live: LiveChat | null;
}
