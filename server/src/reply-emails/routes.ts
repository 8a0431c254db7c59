import type { FinderChat } from '@qr-tag/core/wire';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { authenticateFinder, findChat, finderOf } from '../chats/participants';
import { bearerOf, idOf, parse } from '../http/input';
import type { Services } from '../services';
import { removeReplyEmail, replyEmailSchema, setReplyEmail } from './addresses';

export function replyEmailRoutes(app: FastifyInstance, services: Services): void {
  async function ownChat(request: FastifyRequest): Promise<FinderChat> {
    const finderToken = bearerOf(request);
    const finder = finderOf(await authenticateFinder(services.db, finderToken));
    const { id } = await findChat(services.db, finder, idOf(request));
    return { id, finderToken };
  }

  app.put('/chats/:id/reply-email', async (request, reply) => {
    const chat = await ownChat(request);
    await setReplyEmail(services, chat, parse(replyEmailSchema, request.body).email);
    return reply.code(204).send();
  });

  app.delete('/chats/:id/reply-email', async (request, reply) => {
    await removeReplyEmail(services, (await ownChat(request)).id);
    return reply.code(204).send();
  });
}
