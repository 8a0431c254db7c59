import { emailLinkSchema, socialSchema, verifySchema } from '@qr-tag/core/schemas';
import type { FastifyInstance } from 'fastify';
import { parse } from '../http/input';
import type { Services } from '../services';
import { mailSignInLink, signInWithLink } from './email-link';
import { extendLogin, issueToken, signOut } from './logins';
import { issueOneTimeToken } from './one-time-tokens';
import { socialSignIn } from './social';

export function signInRoutes(app: FastifyInstance, services: Services): void {
  const signInWithIdToken = socialSignIn(services);

  app.post('/auth/email-link', async (request, reply) => {
    const { email } = parse(emailLinkSchema, request.body);
    await mailSignInLink(services, email, services.callerOf(request.raw).network);
    return reply.code(202).send({});
  });

  app.post('/auth/verify', async (request) => {
    const { token } = parse(verifySchema, request.body);
    return issueToken(services, await signInWithLink(services, token));
  });

  app.post('/auth/nonce', async (request) => ({
    nonce: await issueOneTimeToken(services, services.callerOf(request.raw).network, null),
  }));

  app.post('/auth/social', async (request) => {
    const { idToken } = parse(socialSchema, request.body);
    return issueToken(services, await signInWithIdToken(idToken));
  });
}

export function loginRoutes(app: FastifyInstance, services: Services): void {
  app.post('/auth/refresh', async ({ login }) =>
    issueToken(services, await extendLogin(services, login)),
  );

  app.post('/auth/sign-out', async ({ login }, reply) => {
    await signOut(services, login);
    return reply.code(204).send();
  });
}
