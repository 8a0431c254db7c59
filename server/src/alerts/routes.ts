import type { FastifyInstance } from 'fastify';
import { idOf } from '../http/input';
import type { Services } from '../services';
import { findOwnedTag } from '../tags/reading';
import { markTagsSeen } from './alerts';

export function alertRoutes(app: FastifyInstance, { db }: Services): void {
  app.post('/tags/:id/seen', async (request, reply) => {
    const tag = await findOwnedTag(db, request.login.ownerId, idOf(request));
    if (tag.unseenMails > 0) await db.write((tx) => markTagsSeen(tx, [tag.id]));
    return reply.code(204).send();
  });
}
