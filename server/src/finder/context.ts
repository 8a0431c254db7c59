import { readShortCode } from '@qr-tag/core/short-code';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Refusal } from '../errors';
import { toRefusal } from '../http/failures';
import type { Services } from '../services';
import { setTagCookie } from './cookies';
import { chosenLanguage } from './negotiation';
import type { SendPage } from './sending';
import type { Visit } from './visit';

/** What the finder's routes share. */
export interface FinderSite {
  services: Services;
  sendPage: SendPage;
}

export const JSON_ROUTE = { config: { prefersJson: true } };

const typedCode = (request: FastifyRequest): string =>
  (request.params as { shortCode?: string }).shortCode ?? '';

export const codeOf = (request: FastifyRequest): string | null => readShortCode(typedCode(request));

/** Cookies are bound to one spelling of a code, so pages are served under that one alone. */
export const isMisspelt = (request: FastifyRequest, code: string | null): code is string =>
  code !== null && code !== typedCode(request);

export function redirect(reply: FastifyReply, path: string, status = 302): FastifyReply {
  const language = chosenLanguage(reply.request);
  return reply.redirect(language ? `${path}?lang=${language}` : path, status);
}

export function rememberLanguage(services: Services, reply: FastifyReply, { tag }: Visit): void {
  const language = chosenLanguage(reply.request);
  if (language) setTagCookie(services, reply, tag.shortCode, 'lang', language);
}

export function refusalFor({ log }: Services, request: FastifyRequest, error: unknown): Refusal {
  return toRefusal(error, log, `${request.method} ${request.routeOptions.url}`);
}
