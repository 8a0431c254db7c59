import type { FinderChat } from '@qr-tag/core/wire';
import type { HeldChat } from '@qr-tag/finder/scene';
import type { FastifyReply } from 'fastify';
import { currentChat } from '../chats/participants';
import type { Executor } from '../db/database';
import { refusal } from '../errors';
import type { Services } from '../services';
import { setTagCookie } from './cookies';
import { rememberBrowser } from './visit';
import type { Visit } from './visit';

const countReplies = (db: Executor, { id, finderSeen }: { id: string; finderSeen: number }) =>
  db
    .selectFrom('messages')
    .select((row) => row.fn.countAll().as('replies'))
    .where('chatId', '=', id)
    .where('seq', '>', finderSeen)
    .where('sender', '=', 'owner')
    .execute();

/** Names each field, since the row also holds the owner's id. */
export async function toHeldChat(
  { db }: Services,
  chat: NonNullable<Visit['chat']>,
): Promise<HeldChat> {
  const [counted] = await countReplies(db, chat);
  const { id, finderToken, status } = chat;
  return { id, finderToken, status, unread: Number(counted?.replies) };
}

/** Gives this browser the chat of a private link. */
export async function resumeByLink(
  services: Services,
  reply: FastifyReply,
  visit: Visit,
  finderToken: string,
): Promise<FinderChat> {
  const { tag, chat } = visit;
  // Trading a blocked chat for a closed one would let the browser start over.
  if (chat?.status === 'blocked') {
    return { id: chat.id, finderToken: chat.finderToken };
  }
  const linked = await currentChat(services.db, finderToken);
  if (linked?.tagId !== tag.id) throw refusal('unauthorized', 'This link opens no conversation.');
  rememberBrowser(services, reply, visit);
  setTagCookie(services, reply, tag.shortCode, 'chat', finderToken);
  return { id: linked.id, finderToken };
}
