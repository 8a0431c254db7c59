/** Every cookie is bound to one tag's path, so nothing a browser sends links two tags. */
import { timingSafeEqual } from 'node:crypto';
import { DAY, SECOND } from '@qr-tag/core/limits';
import type { FastifyReply } from 'fastify';
import type { Services } from '../services';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the finder's routes. */
    cookies: Record<string, string | undefined>;
  }
}

const COOKIE_LIFE = 180 * DAY;
const VISIT = /^([\w-]{36}\.\d{1,15})\.([\w-]{22})$/;

export interface VisitCookie {
  /** Random, and known only to this browser. */
  secret: string;
  /** When its last scan was counted, or 0. */
  scannedAt: number;
}

function signature({ keys }: Services, shortCode: string, content: string): string {
  return keys.digest(`visit ${shortCode} ${content}`);
}

export function readVisitCookie(
  services: Services,
  shortCode: string,
  cookie = '',
): VisitCookie | null {
  const [, content, signed] = VISIT.exec(cookie) ?? [];
  if (!content || !signed) return null;
  const expected = signature(services, shortCode, content);
  if (!timingSafeEqual(Buffer.from(signed), Buffer.from(expected))) return null;
  const [secret = '', scannedAt] = content.split('.');
  return { secret, scannedAt: Number(scannedAt) };
}

export function visitCookie(services: Services, shortCode: string, visit: VisitCookie): string {
  const content = `${visit.secret}.${visit.scannedAt}`;
  return `${content}.${signature(services, shortCode, content)}`;
}

export function setTagCookie(
  { settings }: Services,
  reply: FastifyReply,
  shortCode: string,
  name: 'visit' | 'chat' | 'lang',
  value: string,
): void {
  // Every value is the server's own, and needs no escaping.
  const attributes = `Max-Age=${COOKIE_LIFE / SECOND}; Path=/t/${shortCode}; HttpOnly; SameSite=Lax`;
  const secure = settings.publicUrl.startsWith('https:') ? '; Secure' : '';
  reply.header('set-cookie', `${name}=${value}; ${attributes}${secure}`);
}
