/** The product's records as they travel over the wire. Times are ISO 8601 strings. */
import type { Language } from './languages';
import type { Phrase } from './locales/phrase';
import type { QuickReply } from './quick-replies';
import type { Whereabouts } from './whereabouts';

export const MODES = ['normal', 'traveling', 'lost'] as const;
export const CHANNELS = ['phone', 'email', 'whatsapp', 'address'] as const;
export const ITEM_TYPES = [
  'luggage',
  'backpack',
  'keys',
  'wallet',
  'laptop',
  'camera',
  'pet',
  'other',
] as const;
export const CHAT_STATUSES = ['open', 'closed', 'blocked'] as const;
export const PRODUCTS = ['monthly', 'yearly', 'lifetime'] as const;

export type Mode = (typeof MODES)[number];
export type Channel = (typeof CHANNELS)[number];
export type ItemType = (typeof ITEM_TYPES)[number];
export type ChatStatus = (typeof CHAT_STATUSES)[number];
export type Product = (typeof PRODUCTS)[number];
export type Side = 'owner' | 'finder';

/** The ticked cells of a tag's grid. */
export type Visibility = Record<Mode, Channel[]>;
export type Contact = Record<Channel, string | null>;

export interface Plan {
  plan: 'free' | 'premium';
  planSource: 'none' | Product;
  trialEndsAt: string | null;
  /** When a subscription's next period begins, and with it a changed plan's first. */
  renewsAt: string | null;
  /** When a cancelled subscription runs out. */
  planEndsAt: string | null;
  trialAvailable: boolean;
}

export interface User extends Plan {
  id: string;
  authSubject: string;
  /** Null after a social sign-in that gave no verified email. */
  email: string | null;
  alias: string;
  /** The language of the owner's mails. */
  language: Language;
  pushEnabled: boolean;
  emailAlerts: boolean;
  /** The last mail to `email` was refused, or given up. */
  mailFailing: boolean;
  /** A lapse locked tags or ended Private Mode, and the owner has not dismissed the notice. */
  lapseNotice: boolean;
  createdAt: string;
}

/** What the owner edits. */
export interface TagDetails {
  name: string;
  itemType: ItemType;
  description: string;
  mode: Mode;
  privateMode: boolean;
  lostMessage: string;
  reward: string;
  visibility: Visibility;
}

export interface Tag extends TagDetails {
  id: string;
  ownerId: string;
  shortCode: string;
  url: string;
  version: number;
  /** The `editId` of the last save, by which a client knows a save whose answer it missed. */
  lastEditId: string | null;
  /** The last mode other than Lost, which a recovered tag goes back to. */
  modeBeforeLost: Exclude<Mode, 'lost'>;
  active: boolean;
  /** A lapsed plan leaves only the tag saved last editable. */
  locked: boolean;
  lastScan: { at: string; city: string | null } | null;
  unreadChats: number;
  createdAt: string;
  updatedAt: string;
}

export interface Scan {
  id: string;
  tagId: string;
  at: string;
  city: string | null;
  country: string | null;
  /** This browser has scanned the tag before, so it may only be a restored tab. */
  again: boolean;
  sessionId: string | null;
}

/** What a message says: typed text, a quick reply or whereabouts. */
export interface MessageContent {
  /** For a quick reply or whereabouts, the whole in English. */
  body: string;
  quickReply: QuickReply | null;
  whereabouts?: Whereabouts;
}

export interface Message extends MessageContent {
  id: string;
  sessionId: string;
  /** Counts from 1 within a chat, with no gaps. */
  seq: number;
  clientId: string;
  sender: Side;
  sentAt: string;
}

/** A chat as its owner sees it. */
export interface Chat {
  id: string;
  tagId: string;
  tagName: string;
  itemType: ItemType;
  /** "Finder N" in English, where N is `number`. */
  alias: string;
  number: number;
  /** The approximate city of the finder's scan. Null in Private Mode. */
  city: string | null;
  /** The language that the finder's page is in. */
  language: Language | null;
  /** The latest that the finder sent, and when. */
  whereabouts: Whereabouts | null;
  whereaboutsAt: string | null;
  status: ChatStatus;
  archived: boolean;
  /** The finder gave an address, so a reply that they do not see is emailed. */
  replyEmail: boolean;
  unread: number;
  lastMessage: (MessageContent & { sender: Side }) | null;
  createdAt: string;
  lastMessageAt: string;
}

export interface Alert {
  id: string;
  /** In English. `phrase` is the same for any language. */
  text: string;
  phrase: Phrase;
  tagId: string;
  /** Set for a message's alert, null for a scan's. */
  sessionId: string | null;
}

/** All that a finder may learn of a tag. */
export interface FinderPage {
  name: string;
  lost: { message: string; reward: string } | null;
  contact: Partial<Record<Channel, string>>;
}
