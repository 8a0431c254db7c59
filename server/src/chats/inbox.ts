/** Chats as their owner sees them. */
import { DAY } from '@qr-tag/core/limits';
import type { Chat } from '@qr-tag/core/model';
import type { ChatList } from '@qr-tag/core/wire';
import { sql } from 'kysely';
import type { InferResult } from 'kysely';
import type { Executor } from '../db/database';
import { toIso } from '../db/tables';
import { notFound } from '../errors';
import { PAGE_SIZE, pageOf } from '../http/paging';
import type { Services } from '../services';
import { toContent } from './messages';
import { holdsPlace, listFullTags } from './places';

const ARCHIVE_AFTER = 30 * DAY;
export const CHAT_CURSOR = /^\d{1,15}\.[\w-]{1,64}$/;

const LATEST_WHEREABOUTS = sql<number>`(select max(seq) from messages every
  where every."chatId" = chats.id and every.whereabouts is not null)`;

const ownedChats = (db: Executor, ownerId: string) =>
  db
    .selectFrom('chats')
    .innerJoin('tags', 'tags.id', 'chats.tagId')
    .leftJoin('messages', (join) =>
      join.onRef('messages.chatId', '=', 'chats.id').onRef('messages.seq', '=', 'chats.lastSeq'),
    )
    .leftJoin('messages as located', (join) =>
      join.onRef('located.chatId', '=', 'chats.id').on('located.seq', '=', LATEST_WHEREABOUTS),
    )
    .select(['chats.id', 'tagId', 'name', 'itemType', 'privateMode', 'number', 'status', 'endedAt'])
    .select(['unread', 'city', 'language', 'replyByEmail', 'chats.createdAt', 'lastMessageAt'])
    .select(['messages.sender', 'messages.body', 'messages.quickReply', 'messages.whereabouts'])
    .select(['located.whereabouts as latestWhereabouts', 'located.sentAt as whereaboutsAt'])
    .where('chats.ownerId', '=', ownerId);

/**
 * An empty chat is listed only while it holds a place. If the owner ended it, it stays, so that a
 * block can be lifted, unless an earlier chat already stands for that finder.
 */
export const isListed = (now: number) =>
  sql<boolean>`(chats."lastSeq" > 0 or case when chats.status = 'open'
    then ${holdsPlace(now)} else chats.id = chats."firstChatId" end)`;

function toChat(row: InferResult<ReturnType<typeof ownedChats>>[number], now: number): Chat {
  const { sender, body, latestWhereabouts, whereaboutsAt } = row;
  return {
    id: row.id,
    tagId: row.tagId,
    tagName: row.name,
    itemType: row.itemType,
    alias: `Finder ${row.number}`,
    number: row.number,
    city: row.privateMode ? null : row.city,
    language: row.language,
    replyEmail: row.replyByEmail === 1,
    whereabouts: latestWhereabouts ? JSON.parse(latestWhereabouts) : null,
    whereaboutsAt: whereaboutsAt === null ? null : toIso(whereaboutsAt),
    status: row.status,
    archived: row.endedAt !== null && row.endedAt <= now - ARCHIVE_AFTER,
    unread: row.unread,
    lastMessage: sender && body ? { sender, ...toContent({ ...row, body }) } : null,
    createdAt: toIso(row.createdAt),
    lastMessageAt: toIso(row.lastMessageAt),
  };
}

export async function readChat(
  on: Executor,
  ownerId: string,
  id: string,
  now: number,
): Promise<Chat> {
  const row = await ownedChats(on, ownerId).where('chats.id', '=', id).executeTakeFirst();
  if (!row) throw notFound('chat');
  return toChat(row, now);
}

export async function listChats(
  services: Services,
  ownerId: string,
  filter: { tagId: string | null; archived: boolean; cursor: string | null },
): Promise<ChatList> {
  const now = services.now();
  const [time = Number.MAX_SAFE_INTEGER, id = ''] = filter.cursor?.split('.') ?? [];
  const all = ownedChats(services.db, ownerId)
    .where(isListed(now))
    .where(
      (eb) => eb.fn.coalesce('endedAt', eb.val(now)),
      filter.archived ? '<=' : '>',
      now - ARCHIVE_AFTER,
    )
    .where((eb) => eb(eb.refTuple('lastMessageAt', 'chats.id'), '<', eb.tuple(Number(time), id)))
    .orderBy('lastMessageAt', 'desc')
    .orderBy('chats.id', 'desc')
    .limit(PAGE_SIZE + 1);
  const found = await (filter.tagId ? all.where('tagId', '=', filter.tagId) : all).execute();
  const { items, next } = pageOf(found, (last) => `${last.lastMessageAt}.${last.id}`);
  const fullTags = await listFullTags(services.db, ownerId, filter.tagId, now);
  return { chats: items.map((row) => toChat(row, now)), next, fullTags };
}
