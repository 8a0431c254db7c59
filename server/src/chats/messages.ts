import { messageText } from '@qr-tag/core/message-text';
import type { Alert, Message, MessageContent, Side } from '@qr-tag/core/model';
import { conversation as english } from '@qr-tag/core/locales/en/conversation';
import type { MessageDraft, MessageList, ServerFrame } from '@qr-tag/core/wire';
import { sql } from 'kysely';
import { queueReplyEmails } from '../alerts/finder-replies';
import type { Executor, Transaction } from '../db/database';
import { toIso } from '../db/tables';
import type { Row } from '../db/tables';
import { insertEach, updateEach } from '../db/write-each';
import { Refusal } from '../errors';
import { PAGE_SIZE } from '../http/paging';
import type { Services } from '../services';
import { lockChat } from './participants';
import type { Participant } from './participants';

const NEW_MESSAGE = {
  chatId: 'text',
  seq: 'bigint',
  clientId: 'text',
  sender: 'text',
  body: 'text',
  quickReply: 'text',
  whereabouts: 'text',
  sentAt: 'bigint',
} as const;
const LAST_MESSAGE = { lastSeq: 'bigint', lastMessageAt: 'bigint', unread: 'bigint' } as const;

export class ChatEnded extends Refusal {
  readonly frame: ServerFrame;

  constructor({ id, status }: Row<'chats'>) {
    super({ code: 'chat_ended', message: 'This conversation has ended' });
    this.frame = { type: 'session:status', sessionId: id, status };
  }
}

export function tellBothSides(tx: Transaction, chat: Row<'chats'>, frame: ServerFrame): void {
  tx.tell({ to: `chat:${chat.firstChatId}`, frame });
  tx.tell({ to: `owner:${chat.ownerId}`, frame });
}

export function toContent({
  body,
  quickReply,
  whereabouts,
}: Pick<Row<'messages'>, keyof MessageContent>): MessageContent {
  return whereabouts
    ? { body, quickReply, whereabouts: JSON.parse(whereabouts) }
    : { body, quickReply };
}

export function toMessage(row: Row<'messages'>): Message {
  const { chatId, seq, clientId, sender } = row;
  const sentAt = toIso(row.sentAt);
  return {
    id: `${chatId}-${seq}`,
    sessionId: chatId,
    seq,
    clientId,
    sender,
    ...toContent(row),
    sentAt,
  };
}

/** Numbers a message and notes it on the locked chat's row. `saveMessages` then stores both. */
export function appendMessage(
  chat: Row<'chats'>,
  sender: Side,
  draft: MessageDraft,
  sentAt: number,
): Row<'messages'> {
  chat.lastMessageAt = sentAt;
  if (sender === 'finder') chat.unread++;
  return {
    chatId: chat.id,
    seq: ++chat.lastSeq,
    clientId: draft.clientId,
    sender,
    body: messageText(english, draft),
    quickReply: draft.quickReply ?? null,
    whereabouts: draft.whereabouts ? JSON.stringify(draft.whereabouts) : null,
    sentAt,
  };
}

export async function saveMessages(
  tx: Transaction,
  chats: Row<'chats'>[],
  added: Row<'messages'>[],
): Promise<void> {
  await insertEach(tx, 'messages', NEW_MESSAGE, added).execute();
  await updateEach(tx, 'chats', LAST_MESSAGE, chats);
  await queueReplyEmails(tx, chats, added);
}

export function announceMessage(
  tx: Transaction,
  { firstChatId, ownerId, tagId }: Row<'chats'>,
  message: Message,
  alert: Alert | null,
): void {
  tx.tell({ to: `chat:${firstChatId}`, frame: { type: 'message:new', message } });
  tx.tell({ to: `owner:${ownerId}`, frame: { type: 'message:new', message, tagId, alert } });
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
