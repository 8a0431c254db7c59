import type { Language } from '@qr-tag/core/languages';
import type { ChatStatus, ItemType, Mode, Plan, Side } from '@qr-tag/core/model';
import type { QuickReply } from '@qr-tag/core/quick-replies';
import type { Generated, Selectable } from 'kysely';
import type { MailTables } from './mail-tables';

/** SQLite has no booleans. Times are milliseconds since 1970. */
export type Flag = 0 | 1;

export const toFlag = (value: boolean): Flag => (value ? 1 : 0);
export const toIso = (time: number): string => new Date(time).toISOString();

export interface Tables extends MailTables {
  users: {
    id: string;
    authSubject: string;
    email: string | null;
    alias: Generated<string>;
    /** The language of the owner's mails. */
    language: Generated<Language>;
    planSource: Generated<Plan['planSource']>;
    /** Billing periods count from here. */
    billedFrom: number | null;
    /** Kept after the trial, since an account gets only one. */
    trialEndsAt: number | null;
    planEndsAt: number | null;
    pushEnabled: Generated<Flag>;
    emailAlerts: Generated<Flag>;
    mailFailing: Generated<Flag>;
    lapseNotice: Generated<Flag>;
    /** Counts the owner's saves, to order tags without trusting a clock. */
    saveCount: Generated<number>;
    createdAt: number;
    /** Set while a deleted account's rows, or a deleted tag's, are being removed. */
    deletedAt: number | null;
  };
  contacts: {
    ownerId: string;
    phone: string | null;
    email: string | null;
    whatsapp: string | null;
    address: string | null;
  };
  identities: { subject: string; userId: string };
  logins: {
    id: string;
    userId: string;
    kind: Generated<'app' | 'browser' | 'unknown'>;
    system: string | null;
    browser: string | null;
    signedInAt: Generated<number>;
    lastUsedAt: Generated<number>;
    expiresAt: number;
  };
  /** Mailed links and codes, which have an email, and OpenID nonces, which have none. */
  oneTimeTokens: {
    hash: string;
    email: string | null;
    /** Set when the code confirms a new address for this account. */
    userId: string | null;
    requestHash: string | null;
    codeHash: string | null;
    triesLeft: Generated<number>;
    expiresAt: number;
  };
  /** Outlives tags and accounts, so that a printed code never points at someone else. */
  issuedCodes: { shortCode: string };
  /** Each PUBLIC_URL that a tag was made under. */
  tagOrigins: { url: string };
  tags: {
    id: string;
    ownerId: string;
    clientId: string | null;
    shortCode: string;
    name: string;
    itemType: ItemType;
    description: string;
    mode: Mode;
    /** It counts only while the tag is Lost, and `inMode` in tags/changes.ts keeps it. */
    modeBeforeLost: Generated<Exclude<Mode, 'lost'>>;
    privateMode: Flag;
    lostMessage: string;
    reward: string;
    /** The visibility rules, a bit per cell: see tags/grid.ts. */
    grid: number;
    version: number;
    lastEditId: string | null;
    firstSave: number;
    lastSave: number;
    createdAt: number;
    updatedAt: number;
    scanCount: Generated<number>;
    lastScanAt: number | null;
    lastScanCity: string | null;
    lastAlertAt: Generated<number>;
    /** Alert emails since the owner last looked. */
    unseenMails: Generated<number>;
    lastMailAt: Generated<number>;
    /** The sum of its chats' `ownerSeen` at the last email. A larger one shows a look since. */
    readAtLastMail: Generated<number>;
    /** Set while the cap holds an alert back: for `heldChatId`, or else a scan in `heldCity`. */
    heldUntil: number | null;
    heldChatId: string | null;
    heldCity: string | null;
    /** A scan is held, if only behind a message. */
    heldScan: Generated<Flag>;
    heldAgain: Generated<Flag>;
  };
  scans: {
    tagId: string;
    at: number;
    seq: number;
    city: string | null;
    country: string | null;
    chatId: string | null;
    /** The same browser has counted a scan before, so this one may be a restored tab. */
    again: Generated<Flag>;
  };
  chats: {
    id: string;
    tagId: string;
    ownerId: string;
    /** The N of "Finder N". */
    number: number;
    tokenHash: string;
    /** The first chat of this browser about this tag, so that a block covers its later ones. */
    firstChatId: string;
    status: ChatStatus;
    endedAt: number | null;
    lastSeq: Generated<number>;
    ownerSeen: Generated<number>;
    finderSeen: Generated<number>;
    unread: Generated<number>;
    /** An email has told the owner of this chat. */
    announced: Generated<Flag>;
    /** The finder's address is in `replyEmails`. */
    replyByEmail: Generated<Flag>;
    createdAt: number;
    lastMessageAt: number;
    /** The language of the finder's page, and the city of their scan. */
    language: Language | null;
    city: string | null;
    /** When it took one of the tag's places, and for a day a keyed hash of the finder's network. */
    placedAt: Generated<number>;
    networkKey: string | null;
  };
  messages: {
    chatId: string;
    seq: number;
    clientId: string;
    sender: Side;
    body: string;
    quickReply: QuickReply | null;
    /** `Whereabouts` as JSON. */
    whereabouts: string | null;
    sentAt: number;
  };
  /** `scope` is a tag's id, so that its counters go with it, or the name of a server-wide limit. */
  counters: { scope: string; key: string; count: number; expiresAt: number };
}

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
