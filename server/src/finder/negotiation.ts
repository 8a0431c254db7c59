import { isLanguage } from '@qr-tag/core/languages';
import type { Language } from '@qr-tag/core/languages';
import { WORDS } from '@qr-tag/finder/languages';
import type { ServedWords } from '@qr-tag/finder/languages';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The route answers JSON to a caller that names no type. */
    prefersJson?: boolean;
  }
}

const REMEMBERED_HEADERS = 1000;
const LONGEST_HEADER = 200;

/** Browsers send few distinct values, and parsing one takes a good part of a scan's time. */
function remembered<Value>(parse: (header: string) => Value): (header?: string) => Value {
  const known = new Map<string, Value>();
  return (header = '') => {
    if (header.length > LONGEST_HEADER) return parse(header.slice(0, LONGEST_HEADER));
    let value = known.get(header);
    if (value === undefined) {
      if (known.size >= REMEMBERED_HEADERS) known.clear();
      known.set(header, (value = parse(header)));
    }
    return value;
  };
}

const browserLanguage = remembered((header): Language => {
  const wanted = new Negotiator({ headers: { 'accept-language': header } }).languages();
  return wanted.map((tag) => tag.split('-')[0]?.toLowerCase()).find(isLanguage) ?? 'en';
});

export const acceptedEncodings = remembered((header) =>
  new Negotiator({ headers: { 'accept-encoding': header } }).encodings(['br', 'gzip']),
);

/** Beside the code form, the switch submits that form, so that what was typed is kept. */
export const isSwitchingLanguage = (request: FastifyRequest): boolean =>
  'switch' in (request.query as object);

/** The language that the finder has just picked with the switch. */
export function chosenLanguage(request: FastifyRequest): Language | null {
  const query = request.query as Record<string, unknown>;
  const chosen = query.switch ?? query.lang;
  return isLanguage(chosen) ? chosen : null;
}

export function languageOf(request: FastifyRequest): Language {
  const { lang } = request.cookies;
  return (
    chosenLanguage(request) ??
    (isLanguage(lang) ? lang : browserLanguage(request.headers['accept-language']))
  );
}

export const wordsFor = (request: FastifyRequest): ServedWords => WORDS[languageOf(request)];

export function wantsPage(request: FastifyRequest): boolean {
  const { accept = '' } = request.headers;
  if (accept.includes('text/html')) return true;
  return !accept.includes('application/json') && !request.routeOptions.config.prefersJson;
}
