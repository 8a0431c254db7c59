import { contactSchema, profileSchema } from '@qr-tag/core/schemas';
import type { FastifyInstance } from 'fastify';
import { parse } from '../http/input';
import type { Services } from '../services';
import { findContact, saveContact } from './contact';
import { deleteAccount } from './deletion';
import { writeAsOwner } from './owner-write';
import { findUser, toUser, updateProfile } from './users';

const contactEditSchema = contactSchema();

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

  app.delete('/me', async ({ login }, reply) => {
    await deleteAccount(services, login.ownerId);
    return reply.code(204).send();
  });

  app.get('/me/contact', ({ login }) => findContact(services.db, login.ownerId));

  app.patch('/me/contact', ({ login, body }) => {
    const edit = parse(contactEditSchema, body);
    return writeAsOwner(services, login.ownerId, async (tx, { id }, now) => {
      await saveContact(tx, id, now, edit);
      return findContact(tx, id);
    });
  });
}
