import type { HeldChat } from '@qr-tag/finder/scene';
import type { FastifyReply } from 'fastify';
import { noteLanguage } from '../chats/language';
import { currentChat } from '../chats/participants';
import { refusal } from '../errors';
import { replyEmailOf } from '../reply-emails/addresses';
import type { Services } from '../services';
import { setTagCookie } from './cookies';
import { languageOf } from './negotiation';
import { rememberBrowser } from './visit';
import type { Visit } from './visit';

/** Names each field, since the row also holds the owner's id. */
export async function toHeldChat(
  { db }: Services,
  chat: NonNullable<Visit['chat']>,
): Promise<HeldChat> {
  const { id, finderToken, status, finderSeen } = chat;
  const { replies } = await db
    .selectFrom('messages')
    .select((row) => row.fn.countAll().as('replies'))
    .where('chatId', '=', id)
    .where('seq', '>', finderSeen)
    .where('sender', '=', 'owner')
    .executeTakeFirstOrThrow();
  const replyEmail = chat.replyByEmail ? await replyEmailOf(db, id) : null;
  return { id, finderToken, status, unread: Number(replies), replyEmail: replyEmail ?? undefined };
}

/** Gives this browser the chat of a private link. */
export async function resumeByLink(
  services: Services,
  reply: FastifyReply,
  visit: Visit,
  finderToken: string,
): Promise<HeldChat> {
  const { tag, chat } = visit;
  // Trading a blocked chat for a closed one would let the browser start over.
  if (chat?.status === 'blocked') return toHeldChat(services, chat);
  const linked = await currentChat(services.db, finderToken);
  if (linked?.tagId !== tag.id) throw refusal('unauthorized', 'This link opens no conversation.');
  rememberBrowser(services, reply, visit);
  setTagCookie(services, reply, tag.shortCode, 'chat', finderToken);
  await noteLanguage(services, linked, languageOf(reply.request));
  return toHeldChat(services, { ...linked, finderToken });
}
