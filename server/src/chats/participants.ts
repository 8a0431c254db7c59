import { authenticateOwner } from '../auth/logins';
import type { Executor, Transaction } from '../db/database';
import { query } from '../db/query';
import type { Builder } from '../db/query';
import type { Row } from '../db/tables';
import { notFound, refusal } from '../errors';
import { hashToken } from '../secrets';
import type { Services } from '../services';

export type Participant =
  { side: 'owner'; ownerId: string } | { side: 'finder'; chatId: string; tagId: string };

export const finderOf = ({ id, tagId }: Row<'chats'>): Participant => ({
  side: 'finder',
  chatId: id,
  tagId,
});

const byToken = query((db, { tokenHash }: { tokenHash: string }) =>
  db.selectFrom('chats').selectAll().where('tokenHash', '=', tokenHash),
);

export async function findChatByToken(db: Executor, token: string): Promise<Row<'chats'> | null> {
  const [chat] = await byToken(db, { tokenHash: hashToken(token) });
  return chat ?? null;
}

export async function authenticateFinder(db: Executor, token: string): Promise<Row<'chats'>> {
  const chat = await findChatByToken(db, token);
  if (!chat) throw refusal('unauthorized', 'This token opens no conversation.');
  return chat;
}

export async function authenticateParticipant(
  services: Services,
  token: string,
): Promise<Participant> {
  // An owner's token is a JWT, with dots. A finder's has none.
  return token.includes('.')
    ? { side: 'owner', ownerId: (await authenticateOwner(services, token)).ownerId }
    : finderOf(await authenticateFinder(services.db, token));
}

const chatById = (db: Builder, { id }: { id: string }) =>
  db.selectFrom('chats').selectAll().where('id', '=', id);
const selectChat = query(chatById);
const selectChatLocked = query((db, values: { id: string }) =>
  chatById(db, values).forNoKeyUpdate(),
);

function onlyFor(participant: Participant, [chat]: Row<'chats'>[]): Row<'chats'> {
  const takesPart =
    participant.side === 'owner'
      ? chat?.ownerId === participant.ownerId
      : chat?.id === participant.chatId;
  if (!chat || !takesPart) throw notFound('chat');
  return chat;
}

export async function findChat(db: Executor, who: Participant, id: string): Promise<Row<'chats'>> {
  return onlyFor(who, await selectChat(db, { id }));
}

/** Takes the chat's row, so that one write at a time numbers and limits its messages. */
export async function lockChat(
  tx: Transaction,
  who: Participant,
  id: string,
): Promise<Row<'chats'>> {
  return onlyFor(who, await selectChatLocked(tx, { id }));
}
