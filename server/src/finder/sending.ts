import { hash } from 'node:crypto';
import { assembler } from '@qr-tag/finder/assemble';
import type { Content, Manifest } from '@qr-tag/finder/document';
import type { ServedWords } from '@qr-tag/finder/languages';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Refusal } from '../errors';
import { acceptedEncodings, wordsFor } from './negotiation';

export type Draw = (words: ServedWords, request: FastifyRequest) => Content;

/** Draws a page in the finder's language. A refusal gives it its status. */
export type SendPage = (reply: FastifyReply, draw: Draw, refused?: Refusal) => FastifyReply;

export function pageSender(manifest: Manifest, publicUrl: string): SendPage {
  const assemble = assembler(manifest);
  const policy = [
    "default-src 'none'",
    "script-src 'self'",
    `style-src 'sha256-${hash('sha256', manifest.style, 'base64')}'`,
    "img-src 'self' data:",
    // Safari before 15.4 does not count the page's own socket as 'self'.
    `connect-src 'self' ${publicUrl.replace(/^http/, 'ws')}`,
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');

  return (reply, draw, refused) => {
    const { request } = reply;
    const words = wordsFor(request);
    const gzip = acceptedEncodings(request.headers['accept-encoding']).includes('gzip');
    const page = assemble(words.language, draw(words, request), gzip);
    if (gzip) reply.header('content-encoding', 'gzip');
    if (refused) reply.code(refused.status);
    if (refused?.problem.retryAfter) reply.header('retry-after', refused.problem.retryAfter);
    return reply
      .header('content-security-policy', policy)
      .header('content-type', 'text/html; charset=utf-8')
      .send(page);
  };
}
