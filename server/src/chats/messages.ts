import type { Message } from '@qr-tag/core/model';
import type { MessageList, ServerFrame } from '@qr-tag/core/wire';
import { sql } from 'kysely';
import type { Executor, Transaction } from '../db/database';
import { toIso } from '../db/tables';
import type { Row } from '../db/tables';
import { Refusal } from '../errors';
import { PAGE_SIZE } from '../http/paging';
import type { Services } from '../services';
import { lockChat } from './participants';
import type { Participant } from './participants';

export class ChatEnded extends Refusal {
  readonly frame: ServerFrame;

  constructor({ id, status }: Row<'chats'>) {
    super({ code: 'chat_ended', message: 'This conversation has ended' });
    this.frame = { type: 'session:status', sessionId: id, status };
  }
}

export function tellBothSides(tx: Transaction, chat: Row<'chats'>, frame: ServerFrame): void {
  tx.tell({ to: `chat:${chat.id}`, frame });
  tx.tell({ to: `owner:${chat.ownerId}`, frame });
}

export function toMessage(row: Row<'messages'>): Message {
  const { chatId, seq, clientId, sender, body, quickReply } = row;
  const sentAt = toIso(row.sentAt);
  return {
    id: `${chatId}-${seq}`,
    sessionId: chatId,
    seq,
    clientId,
    sender,
    body,
    quickReply,
    sentAt,
  };
}

export type MessageRange = { after: number } | { before: number | 'latest' };

export async function listMessages(
  db: Executor,
  chat: Row<'chats'>,
  range: MessageRange,
): Promise<MessageList> {
  // Numbers have no gaps, so a page is a range of them.
  const isForward = 'after' in range;
  const wanted = isForward
    ? range.after + PAGE_SIZE
    : range.before === 'latest'
      ? chat.lastSeq
      : range.before - 1;
  const through = Math.min(wanted, chat.lastSeq);
  const after = isForward ? range.after : through - PAGE_SIZE;
  const found = await db
    .selectFrom('messages')
    .selectAll()
    .where('chatId', '=', chat.id)
    .where('seq', '>', after)
    .where('seq', '<=', through)
    .orderBy('seq')
    .execute();
  return {
    messages: found.map(toMessage),
    next: isForward && through < chat.lastSeq ? String(through) : null,
    status: chat.status,
    seen: { owner: chat.ownerSeen, finder: chat.finderSeen },
  };
}

export function markSeen(
  services: Services,
  reader: Participant,
  chatId: string,
  through: number,
): Promise<void> {
  return services.db.write(async (tx) => {
    const chat = await lockChat(tx, reader, chatId);
    const seq = Math.min(through, chat.lastSeq);
    if (seq <= chat[`${reader.side}Seen`]) return;
    const unread = sql<number>`(select count(*) from messages
      where "chatId" = ${chatId} and seq > ${seq} and sender = 'finder')`;
    const change = reader.side === 'owner' ? { ownerSeen: seq, unread } : { finderSeen: seq };
    await tx.updateTable('chats').set(change).where('id', '=', chatId).execute();
    tellBothSides(tx, chat, { type: 'message:seen', sessionId: chatId, by: reader.side, seq });
  });
}
