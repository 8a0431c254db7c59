/** One-click unsubscribing from alert emails, as RFC 8058 describes it. */
import type { FastifyInstance } from 'fastify';
import { updateUser } from '../account/users';
import { notFound } from '../errors';
import { idInLinkKey, isSameLinkKey, linkKey } from '../mail/link-keys';
import type { Services } from '../services';

/** Whoever reads an address that the owner has left behind can no longer silence their alerts. */
const keyFor = ({ keys }: Services, ownerId: string, email: string): string =>
  linkKey(keys, ownerId, `unsubscribe ${email}`);

export function unsubscribeUrl(services: Services, ownerId: string, email: string): string {
  return `${services.settings.publicUrl}/alerts/unsubscribe/${keyFor(services, ownerId, email)}`;
}

/** It needs a plugin of its own, since it takes a body of any type. */
export async function unsubscribeRoutes(app: FastifyInstance, services: Services): Promise<void> {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));

  // Mail scanners open links, and so do mail programs that cannot post.
  app.get('/alerts/unsubscribe/:key', (_request, reply) => reply.redirect('/app/settings'));

  app.post<{ Params: { key: string } }>(
    '/alerts/unsubscribe/:key',
    async ({ params: { key } }, reply) => {
      const id = idInLinkKey(key);
      const user = await services.db
        .selectFrom('users')
        .select('email')
        .where('id', '=', id)
        .executeTakeFirst();
      if (!user?.email || !isSameLinkKey(key, keyFor(services, id, user.email)))
        throw notFound('link');
      await services.db.write((tx) => updateUser(tx, id, { emailAlerts: 0 }));
      return reply.code(204).send();
    },
  );
}
