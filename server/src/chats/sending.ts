import { MINUTE } from '@qr-tag/core/limits';
import { phrase } from '@qr-tag/core/locales/phrase';
import type { Message } from '@qr-tag/core/model';
import type { MessageDraft, ServerFrame } from '@qr-tag/core/wire';
import { sql } from 'kysely';
import { RaisedAlerts } from '../alerts/alerts';
import { batchedWrite } from '../db/batches';
import type { Outcomes } from '../db/batches';
import type { Transaction } from '../db/database';
import { tableOf } from '../db/lists';
import type { Row } from '../db/tables';
import { badFields, notFound, rateLimited } from '../errors';
import { waitLeft } from '../limits/waits';
import type { Services } from '../services';
import { lockTags, saveActivity } from '../tags/activity';
import { announceMessage, appendMessage, ChatEnded, saveMessages, toMessage } from './messages';
import { lockChats, takesPart } from './participants';
import type { Participant } from './participants';
import { hasLostPlace, retakePlace } from './places';

const MESSAGES_PER_MINUTE = 10;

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
  const firstTries = sendings.map(({ from, chatId, draft }) => ({
    chatId,
    clientId: draft.clientId,
    sender: from.side,
  }));
  const paceSetters = [...chats.values()].flatMap(({ id, lastSeq }) =>
    sendings
      .filter(({ chatId }) => chatId === id)
      .map((_, ahead) => ({ chatId: id, seq: lastSeq + 1 + ahead - MESSAGES_PER_MINUTE }))
      .filter(({ seq }) => seq > 0),
  );
  const messages = tx.selectFrom('messages').selectAll();
  const retried = tableOf(firstTries, { chatId: 'text', clientId: 'text', sender: 'text' });
  const pacing = tableOf(paceSetters, { chatId: 'text', seq: 'bigint' });
  return messages
    .where(sql`("chatId", "clientId", sender)`, 'in', retried)
    .unionAll(messages.where(sql`("chatId", seq)`, 'in', pacing))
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

  async function decide({ from, chatId, draft }: Sending): Promise<Sent | Error> {
    const chat = chats.get(chatId);
    if (!chat || !takesPart(from, chat)) return notFound('chat');
    const sender = from.side;
    if (draft.whereabouts && sender === 'owner')
      return badFields({ whereabouts: 'Only a finder sends these.' });
    const earlier = known.filter((row) => row.chatId === chatId);
    const firstTry = earlier.find(
      (row) => row.clientId === draft.clientId && row.sender === sender,
    );
    if (firstTry) return { frame: forSender(chat, toMessage(firstTry)), repeated: true };
    if (chat.status !== 'open') return new ChatEnded(chat);

    // The tenth message back says when the next one may come.
    const paceSetter = earlier.find((row) => row.seq === chat.lastSeq + 1 - MESSAGES_PER_MINUTE);
    const wait = paceSetter ? waitLeft(paceSetter.sentAt, MINUTE, sentAt) : 0;
    if (wait > 0) return rateLimited(phrase('errors.tooManyMessages'), wait);
    const tag = sender === 'finder' ? tags.get(chat.tagId) : undefined;
    const noPlace = tag && hasLostPlace(chat, sentAt) && (await retakePlace(tx, chat, sentAt));
    if (noPlace) return noPlace;

    const row = appendMessage(chat, sender, draft, sentAt);
    known.push(row);
    added.push(row);
    const alert = tag ? alerts.raise(tag, { chatId, city: null, again: 0 }) : null;
    const message = toMessage(row);
    announceMessage(tx, chat, message, alert);
    return { frame: forSender(chat, message), repeated: false };
  }

  const outcomes: Outcomes<Sent> = [];
  for (const sending of sendings) outcomes.push(await decide(sending));
  if (added.length > 0) {
    await saveMessages(tx, [...chats.values()], added);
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
