import type { FastifyInstance } from 'fastify';
import { demandFreshSignIn } from '../auth/logins';
import { idOf } from '../http/input';
import type { Services } from '../services';
import { deleteAccount, deleteTag } from './deleting';

export function deletionRoutes(app: FastifyInstance, services: Services): void {
  app.delete('/tags/:id', async (request, reply) => {
    await deleteTag(services, request.login.ownerId, idOf(request));
    return reply.code(204).send();
  });

  app.delete('/me', async ({ login }, reply) => {
    demandFreshSignIn(services, login);
    await deleteAccount(services, login.ownerId);
    return reply.code(204).send();
  });
}
