import { messageSchema } from '@qr-tag/core/message-schema';
import { chatStatusSchema, seenSchema } from '@qr-tag/core/schemas';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { bearerOf, idOf, isSet, parameter, parse } from '../http/input';
import { ID } from '../secrets';
import type { Services } from '../services';
import { CHAT_CURSOR, listChats, readChat } from './inbox';
import { listMessages, markSeen } from './messages';
import type { MessageRange } from './messages';
import { authenticateParticipant, findChat } from './participants';
import { recoverTag, recoverySchema } from './recovery';
import { sendMessage } from './sending';
import { setChatStatus } from './status';

export function inboxRoutes(app: FastifyInstance, services: Services): void {
  app.get('/chats', (request) =>
    listChats(services, request.login.ownerId, {
      tagId: parameter(request, 'tagId', ID),
      archived: isSet(request, 'archived'),
      cursor: parameter(request, 'cursor', CHAT_CURSOR),
    }),
  );

  app.get('/chats/:id', (request) =>
    readChat(services.db, request.login.ownerId, idOf(request), services.now()),
  );

  app.patch('/chats/:id', (request) => {
    const { status } = parse(chatStatusSchema, request.body);
    return setChatStatus(services, request.login.ownerId, idOf(request), status);
  });

  app.post('/tags/:id/recovered', (request) =>
    recoverTag(services, request.login.ownerId, idOf(request), parse(recoverySchema, request.body)),
  );
}

function rangeOf(request: FastifyRequest): MessageRange {
  const before = parameter(request, 'before', /^(?:\d{1,9}|latest)$/);
  if (before) return { before: before === 'latest' ? before : Number(before) };
  const seq = (name: string): string | null => parameter(request, name, /^\d{1,9}$/);
  return { after: Number(seq('cursor') ?? seq('after')) };
}

/** These take the owner's token or the finder's. */
export function messageRoutes(app: FastifyInstance, services: Services): void {
  const participantOf = (request: FastifyRequest) =>
    authenticateParticipant(services, bearerOf(request));

  app.get('/chats/:id/messages', async (request) => {
    const chat = await findChat(services.db, await participantOf(request), idOf(request));
    return listMessages(services.db, chat, rangeOf(request));
  });

  app.post('/chats/:id/messages', async (request, reply) => {
    const sender = await participantOf(request);
    const draft = parse(messageSchema, request.body);
    const { frame, repeated } = await sendMessage(services, sender, idOf(request), draft);
    return reply.code(repeated ? 200 : 201).send(frame.message);
  });

  app.post('/chats/:id/seen', async (request, reply) => {
    const reader = await participantOf(request);
    await markSeen(services, reader, idOf(request), parse(seenSchema, request.body).seq);
    return reply.code(204).send();
  });
}
