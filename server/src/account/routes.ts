import { profileSchema } from '@qr-tag/core/account';
import type { FastifyInstance } from 'fastify';
import { parse } from '../http/input';
import type { Services } from '../services';
import { writeAsOwner } from './owner-write';
import { findUser, toUser, updateProfile } from './users';

export function accountRoutes(app: FastifyInstance, services: Services): void {
  app.get('/me', async ({ login }) =>
    toUser(await findUser(services.db, login.ownerId), services.now()),
  );

  app.patch('/me', ({ login, body }) => {
    const edit = parse(profileSchema, body);
    return writeAsOwner(services, login.ownerId, async (tx, owner, now) =>
      toUser(await updateProfile(tx, owner, edit), now),
    );
  });
}
