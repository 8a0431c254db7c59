import { hash } from 'node:crypto';
import { rawText, record, REQUIRED } from '@qr-tag/core/fields';
import { messageSchema } from '@qr-tag/core/schemas';
import { uuidFrom } from '@qr-tag/core/uuid';
import type { Words } from '@qr-tag/finder/languages/en';
import { draftProblem, failureText } from '@qr-tag/finder/problems';
import { chatPath } from '@qr-tag/finder/visit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { listMessages, markSeen } from '../chats/messages';
import { finderOf } from '../chats/participants';
import { sendMessage } from '../chats/sending';
import { Refusal, refusal } from '../errors';
import { parameter, parse } from '../http/input';
import { isPersonLooking } from '../scans/robots';
import { codeOf, isMisspelt, JSON_ROUTE, redirect, rememberLanguage } from './context';
import type { Finder } from './context';
import { resumeByLink, toHeldChat } from './held-chat';
import { languageOf, wantsPage } from './negotiation';
import { chatContent, tagContent } from './screens';
import { openVisit, rememberBrowser, startOrResumeChat } from './visit';
import type { Visit } from './visit';

const resumeSchema = record({ finderToken: rawText().defined(REQUIRED) });

export function formField(request: FastifyRequest, name: string): string {
  const value = (request.body as Record<string, unknown> | null | undefined)?.[name];
  return typeof value === 'string' ? value : '';
}

const needsCookie = (): Refusal => refusal('forbidden', "This form needs the tag's cookie.");

/** The finder's own mistakes and limits. Anything else leaves no page to come back to. */
function correctable(request: FastifyRequest, error: unknown): Refusal {
  if (error instanceof Refusal && [400, 409, 429].includes(error.status) && wantsPage(request)) {
    return error;
  }
  throw error;
}

export function chatRoutes(app: FastifyInstance, { services, sendPage }: Finder): void {
  /** With no chat it sends the tag's page, where the script can still follow a private link. */
  async function sendChat(
    reply: FastifyReply,
    { tag, chat: row }: Visit,
    { draft = '', refused }: { draft?: string; refused?: Refusal } = {},
    explain: (words: Words) => string | null = () => null,
  ): Promise<FastifyReply> {
    if (!row)
      return sendPage(reply, (words) => tagContent(words, tag, null, explain(words)), refused);
    const { request } = reply;
    const before = Number(parameter(request, 'before', /^\d{1,9}$/)) || 'latest';
    const list = await listMessages(services.db, row, { before });
    const chat = await toHeldChat(services, row);
    const isRead =
      before === 'latest' && (request.method === 'POST' || isPersonLooking(request.raw));
    if (chat.unread > 0 && isRead) {
      await markSeen(services, finderOf(row), row.id, row.lastSeq).catch((error: unknown) =>
        services.log.failure('Marking replies as seen', error),
      );
    }
    const { publicUrl } = services.settings;
    const details = { tag, chat, list, draft, publicUrl, language: languageOf(request) };
    return sendPage(
      reply,
      (words) => chatContent(words, { ...details, problem: explain(words), now: services.now() }),
      refused,
    );
  }

  app.get('/t/:shortCode/chat', async (request, reply) => {
    const code = codeOf(request);
    if (isMisspelt(request, code)) return redirect(reply, chatPath(code));
    const visit = await openVisit(services, request, code);
    rememberBrowser(services, reply, visit);
    rememberLanguage(services, reply, visit);
    return sendChat(reply, visit);
  });

  app.post('/t/:shortCode/chat', JSON_ROUTE, async (request, reply) => {
    const visit = await openVisit(services, request, codeOf(request));
    if (!wantsPage(request)) return startOrResumeChat(services, reply, visit);
    // A browser with neither script nor cookies could never open the chat that it used up.
    if (!visit.cookie && !visit.chat) throw needsCookie();
    try {
      await startOrResumeChat(services, reply, visit);
      return redirect(reply, chatPath(visit.tag.shortCode), 303);
    } catch (error) {
      const refused = correctable(request, error);
      return sendChat(reply, visit, { refused }, (words) =>
        failureText(words, refused.problem, 'tooManyChats'),
      );
    }
  });

  app.post('/t/:shortCode/resume', JSON_ROUTE, async (request, reply) => {
    const { finderToken } = parse(resumeSchema, request.body);
    const visit = await openVisit(services, request, codeOf(request));
    return resumeByLink(services, reply, visit, finderToken);
  });

  app.post('/t/:shortCode/messages', async (request, reply) => {
    const code = codeOf(request);
    const visit = await openVisit(services, request, code);
    if (!visit.chat) throw needsCookie();
    const { id } = visit.chat;
    const typed = formField(request, 'body');
    const quickReply = formField(request, 'quickReply') || null;
    const onlyReads = formField(request, 'refresh') !== '';
    // Posting a form twice makes one message, and going back to change its text makes another.
    const identity = JSON.stringify([formField(request, 'formId'), quickReply ?? typed]);
    const clientId = uuidFrom(hash('sha256', identity, 'buffer'));
    try {
      if (!onlyReads) {
        const draft = parse(messageSchema, { clientId, body: quickReply ?? typed, quickReply });
        await sendMessage(services, finderOf(visit.chat), id, draft);
      }
    } catch (error) {
      const refused = correctable(request, error);
      return sendChat(reply, visit, { draft: typed, refused }, (words) => {
        const { problem } = refused;
        // The page says so already.
        if (problem.code === 'chat_ended' && visit.chat?.status !== 'open') return null;
        const fault = problem.code === 'bad_input' && draftProblem(words, typed);
        return fault || failureText(words, problem, 'tooManyMessages');
      });
    }
    const keepsDraft = typed !== '' && (onlyReads || quickReply !== null);
    if (!keepsDraft) return redirect(reply, chatPath(visit.tag.shortCode), 303);
    return sendChat(reply, await openVisit(services, request, code), { draft: typed });
  });
}
