/** Chats as their owner sees and manages them. */
import { DAY } from '@qr-tag/core/limits';
import type { Chat, ChatStatus } from '@qr-tag/core/model';
import type { ChatList } from '@qr-tag/core/wire';
import type { InferResult } from 'kysely';
import type { Executor } from '../db/database';
import { toIso } from '../db/tables';
import { notFound } from '../errors';
import { PAGE_SIZE, pageOf } from '../http/paging';
import type { Services } from '../services';
import { tellBothSides } from './messages';
import { lockChat } from './participants';

const ARCHIVE_AFTER = 30 * DAY;
export const CHAT_CURSOR = /^\d{1,15}\.[\w-]{1,64}$/;

const ownedChats = (db: Executor, ownerId: string) =>
  db
    .selectFrom('chats')
    .innerJoin('tags', 'tags.id', 'chats.tagId')
    .leftJoin('messages', (join) =>
      join.onRef('messages.chatId', '=', 'chats.id').onRef('messages.seq', '=', 'chats.lastSeq'),
    )
    .select(['chats.id', 'tagId', 'name', 'itemType', 'number', 'status', 'endedAt', 'unread'])
    .select(['chats.createdAt', 'lastMessageAt', 'sender', 'body', 'quickReply'])
    .where('chats.ownerId', '=', ownerId);

function toChat(row: InferResult<ReturnType<typeof ownedChats>>[number], now: number): Chat {
  const { sender, body, quickReply } = row;
  return {
    id: row.id,
    tagId: row.tagId,
    tagName: row.name,
    itemType: row.itemType,
    alias: `Finder ${row.number}`,
    status: row.status,
    archived: row.endedAt !== null && row.endedAt <= now - ARCHIVE_AFTER,
    unread: row.unread,
    lastMessage: sender && body ? { sender, body, quickReply } : null,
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
  return { chats: items.map((row) => toChat(row, now)), next };
}

export function setChatStatus(
  services: Services,
  ownerId: string,
  id: string,
  status: ChatStatus,
): Promise<Chat> {
  return services.db.write(async (tx) => {
    const chat = await lockChat(tx, { side: 'owner', ownerId }, id);
    const now = services.now();
    if (chat.status !== status) {
      const endedAt = status === 'open' ? null : (chat.endedAt ?? now);
      // An ended chat needs no attention, and once archived its badge could not be found.
      const unread = status === 'open' ? chat.unread : 0;
      await tx.updateTable('chats').set({ status, endedAt, unread }).where('id', '=', id).execute();
      tellBothSides(tx, chat, { type: 'session:status', sessionId: id, status });
    }
    return readChat(tx, ownerId, id, now);
  });
}
