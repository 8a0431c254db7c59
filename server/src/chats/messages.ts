import { MINUTE } from '@qr-tag/core/limits';
import type { Message } from '@qr-tag/core/model';
import { QUICK_REPLY_TEXT } from '@qr-tag/core/quick-replies';
import type { MessageDraft, MessageList, ServerFrame } from '@qr-tag/core/wire';
import { sql } from 'kysely';
import { raiseAlert } from '../alerts/alerts';
import type { Executor, Transaction } from '../db/database';
import { query, rows } from '../db/query';
import { toIso } from '../db/tables';
import type { Row } from '../db/tables';
import { rateLimited, Refusal } from '../errors';
import { PAGE_SIZE } from '../http/paging';
import type { Services } from '../services';
import { lockTag, saveActivity } from '../tags/activity';
import { lockChat } from './participants';
import type { Participant } from './participants';

const MESSAGES_PER_MINUTE = 10;

type StoredMessage = Row<'messages'>;
type MessageFrame = Extract<ServerFrame, { type: 'message:new' }>;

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

function toMessage(row: StoredMessage): Message {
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

const selectFirstTry = query(
  (db, { chatId, clientId, sender }: Pick<StoredMessage, 'chatId' | 'clientId' | 'sender'>) =>
    db
      .selectFrom('messages')
      .selectAll()
      .where('chatId', '=', chatId)
      .where('clientId', '=', clientId)
      .where('sender', '=', sender),
);

const selectRange = query(
  (db, { chatId, after, through }: { chatId: string; after: number; through: number }) =>
    db
      .selectFrom('messages')
      .selectAll()
      .where('chatId', '=', chatId)
      .where('seq', '>', after)
      .where('seq', '<=', through)
      .orderBy('seq'),
);

const insertMessage = query(
  (db, { chatId, seq, clientId, sender, body, quickReply, sentAt }: StoredMessage) =>
    db.insertInto('messages').values({ chatId, seq, clientId, sender, body, quickReply, sentAt }),
);

const noteLastMessage = query(
  (db, { id, seq, sentAt, unread }: { id: string; seq: number; sentAt: number; unread: number }) =>
    db
      .updateTable('chats')
      .set({ lastSeq: seq, lastMessageAt: sentAt, unread })
      .where('id', '=', id),
);

/** The tenth message back says when the next one may come. */
async function checkPace(tx: Transaction, chat: Row<'chats'>, now: number): Promise<void> {
  const after = chat.lastSeq - MESSAGES_PER_MINUTE;
  if (after < 0) return;
  const [oldest] = await selectRange(tx, { chatId: chat.id, after, through: after + 1 });
  const wait = (oldest?.sentAt ?? 0) + MINUTE - now;
  if (wait > 0) throw rateLimited('Too many messages at once.', wait);
}

interface Sent {
  /** The message as its sender hears of it. */
  frame: MessageFrame;
  repeated: boolean;
}

/** A repeat stores and announces nothing. */
export function sendMessage(
  services: Services,
  from: Participant,
  chatId: string,
  { clientId, body, quickReply = null }: MessageDraft,
): Promise<Sent> {
  const sender = from.side;
  const tagId = from.side === 'finder' ? from.tagId : null;

  async function store(tx: Transaction): Promise<Sent> {
    const [chat, [firstTry], tagToAlert] = await Promise.all([
      lockChat(tx, from, chatId),
      selectFirstTry(tx, { chatId, clientId, sender }),
      tagId ? lockTag(tx, tagId) : undefined,
    ]);
    const forSender = (message: Message): MessageFrame =>
      sender === 'owner'
        ? { type: 'message:new', message, tagId: chat.tagId, alert: null }
        : { type: 'message:new', message };
    if (firstTry) return { frame: forSender(toMessage(firstTry)), repeated: true };
    if (chat.status !== 'open') throw new ChatEnded(chat);
    const sentAt = services.now();
    await checkPace(tx, chat, sentAt);

    const seq = chat.lastSeq + 1;
    const text = quickReply ? QUICK_REPLY_TEXT[quickReply] : body;
    const row = { chatId, seq, clientId, sender, body: text, quickReply, sentAt };
    const unread = chat.unread + (sender === 'finder' ? 1 : 0);
    await insertMessage(tx, row);
    await noteLastMessage(tx, { id: chatId, seq, sentAt, unread });
    const raised = tagToAlert && (await raiseAlert(tx, tagToAlert, { chatId, city: null }, sentAt));
    if (raised) await saveActivity(tx, tagToAlert, raised.cap);

    const message = toMessage(row);
    tx.tell({ to: `chat:${chatId}`, frame: { type: 'message:new', message } });
    tx.tell({
      to: `owner:${chat.ownerId}`,
      frame: { type: 'message:new', message, tagId: chat.tagId, alert: raised?.alert ?? null },
    });
    return { frame: forSender(message), repeated: false };
  }

  return services.db.write(store, tagId ? [chatId, tagId] : [chatId]);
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
  return {
    messages: (await selectRange(db, { chatId: chat.id, after, through })).map(toMessage),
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
  return services.db.write(
    async (tx) => {
      const chat = await lockChat(tx, reader, chatId);
      const seq = Math.min(through, chat.lastSeq);
      if (seq <= chat[`${reader.side}Seen`]) return;
      const unread = sql<number>`(select count(*) from messages
      where "chatId" = ${chatId} and seq > ${seq} and sender = 'finder')`;
      const change = reader.side === 'owner' ? { ownerSeen: seq, unread } : { finderSeen: seq };
      await rows(tx, (db) => db.updateTable('chats').set(change).where('id', '=', chatId));
      tellBothSides(tx, chat, { type: 'message:seen', sessionId: chatId, by: reader.side, seq });
    },
    [chatId],
  );
}
