import { MINUTE } from '@qr-tag/core/limits';
import type { Message } from '@qr-tag/core/model';
import { QUICK_REPLY_TEXT } from '@qr-tag/core/quick-replies';
import type { MessageDraft, ServerFrame } from '@qr-tag/core/wire';
import { RaisedAlerts } from '../alerts/alerts';
import { batchedWrite } from '../db/batches';
import type { Outcomes } from '../db/batches';
import type { Transaction } from '../db/database';
import type { Row } from '../db/tables';
import { updateEach } from '../db/update-each';
import { notFound, rateLimited } from '../errors';
import { waitLeft } from '../limits/waits';
import type { Services } from '../services';
import { lockTags, saveActivity } from '../tags/activity';
import { ChatEnded, toMessage } from './messages';
import { lockChats, takesPart } from './participants';
import type { Participant } from './participants';

const MESSAGES_PER_MINUTE = 10;
const LAST_MESSAGE = { lastSeq: 'bigint', lastMessageAt: 'bigint', unread: 'bigint' } as const;

interface Sending {
  from: Participant;
  chatId: string;
  draft: MessageDraft;
}

interface Sent {
  /** The message as its sender hears of it. */
  frame: Extract<ServerFrame, { type: 'message:new' }>;
  repeated: boolean;
}

function forSender({ tagId }: Row<'chats'>, message: Message): Sent['frame'] {
  return message.sender === 'owner'
    ? { type: 'message:new', message, tagId, alert: null }
    : { type: 'message:new', message };
}

/** The stored messages that decide about these: any first try, and those that set each pace. */
function readEarlier(
  tx: Transaction,
  sendings: Sending[],
  chats: Map<string, Row<'chats'>>,
): Promise<Row<'messages'>[]> {
  const firstTries = sendings.map(({ chatId, draft }) => ({ chatId, clientId: draft.clientId }));
  const paceSetters = [...chats.values()].flatMap(({ id, lastSeq }) =>
    sendings
      .filter(({ chatId }) => chatId === id)
      .map((_, ahead) => ({ chatId: id, seq: lastSeq + 1 + ahead - MESSAGES_PER_MINUTE }))
      .filter(({ seq }) => seq > 0),
  );
  return tx
    .selectFrom('messages')
    .selectAll()
    .where((eb) => eb.or([...firstTries, ...paceSetters].map((key) => eb.and(key))))
    .execute();
}

async function storeMessages(
  services: Services,
  tx: Transaction,
  sendings: Sending[],
): Promise<Outcomes<Sent>> {
  const tagIds = sendings.flatMap(({ from }) => (from.side === 'finder' ? from.tagId : []));
  const chatIds = sendings.map(({ chatId }) => chatId);
  const tags = await lockTags(tx, tagIds);
  const chats = await lockChats(tx, chatIds);
  const known = await readEarlier(tx, sendings, chats);

  const sentAt = services.now();
  const alerts = new RaisedAlerts(sentAt);
  const added: Row<'messages'>[] = [];
  const outcomes = sendings.map(({ from, chatId, draft }): Sent | Error => {
    const chat = chats.get(chatId);
    if (!chat || !takesPart(from, chat)) return notFound('chat');
    const { clientId, quickReply = null } = draft;
    const sender = from.side;
    const earlier = known.filter((row) => row.chatId === chatId);
    const firstTry = earlier.find((row) => row.clientId === clientId && row.sender === sender);
    if (firstTry) return { frame: forSender(chat, toMessage(firstTry)), repeated: true };
    if (chat.status !== 'open') return new ChatEnded(chat);

    const seq = chat.lastSeq + 1;
    // The tenth message back says when the next one may come.
    const paceSetter = earlier.find((row) => row.seq === seq - MESSAGES_PER_MINUTE);
    const wait = paceSetter ? waitLeft(paceSetter.sentAt, MINUTE, sentAt) : 0;
    if (wait > 0) return rateLimited('Too many messages at once.', wait);

    const body = quickReply ? QUICK_REPLY_TEXT[quickReply] : draft.body;
    const row = { chatId, seq, clientId, sender, body, quickReply, sentAt };
    known.push(row);
    added.push(row);
    const unread = chat.unread + (sender === 'finder' ? 1 : 0);
    Object.assign(chat, { lastSeq: seq, lastMessageAt: sentAt, unread });
    const tag = sender === 'finder' ? tags.get(chat.tagId) : undefined;
    const alert = tag ? alerts.raise(tag, { chatId, city: null, again: 0 }) : null;

    const message = toMessage(row);
    tx.tell({ to: `chat:${chatId}`, frame: { type: 'message:new', message } });
    tx.tell({
      to: `owner:${chat.ownerId}`,
      frame: { type: 'message:new', message, tagId: chat.tagId, alert },
    });
    return { frame: forSender(chat, message), repeated: false };
  });

  if (added.length > 0) {
    await tx.insertInto('messages').values(added).execute();
    await updateEach(tx, 'chats', LAST_MESSAGE, [...chats.values()]);
    await saveActivity(tx, tags.values());
    await alerts.save(tx);
  }
  return outcomes;
}

const storeMessage = batchedWrite(storeMessages);

/** A repeat stores and announces nothing. */
export function sendMessage(
  services: Services,
  from: Participant,
  chatId: string,
  draft: MessageDraft,
): Promise<Sent> {
  return storeMessage(services, { from, chatId, draft });
}
