import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import path from 'node:path';
import { packagePath } from '../paths';
import { WORKER_FILE, workerScript } from './offline';
import { contentSecurityPolicy, type AppOrigins } from './policy';

export interface OwnerAppOptions extends AppOrigins {
  /** The app's web export; dist/app unless given. */
  directory?: string;
}

/** Metro puts a hash of the content in the name of each bundle and asset. */
const HASHED_NAME = /[-.][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Serves the owner app's web build at /app. Any path that names no file is one of its screens. */
export default async function ownerAppRoutes(
  server: FastifyInstance,
  { directory = packagePath('dist', 'app'), ...origins }: OwnerAppOptions,
): Promise<void> {
  await server.register(fastifyStatic, {
    root: directory,
    serve: false,
    preCompressed: true,
    dotfiles: 'ignore',
    // Both come from size and date, which two releases of index.html can share.
    etag: false,
    lastModified: false,
  });
  const headers = {
    'content-security-policy': contentSecurityPolicy(origins),
    'x-frame-options': 'DENY',
    'x-content-type-options': 'nosniff',
    'x-robots-tag': 'noindex',
    'referrer-policy': 'no-referrer',
    vary: 'Accept-Encoding',
  };

  function serve(request: FastifyRequest<{ Params: { '*'?: string } }>, reply: FastifyReply) {
    const wanted = request.params['*'] ?? '';
    const file = path.extname(wanted) ? wanted : 'index.html';
    const caching = HASHED_NAME.test(file) ? { maxAge: '1y', immutable: true } : { maxAge: 0 };
    return reply.headers(headers).sendFile(file, caching);
  }
  server.get(`/app/${WORKER_FILE}`, async (_request, reply) =>
    reply
      // Its own folder is /app/, which leaves out the app's first screen at /app.
      .headers({ ...headers, 'cache-control': 'no-cache', 'service-worker-allowed': '/app' })
      .type('text/javascript')
      .send(await workerScript(directory, headers)),
  );
  server.get('/app', serve);
  server.get('/app/*', serve);
}
