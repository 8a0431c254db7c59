import type { Generated } from 'kysely';

export interface MailTables {
  /** Reasons to send a mail. Those that wait together for one recipient and tag become one mail. */
  outbox: {
    id: string;
    kind: 'alert' | 'reply' | 'notice';
    /** Whose turn it takes: an owner's id, or for a finder their chat's. */
    recipient: string;
    /** A row goes with its tag or, when it has none, with its user. */
    tagId: string | null;
    userId: string | null;
    /** JSON, which only the row's kind reads. */
    details: string;
    attempts: Generated<number>;
    /** It was due once and no server is sending it, so a later row may take it along. */
    postponed: Generated<0 | 1>;
    createdAt: number;
    /** When `dueAt` was set. */
    scheduledAt: number;
    dueAt: number;
  };
  /** A finder's address. The row outlives it, so that the last mail's link still opens the chat. */
  replyEmails: {
    chatId: string;
    email: string | null;
    /** A corrected address gets a new one, which ends the links that went to the wrong one. */
    linkSalt: string;
    /** The reply that the last mail told of. */
    mailedSeq: Generated<number>;
    mailedAt: Generated<number>;
  };
  /** Finder tokens given out for a mail's link, since the chat's own is stored only as a hash. */
  mailedTokens: { tokenHash: string; chatId: string };
}
