import { rawText, record, REQUIRED } from '@qr-tag/core/fields';
import { WHEREABOUTS_STATES } from '@qr-tag/core/whereabouts';
import { failureComplaint } from '@qr-tag/finder/complaints';
import { chatPath } from '@qr-tag/finder/paths';
import type { Step } from '@qr-tag/finder/scene';
import type { FastifyInstance } from 'fastify';
import { markSeen } from '../chats/messages';
import { finderOf } from '../chats/participants';
import { parameter, parse } from '../http/input';
import { codeOf, isMisspelt, JSON_ROUTE, redirect, rememberLanguage } from './context';
import type { FinderSite } from './context';
import { emailFormRoute, mailLinkRoutes } from './email-routes';
import { correctable, needsCookie } from './forms';
import { resumeByLink } from './held-chat';
import { messageFormRoute } from './message-form';
import { wantsPage, wordsFor } from './negotiation';
import { sendChat } from './screens';
import { openVisit, rememberBrowser, startOrResumeChat } from './visit';

const resumeSchema = record({ finderToken: rawText().defined(REQUIRED) });
const STEPS: Step[] = ['where', ...WHEREABOUTS_STATES];

export function chatRoutes(app: FastifyInstance, site: FinderSite): void {
  const { services } = site;

  app.get<{ Querystring: { step?: unknown } }>('/t/:shortCode/chat', async (request, reply) => {
    const code = codeOf(request);
    if (isMisspelt(request, code)) return redirect(reply, chatPath(code));
    const visit = await openVisit(services, request, code);
    rememberBrowser(services, reply, visit);
    rememberLanguage(services, reply, visit);
    const step = STEPS.find((each) => each === request.query.step);
    return sendChat(site, reply, visit, { step });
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
      const action = failureComplaint(wordsFor(request), refused.problem, 'tooManyChats');
      return sendChat(site, reply, visit, { complaints: { action }, refused });
    }
  });

  // A page that runs no script asks for this as an image.
  app.get('/t/:shortCode/seen', JSON_ROUTE, async (request, reply) => {
    const { chat } = await openVisit(services, request, codeOf(request));
    const seq = Number(parameter(request, 'seq', /^\d{1,9}$/));
    if (chat) await markSeen(services, finderOf(chat), chat.id, seq);
    return reply.code(204).send();
  });

  app.post('/t/:shortCode/resume', JSON_ROUTE, async (request, reply) => {
    const { finderToken } = parse(resumeSchema, request.body);
    const visit = await openVisit(services, request, codeOf(request));
    return resumeByLink(services, reply, visit, finderToken);
  });

  messageFormRoute(app, site);
  emailFormRoute(app, site);
  mailLinkRoutes(app, site);
}
