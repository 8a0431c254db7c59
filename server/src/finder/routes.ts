import formBody from '@fastify/formbody';
import { parse as parseCookies } from 'cookie';
import type { FastifyInstance } from 'fastify';
import { refusal } from '../errors';
import { sendRefusal } from '../http/failures';
import type { Services } from '../services';
import { readManifest, scriptRoute } from './assets';
import { chatRoutes } from './chat-routes';
import { refusalFor } from './context';
import { isCrossSite } from './cross-site';
import { wantsPage } from './negotiation';
import { refusalPage } from './notices';
import { pageSender } from './sending';
import { tagRoutes, typedCodeRoute } from './tag-routes';

export async function finderRoutes(app: FastifyInstance, services: Services): Promise<void> {
  const { publicUrl } = services.settings;
  const manifest = readManifest();
  const finder = { services, sendPage: pageSender(manifest, publicUrl) };
  app.decorateRequest('cookies');
  await app.register(formBody);

  // Before the body is read, so that another site's text is never offered as a draft.
  app.addHook('onRequest', (request, reply, done) => {
    request.cookies = parseCookies(request.headers.cookie ?? '');
    reply.header('referrer-policy', 'no-referrer').header('x-robots-tag', 'noindex');
    if (request.method !== 'POST' || !isCrossSite(request, publicUrl)) return done();
    done(refusal('forbidden', 'Another site cannot post this form.'));
  });

  app.setErrorHandler((error, request, reply) => {
    const refused = refusalFor(services, request, error);
    if (!wantsPage(request)) return sendRefusal(reply, refused);
    return finder.sendPage(reply, refusalPage(refused), refused);
  });

  scriptRoute(app, manifest);
  typedCodeRoute(app, finder);
  tagRoutes(app, finder);
  chatRoutes(app, finder);
}
