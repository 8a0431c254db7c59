/** Gathers what a tag's page and its chat show. */
import { randomUUID } from 'node:crypto';
import type { Language } from '@qr-tag/core/languages';
import { WORDS } from '@qr-tag/finder/languages';
import { DAY, HOUR, MINUTE } from '@qr-tag/core/limits';
import type { Complaints, Scene, TagState } from '@qr-tag/finder/scene';
import { tagContent } from '@qr-tag/finder/tag-content';
import { chatScreen } from '@qr-tag/finder/templates/chat';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { noteLanguage } from '../chats/language';
import { listMessages } from '../chats/messages';
import type { Refusal } from '../errors';
import { parameter } from '../http/input';
import type { Services } from '../services';
import { pageAsRead } from '../tags/as-read';
import type { FinderSite } from './context';
import { toHeldChat } from './held-chat';
import { chosenLanguage, languageOf } from './negotiation';
import type { Visit } from './visit';

/** With no language, the page keeps its stored texts. */
async function stateIn(
  services: Services,
  { tag, chat }: Visit,
  language: Language | null,
): Promise<TagState> {
  return {
    page: language ? pageAsRead(tag.page, language) : tag.page,
    chat: chat && (await toHeldChat(services, chat)),
  };
}

export function tagState(
  services: Services,
  request: FastifyRequest,
  visit: Visit,
): Promise<TagState> {
  return stateIn(services, visit, chosenLanguage(request));
}

const mailNote = ({ settings }: Services, language: Language): string | undefined =>
  settings.smtpUrl ? undefined : WORDS[language].served.sendsNoMail;

/** What a posted form leaves on the page that answers it. */
export interface Aftermath extends Partial<Pick<Scene, 'step' | 'typed'>> {
  complaints?: Complaints;
  refused?: Refusal;
}

export async function sendTagPage(
  { services, sendPage }: FinderSite,
  reply: FastifyReply,
  visit: Visit,
  { complaints, refused }: Aftermath = {},
): Promise<FastifyReply> {
  const language = languageOf(reply.request);
  if (visit.chat) await noteLanguage(services, visit.chat, language);
  const state = await stateIn(services, visit, language);
  const code = visit.tag.shortCode;
  const shown = { ...state, mailNote: mailNote(services, language) };
  return sendPage(reply, (words) => tagContent(words, code, shown, complaints), refused);
}

/** The server does not know the finder's time zone, so it says how long ago. */
function ageReader(language: Language, now: number): (sentAt: string) => string {
  const relative = new Intl.RelativeTimeFormat(language, { style: 'short', numeric: 'auto' });
  return (sentAt) => {
    const age = now - Date.parse(sentAt);
    if (age < MINUTE) return relative.format(0, 'second');
    if (age < HOUR) return relative.format(-Math.floor(age / MINUTE), 'minute');
    if (age < 2 * DAY) return relative.format(-Math.floor(age / HOUR), 'hour');
    return relative.format(-Math.floor(age / DAY), 'day');
  };
}

/** With no chat it sends the tag's page, where the script can still follow a private link. */
export async function sendChat(
  site: FinderSite,
  reply: FastifyReply,
  visit: Visit,
  aftermath: Aftermath = {},
): Promise<FastifyReply> {
  const { tag, chat: row } = visit;
  if (!row) return sendTagPage(site, reply, visit, aftermath);
  const { services, sendPage } = site;
  const { step = 'chat', typed = {}, complaints = {}, refused } = aftermath;
  const { request } = reply;
  const language = languageOf(request);
  await noteLanguage(services, row, language);
  const before = Number(parameter(request, 'before', /^\d{1,9}$/)) || 'latest';
  const { messages, seen } = await listMessages(services.db, row, { before });
  const chat = await toHeldChat(services, row);
  const page = pageAsRead(tag.page, language);
  const transcript = { messages, seen };
  const scene = {
    code: tag.shortCode,
    page,
    chat,
    step,
    transcript,
    typed,
    complaints,
    mailNote: mailNote(services, language),
  };
  const drawn = {
    ...scene,
    origin: services.settings.publicUrl,
    formId: randomUUID(),
    timeOf: ageReader(language, services.now()),
    live: null,
  };
  return sendPage(
    reply,
    (words) => ({ kind: 'scripted', title: words.title, screen: chatScreen(words, drawn), scene }),
    refused,
  );
}
