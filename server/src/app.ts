import Fastify from 'fastify';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { accountRoutes } from './account/routes';
import { alertRoutes } from './alerts/routes';
import { unsubscribeRoutes } from './alerts/unsubscribing';
import { authenticateOwner } from './auth/logins';
import type { Login } from './auth/logins';
import { loginRoutes, signInRoutes } from './auth/routes';
import { billingRoutes } from './billing/routes';
import { inboxRoutes, messageRoutes } from './chats/routes';
import { deletionRoutes } from './deletion/routes';
import { notFound, unavailable } from './errors';
import { serveFinders } from './finder/routes';
import { acceptJsonBodies } from './http/bodies';
import { MAX_BODY_BYTES, refuseUnreadable, toRefusal } from './http/failures';
import { bearerOf } from './http/input';
import { labelRoutes } from './labels/routes';
import { backgroundJobs } from './operations/jobs';
import type { Jobs } from './operations/jobs';
import { statusRoutes } from './operations/routes';
import ownerApp from './owner-app/routes';
import { serveSockets } from './realtime/sockets';
import { replyEmailRoutes } from './reply-emails/routes';
import { scanRoutes } from './scans/routes';
import type { Services } from './services';
import { tagRoutes } from './tags/routes';
import { severalTagsRoutes } from './tags/several-routes';

declare module 'fastify' {
  interface FastifyInstance {
    jobs: Jobs;
  }
  interface FastifyRequest {
    /** Set on the routes that need an owner. */
    login: Login;
  }
}

/** Sockets included. */
const MAX_CONNECTIONS = 60_000;

const OWNER_ROUTES = [
  loginRoutes,
  accountRoutes,
  billingRoutes,
  tagRoutes,
  severalTagsRoutes,
  alertRoutes,
  scanRoutes,
  labelRoutes,
  inboxRoutes,
  deletionRoutes,
];

/** The whole server, not yet listening and with its jobs not yet started. */
export function buildApp(services: Services): FastifyInstance {
  const { settings, log } = services;
  const answerError = (error: unknown, request: FastifyRequest, reply: FastifyReply): void => {
    const route = `${request.method} ${request.routeOptions.url ?? 'unknown route'}`;
    refuse(reply, toRefusal(error, log, route));
  };
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 30_000,
    // A client that stops reading its answer would otherwise keep its connection for ever.
    connectionTimeout: 60_000,
    return503OnClosing: false,
    frameworkErrors: answerError,
    clientErrorHandler: refuseUnreadable,
  });
  app.server.maxConnections = MAX_CONNECTIONS;
  // Left at its longer default, Node would swap it with the request timeout.
  app.server.headersTimeout = app.server.requestTimeout;
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((_request, reply) => refuse(reply, notFound('address')));
  acceptJsonBodies(app);

  let draining = false;
  const isHttps = settings.publicUrl.startsWith('https:');
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    if (isHttps) reply.header('strict-transport-security', 'max-age=31536000');
    if (draining) refuse(reply, unavailable('The server is restarting.'));
    else done();
  });

  statusRoutes(app, services);
  signInRoutes(app, services);
  messageRoutes(app, services);
  const refuse = serveFinders(app, services);
  replyEmailRoutes(app, services);
  app.register((open) => unsubscribeRoutes(open, services));
  app.register(ownerApp, {
    publicUrl: settings.publicUrl,
    socialIssuer: settings.social?.issuer ?? null,
  });
  app.register(async (owner) => {
    owner.decorateRequest('login');
    owner.addHook('onRequest', async (request) => {
      request.login = await authenticateOwner(services, bearerOf(request));
    });
    for (const routes of OWNER_ROUTES) routes(owner, services);
  });

  const sockets = serveSockets(app.server, services);
  app.decorate('jobs', backgroundJobs(services, sockets));
  app.addHook('preClose', async () => {
    draining = true;
    sockets.close();
    // A connection that was busy when closing began would otherwise idle for over a minute.
    app.server.keepAliveTimeout = 1;
  });
  app.addHook('onClose', async () => {
    await app.jobs.stop();
    await services.close();
  });
  return app;
}
