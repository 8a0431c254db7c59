import { existsSync, readFileSync } from 'node:fs';
import { SCRIPT_ROUTE } from '@qr-tag/finder/document';
import type { Manifest } from '@qr-tag/finder/document';
import type { FastifyInstance } from 'fastify';
import { notFound, StartupError } from '../errors';
import { packagePath } from '../paths';
import { JSON_ROUTE } from './context';
import { acceptedEncodings } from './negotiation';

export function readManifest(): Manifest {
  const file = packagePath('dist', 'finder', 'manifest.json');
  if (!existsSync(file)) throw new StartupError(`${file} is missing. Run: npm run build`);
  return JSON.parse(readFileSync(file, 'utf8')) as Manifest;
}

/** Held in memory, so that a new build cannot take them from under a running server's pages. */
export function scriptRoute(app: FastifyInstance, manifest: Manifest): void {
  const read = (name: string): Buffer =>
    readFileSync(packagePath('dist', 'finder', 'scripts', name));
  const scripts = new Map(
    Object.values(manifest.scripts).map((name) => [
      name,
      { br: read(`${name}.br`), gzip: read(`${name}.gz`), plain: read(name) },
    ]),
  );

  app.get<{ Params: { name: string } }>(`${SCRIPT_ROUTE}/:name`, JSON_ROUTE, (request, reply) => {
    const script = scripts.get(request.params.name);
    if (!script) throw notFound('script');
    const accepted = acceptedEncodings(request.headers['accept-encoding']);
    const encoding = (['br', 'gzip'] as const).find((each) => accepted.includes(each));
    if (encoding) reply.header('content-encoding', encoding);
    return reply
      .header('cache-control', 'public, max-age=31536000, immutable')
      .header('vary', 'Accept-Encoding')
      .type('text/javascript; charset=utf-8')
      .send(script[encoding ?? 'plain']);
  });
}
