import type { FastifyRequest } from 'fastify';

/** True for a POST that another site may have made the finder's browser send. */
export function isCrossSite({ headers, cookies }: FastifyRequest, publicUrl: string): boolean {
  const { 'sec-fetch-site': site, 'content-type': type, origin, host } = headers;
  if (site) return site !== 'same-origin' && site !== 'none';
  // Older browsers, and all of them over plain HTTP, send only Origin. Other programs send neither.
  if (origin === undefined) return false;
  if (origin !== 'null') return origin !== publicUrl && origin.split('://')[1] !== host;
  // Our no-referrer policy blanks the origin of our own posts too. Another site can send
  // neither JSON, which needs a preflight, nor the tag's SameSite cookies.
  return !type?.startsWith('application/json') && !cookies.visit && !cookies.chat;
}
