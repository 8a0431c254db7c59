/** What is left to tell of a tag's alerts, now that their email is due. */
import { SECOND } from '@qr-tag/core/limits';
import type { Executor } from '../db/database';
import type { Row } from '../db/tables';
import type { Queued } from '../mail/queue';
import { CAP } from './alerts';
import type { Cause, Causes } from './alerts';

/** An alert stands for the minute before it, and a held one is released a little late. */
const REACH = CAP + 5 * SECOND;

type Raised = Causes & { at: number };
type Chat = Pick<Row<'chats'>, 'id' | 'ownerSeen' | 'announced'>;

export interface News {
  /** Those with unread messages. New chats come first, and then the latest. */
  chats: Chat[];
  /** The latest comes first. */
  scans: Cause[];
  /** How many messages about the tag the owner has ever seen. */
  read: number;
}

export const isNewChat = (chat: Chat): boolean => chat.announced === 0 && chat.ownerSeen === 0;

export async function readNews(db: Executor, tagId: string, rows: Queued[]): Promise<News> {
  const raised = rows.map((row): Raised => ({ ...JSON.parse(row.details), at: row.createdAt }));
  const messages = raised.filter(({ chatId }) => chatId);
  const scans = raised
    .filter(({ chatId, scanned }) => scanned || !chatId)
    .map((alert) => ({ ...alert, chatId: null }))
    .reverse();
  const chats = await db
    .selectFrom('chats')
    .select(['id', 'status', 'unread', 'ownerSeen', 'announced', 'lastMessageAt'])
    .where('tagId', '=', tagId)
    .orderBy('lastMessageAt', 'desc')
    .execute();
  // An alert names one chat, though others may have written in its minute.
  const unread = chats.filter(
    ({ id, unread, lastMessageAt }) =>
      unread > 0 && messages.some(({ chatId, at }) => chatId === id || lastMessageAt >= at - REACH),
  );
  const hasBlocked = scans.length > 0 && chats.some(({ status }) => status === 'blocked');
  return {
    chats: unread.sort((one, other) => Number(isNewChat(other)) - Number(isNewChat(one))),
    scans: hasBlocked ? await withoutBlockedFinders(db, tagId, scans) : scans,
    read: chats.reduce((sum, { ownerSeen }) => sum + ownerSeen, 0),
  };
}

/** Leaves out an alert when every scan of its minute led to a chat that is now blocked. */
async function withoutBlockedFinders(
  db: Executor,
  tagId: string,
  alerts: Raised[],
): Promise<Raised[]> {
  const scans = await db
    .selectFrom('scans')
    .leftJoin('chats', 'chats.id', 'scans.chatId')
    .select(['at', 'status'])
    .where('scans.tagId', '=', tagId)
    .where('at', '>=', alerts.at(-1)!.at - REACH)
    .execute();
  return alerts.filter((alert) => {
    const causes = scans.filter(({ at }) => at <= alert.at && at >= alert.at - REACH);
    return causes.length === 0 || causes.some(({ status }) => status !== 'blocked');
  });
}
