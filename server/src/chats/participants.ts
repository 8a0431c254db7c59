import { sql } from 'kysely';
import { authenticateOwner } from '../auth/logins';
import type { Executor, Transaction } from '../db/database';
import { listOf } from '../db/lists';
import type { Row } from '../db/tables';
import { notFound, refusal } from '../errors';
import { hashToken } from '../secrets';
import type { Services } from '../services';

/** A finder is one browser at one tag, and takes part in every chat that it started there. */
export type Participant =
  { side: 'owner'; ownerId: string } | { side: 'finder'; firstChatId: string; tagId: string };

export const finderOf = ({ firstChatId, tagId }: Row<'chats'>): Participant => ({
  side: 'finder',
  firstChatId,
  tagId,
});

export async function findChatByToken(db: Executor, token: string): Promise<Row<'chats'> | null> {
  const tokenHash = hashToken(token);
  const opened = db
    .selectFrom('chats')
    .select('id')
    .where('tokenHash', '=', tokenHash)
    .unionAll(
      db.selectFrom('mailedTokens').select('chatId as id').where('tokenHash', '=', tokenHash),
    );
  const chat = await db
    .selectFrom('chats')
    .innerJoin('users', 'users.id', 'chats.ownerId')
    .selectAll('chats')
    .where('chats.id', '=', opened)
    .where('users.deletedAt', 'is', null)
    .executeTakeFirst();
  return chat ?? null;
}

/** The chat that a token's holder is in now: their open one, or else the last with a message. */
export async function currentChat(db: Executor, token: string): Promise<Row<'chats'> | null> {
  const own = await findChatByToken(db, token);
  if (!own || own.status === 'open') return own;
  const current = await db
    .selectFrom('chats')
    .selectAll()
    .where('firstChatId', '=', own.firstChatId)
    .orderBy(sql`status = 'open' desc, "lastSeq" > 0 desc, number desc`)
    .limit(1)
    .executeTakeFirst();
  return current ?? null;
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

export function takesPart(who: Participant, chat: Row<'chats'>): boolean {
  return who.side === 'owner' ? chat.ownerId === who.ownerId : chat.firstChatId === who.firstChatId;
}

function onlyFor(who: Participant, chat: Row<'chats'> | undefined): Row<'chats'> {
  if (!chat || !takesPart(who, chat)) throw notFound('chat');
  return chat;
}

export async function findChat(db: Executor, who: Participant, id: string): Promise<Row<'chats'>> {
  return onlyFor(
    who,
    await db.selectFrom('chats').selectAll().where('id', '=', id).executeTakeFirst(),
  );
}

/** Takes the chats' rows, so that one write at a time numbers and limits a chat's messages. */
export async function lockChats(
  tx: Transaction,
  ids: string[],
): Promise<Map<string, Row<'chats'>>> {
  const chats = await tx
    .selectFrom('chats')
    .selectAll()
    .where('id', 'in', listOf(ids))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return new Map(chats.map((chat) => [chat.id, chat]));
}

export async function lockChat(
  tx: Transaction,
  who: Participant,
  id: string,
): Promise<Row<'chats'>> {
  return onlyFor(who, (await lockChats(tx, [id])).get(id));
}
