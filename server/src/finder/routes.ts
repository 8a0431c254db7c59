import formBody from '@fastify/formbody';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { refusal } from '../errors';
import type { Refusal } from '../errors';
import { sendRefusal } from '../http/failures';
import type { Services } from '../services';
import { prepareForFinder, refuseOrGuide } from './addresses';
import { readManifest, scriptRoute } from './assets';
import { chatRoutes } from './chat-routes';
import { codeOf, refusalFor } from './context';
import { isCrossSite } from './cross-site';
import { wantsPage } from './negotiation';
import { noTagPage, refusalPage } from './notices';
import { pageSender } from './sending';
import { tagRoutes, typedCodeRoute } from './tag-routes';

/** Returns the function with which the rest of the server answers a refusal. */
export function serveFinders(
  root: FastifyInstance,
  services: Services,
): (reply: FastifyReply, refused: Refusal) => FastifyReply {
  const { publicUrl } = services.settings;
  const manifest = readManifest();
  const site = { services, sendPage: pageSender(manifest, publicUrl) };
  root.decorateRequest('cookies');

  root.register(async (app) => {
    await app.register(formBody);

    // Before the body is read, so that another site's text is never offered as a draft.
    app.addHook('onRequest', (request, reply, done) => {
      prepareForFinder(reply);
      if (request.method !== 'POST' || !isCrossSite(request, publicUrl)) return done();
      done(refusal('forbidden', 'Another site cannot post this form.'));
    });

    app.setErrorHandler((error, request, reply) => {
      const refused = refusalFor(services, request, error);
      if (!wantsPage(request)) return sendRefusal(reply, refused);
      const isSlip = refused.status === 404 && !codeOf(request);
      return site.sendPage(reply, isSlip ? noTagPage('slip') : refusalPage(refused), refused);
    });

    scriptRoute(app, manifest);
    typedCodeRoute(app, site);
    tagRoutes(app, site);
    chatRoutes(app, site);
  });
  return (reply, refused) => refuseOrGuide(site, reply, refused);
}
