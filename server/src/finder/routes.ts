import formBody from '@fastify/formbody';
import { chatPath, tagPath } from '@qr-tag/finder/visit';
import { parse as parseCookies } from 'cookie';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { refusal } from '../errors';
import { sendRefusal } from '../http/failures';
import type { Services } from '../services';
import { readManifest, scriptRoute } from './assets';
import { chatRoutes, formField } from './chat-routes';
import { codeOf, refusalFor } from './context';
import { isCrossSite } from './cross-site';
import { wantsPage } from './negotiation';
import { refusedContent } from './screens';
import { pageSender } from './sending';
import { tagRoutes, typedCodeRoute } from './tag-routes';

/** Where "Retry" leads, and the message that was lost on its way, if any. */
function wayBack(request: FastifyRequest): Parameters<typeof refusedContent>[2] {
  const code = codeOf(request);
  if (!code) return { retryPath: '/', unsent: null };
  const draft = { text: formField(request, 'body'), formId: formField(request, 'formId') };
  const retryPath = request.routeOptions.url === '/t/:shortCode' ? tagPath(code) : chatPath(code);
  return { retryPath, unsent: draft.text ? { code, draft } : null };
}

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
    const way = wayBack(request);
    return finder.sendPage(reply, (words) => refusedContent(words, refused.problem, way), refused);
  });

  scriptRoute(app, manifest);
  typedCodeRoute(app, finder);
  tagRoutes(app, finder);
  chatRoutes(app, finder);
}
