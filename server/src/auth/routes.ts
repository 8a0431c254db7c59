import {
  codeRequestSchema,
  linkSchema,
  revocationSchema,
  typedCodeSchema,
} from '@qr-tag/core/account';
import type { LoginList } from '@qr-tag/core/account';
import type { FastifyInstance } from 'fastify';
import { badFields } from '../errors';
import { idOf, parse } from '../http/input';
import { hashToken, isId } from '../secrets';
import type { Services } from '../services';
import { deviceOf } from './device';
import { askToChangeEmail, changeEmail } from './email-change';
import { signInByMail, signInMailer } from './email-link';
import { extendLogin, issueToken } from './logins';
import { tryCode } from './mailed-codes';
import { listDevices, signOut, signOutDevice, signOutOthers } from './signed-in-devices';
import { socialRoutes } from './social-routes';

/** The routes for someone who is not signed in. */
export function signInRoutes(app: FastifyInstance, services: Services): void {
  const mailSignIn = signInMailer(services);

  app.post('/auth/email-link', async ({ body, raw }, reply) => {
    const requested = await mailSignIn(
      parse(codeRequestSchema, body),
      services.callerOf(raw).network,
    );
    return reply.code(202).send(requested);
  });

  app.post('/auth/verify', async ({ body, headers }) => {
    const isTyped = ['code', 'requestId'].some((field) => field in Object(body));
    const proof = isTyped ? parse(typedCodeSchema, body) : parse(linkSchema, body);
    const hash =
      'token' in proof ? hashToken(proof.token.trim()) : await tryCode(services, proof, null);
    const arrival = { device: deviceOf(headers['user-agent']), language: proof.language };
    return issueToken(services, await signInByMail(services, hash, arrival));
  });

  app.post('/auth/revoke', async ({ body }, reply) => {
    const { sid } = parse(revocationSchema, body);
    if (!isId(sid)) throw badFields({ sid: 'Give the sid claim of a session token.' });
    await signOut(services, sid);
    return reply.code(204).send();
  });

  socialRoutes(app, services);
}

/** The routes with which an owner looks after their sign-ins. */
export function loginRoutes(app: FastifyInstance, services: Services): void {
  app.post('/auth/refresh', async ({ login, headers }) =>
    issueToken(services, await extendLogin(services, login, deviceOf(headers['user-agent']))),
  );

  app.post('/auth/sign-out', async ({ login }, reply) => {
    await signOut(services, login.loginId);
    return reply.code(204).send();
  });

  app.get('/me/logins', async ({ login }): Promise<LoginList> => ({
    logins: await listDevices(services, login),
  }));

  app.delete('/me/logins', async ({ login }, reply) => {
    await signOutOthers(services, login);
    return reply.code(204).send();
  });

  app.delete('/me/logins/:id', async (request, reply) => {
    await signOutDevice(services, request.login, idOf(request));
    return reply.code(204).send();
  });

  app.post('/me/email', async ({ login, body, raw }, reply) => {
    const request = parse(codeRequestSchema, body);
    const { network } = services.callerOf(raw);
    return reply.code(202).send(await askToChangeEmail(services, login, request, network));
  });

  app.post('/me/email/verify', ({ login, body }) =>
    changeEmail(services, login, parse(typedCodeSchema, body)),
  );
}
