/** Addresses as people type them, and as messengers and scanner apps pass them on. */
import { unescape } from 'node:querystring';
import { readShortCode } from '@qr-tag/core/short-code';
import { chatPath, tagPath } from '@qr-tag/finder/paths';
import { parse as parseCookies } from 'cookie';
import type { FastifyReply } from 'fastify';
import type { Refusal } from '../errors';
import { sendRefusal } from '../http/failures';
import { redirect } from './context';
import type { FinderSite } from './context';
import { noTagPage } from './notices';

const TAG_ADDRESS = /^\/*(?<prefix>t\/+)?(?<typed>[^/?&#]*)\/*(?<rest>.*)/is;
const AROUND_A_CODE = /^[^\p{L}\p{N}]+|(?<=[\p{L}\p{N}])[^\p{L}\p{N}]+$/gu;
/** The chat's own address, and those that its posted forms leave in the address bar. */
const OF_THE_CHAT = /^(?:chat|messages|reply-email)/i;
const WRONG_ADDRESS = [400, 401, 404, 414];

export function readTagAddress(path: string) {
  const { prefix, typed = '', rest = '' } = TAG_ADDRESS.exec(unescape(path))!.groups!;
  return {
    code: readShortCode(typed.replace(AROUND_A_CODE, '')),
    namesATag: prefix !== undefined,
    namesItsChat: OF_THE_CHAT.test(rest),
  };
}

export function prepareForFinder(reply: FastifyReply): void {
  reply.request.cookies = parseCookies(reply.request.headers.cookie ?? '');
  reply.header('referrer-policy', 'no-referrer').header('x-robots-tag', 'noindex');
}

/**
 * Answers a refusal that may only mean a wrong address. It leads to the tag that was meant, if one
 * was. Failing that, a browser gets the code form, and a program the refusal.
 */
export function refuseOrGuide(
  { sendPage }: FinderSite,
  reply: FastifyReply,
  refused: Refusal,
): FastifyReply {
  const { request } = reply;
  const { accept, authorization } = request.headers;
  const isVisit = ['GET', 'HEAD'].includes(request.method) && !authorization;
  if (!isVisit || !WRONG_ADDRESS.includes(refused.status)) return sendRefusal(reply, refused);

  // An address that cannot be decoded has reached neither the router nor any hook.
  request.query ??= {};
  prepareForFinder(reply.header('cache-control', 'no-store'));
  const { code, namesATag, namesItsChat } = readTagAddress(request.url);
  const isBrowser = accept?.includes('text/html');
  if (code && (namesATag || isBrowser || !accept?.includes('json'))) {
    return redirect(reply, namesItsChat ? chatPath(code) : tagPath(code));
  }
  if (!isBrowser) return sendRefusal(reply, refused);
  return sendPage(reply, noTagPage(namesATag ? 'slip' : 'wrongAddress'), refused);
}
