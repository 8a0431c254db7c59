import { contactSchema, newTagSchema, tagEditSchema } from '@qr-tag/core/schemas';
import type { FastifyInstance } from 'fastify';
import { writeAsOwner } from '../account/owner-write';
import { idOf, parameter, parse } from '../http/input';
import type { Services } from '../services';
import { findContact, saveContact } from './contact';
import { listTags, readTag } from './reading';
import { createTag, editTag } from './saving';

const contactEditSchema = contactSchema();

export function tagRoutes(app: FastifyInstance, services: Services): void {
  app.get('/tags', (request) =>
    listTags(services, request.login.ownerId, parameter(request, 'cursor', /^\d{1,9}$/)),
  );

  app.post('/tags', async ({ login, body }, reply) => {
    const { tag, repeated } = await createTag(services, login.ownerId, parse(newTagSchema, body));
    return reply.code(repeated ? 200 : 201).send(tag);
  });

  app.get('/tags/:id', (request) =>
    readTag(services, services.db, request.login.ownerId, idOf(request)),
  );

  app.patch('/tags/:id', (request) =>
    editTag(services, request.login.ownerId, idOf(request), parse(tagEditSchema, request.body)),
  );

  app.get('/me/contact', ({ login }) => findContact(services.db, login.ownerId));

  app.patch('/me/contact', ({ login, body }) => {
    const edit = parse(contactEditSchema, body);
    return writeAsOwner(services, login.ownerId, async (tx, { id }, now) => {
      await saveContact(tx, id, now, edit);
      return findContact(tx, id);
    });
  });
}
