import { randomUUID } from 'node:crypto';
import type { FinderChat } from '@qr-tag/core/wire';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { currentChat } from '../chats/participants';
import { startChat } from '../chats/starting';
import type { Row } from '../db/tables';
import type { Caller } from '../limits/address';
import { waitLeft } from '../limits/waits';
import { ONE_PER_BROWSER, recentScanTime, recordScan } from '../scans/recording';
import type { Services } from '../services';
import type { PublicTag } from '../tags/pages';
import { readVisitCookie, setTagCookie, visitCookie } from './cookies';
import type { VisitCookie } from './cookies';
import { languageOf } from './negotiation';
import { findTagByCode } from '../tags/lookup';

/** One browser at one tag. */
export interface Visit {
  tag: PublicTag;
  caller: Caller;
  cookie: VisitCookie | null;
  /** Its cookie's secret, or for want of one the next best way to tell it from other browsers. */
  browser: string;
  chat: (Row<'chats'> & { finderToken: string }) | null;
}

export async function openVisit(
  services: Services,
  request: FastifyRequest,
  shortCode: string | null,
): Promise<Visit> {
  const caller = services.callerOf(request.raw);
  const cookie = shortCode ? readVisitCookie(services, shortCode, request.cookies.visit) : null;
  const tag = await findTagByCode(services, shortCode, cookie ? null : caller.network);
  const finderToken = request.cookies.chat ?? '';
  const chat = finderToken ? await currentChat(services.db, finderToken) : null;
  const { 'user-agent': agent, 'accept-language': languages } = request.headers;
  return {
    tag,
    caller,
    cookie,
    browser: cookie?.secret ?? `${caller.network} ${agent} ${languages}`,
    chat: chat?.tagId === tag.id ? { ...chat, finderToken } : null,
  };
}

/** Never fails: a finder gets the page even when the scan cannot be stored. */
export async function countScan(
  services: Services,
  reply: FastifyReply,
  { tag, caller, cookie, browser, chat }: Visit,
): Promise<void> {
  if (cookie && waitLeft(cookie.scannedAt, ONE_PER_BROWSER.window, services.now()) > 0) return;
  let scannedAt = cookie?.scannedAt ?? 0;
  try {
    const blocked = chat?.status === 'blocked';
    const scanner = { caller, browser, blocked, again: scannedAt > 0 };
    scannedAt = (await recordScan(services, tag, scanner)) ?? scannedAt;
  } catch (error) {
    services.log.failure('Recording a scan', error);
  }
  setVisitCookie(services, reply, tag, { secret: cookie?.secret ?? randomUUID(), scannedAt });
}

function setVisitCookie(
  services: Services,
  reply: FastifyReply,
  { shortCode }: PublicTag,
  visit: VisitCookie,
): void {
  setTagCookie(services, reply, shortCode, 'visit', visitCookie(services, shortCode, visit));
}

/** For a page that counts no scan. */
export function rememberBrowser(services: Services, reply: FastifyReply, visit: Visit): void {
  if (visit.cookie) return;
  setVisitCookie(services, reply, visit.tag, { secret: randomUUID(), scannedAt: 0 });
}

export async function startOrResumeChat(
  services: Services,
  reply: FastifyReply,
  { tag, caller, cookie, browser, chat }: Visit,
): Promise<FinderChat> {
  const started = await startChat(services, tag.id, {
    network: caller.site,
    language: languageOf(reply.request),
    browserSecret: cookie?.secret ?? null,
    token: chat?.finderToken ?? null,
    scannedAt: cookie?.scannedAt ?? (await recentScanTime(services, tag.id, browser)),
  });
  setTagCookie(services, reply, tag.shortCode, 'chat', started.finderToken);
  return started;
}
