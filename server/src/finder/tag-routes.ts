import { readShortCode } from '@qr-tag/core/short-code';
import { failureText } from '@qr-tag/finder/problems';
import { codeScreen } from '@qr-tag/finder/templates/notices';
import { chatPath, tagPath } from '@qr-tag/finder/visit';
import type { TagState } from '@qr-tag/finder/visit';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { badFields } from '../errors';
import type { Refusal } from '../errors';
import { isPersonLooking } from '../scans/robots';
import { codeOf, isMisspelt, JSON_ROUTE, redirect, refusalFor, rememberLanguage } from './context';
import type { Finder } from './context';
import { toHeldChat } from './held-chat';
import { findTagByCode } from '../tags/lookup';
import { chosenLanguage, wantsPage } from './negotiation';
import { tagContent } from './screens';
import { countScan, openVisit, rememberBrowser } from './visit';

export function tagRoutes(app: FastifyInstance, { services, sendPage }: Finder): void {
  app.get('/t/:shortCode', async (request, reply) => {
    const code = codeOf(request);
    if (isMisspelt(request, code)) return redirect(reply, tagPath(code));
    const visit = await openVisit(services, request, code);
    const isScan = isPersonLooking(request.raw);
    if (isScan) await countScan(services, reply, visit);
    if (!wantsPage(request)) return visit.tag.page;
    // A prefetched page can still be shown, and its form needs the cookie.
    if (!isScan) rememberBrowser(services, reply, visit);
    rememberLanguage(services, reply, visit);
    const chat = visit.chat && (await toHeldChat(services, visit.chat));
    return sendPage(reply, (words) => tagContent(words, visit.tag, chat));
  });

  app.get('/t/:shortCode/state', JSON_ROUTE, async (request): Promise<TagState> => {
    const { tag, chat } = await openVisit(services, request, codeOf(request));
    return { page: tag.page, chat: chat && (await toHeldChat(services, chat)) };
  });

  // A trailing slash, or the address that a posted form leaves in the address bar.
  app.get<{ Params: { '*': string } }>('/t/:shortCode/*', (request, reply) => {
    const code = codeOf(request);
    const rest = request.params['*'];
    if (!code || (rest !== '' && rest !== 'messages')) return reply.callNotFound();
    return redirect(reply, rest ? chatPath(code) : tagPath(code));
  });
}

export function typedCodeRoute(app: FastifyInstance, { services, sendPage }: Finder): void {
  function sendForm(reply: FastifyReply, typed: string, refused?: Refusal): FastifyReply {
    return sendPage(
      reply,
      (words) => {
        const problem = !refused
          ? null
          : refused.problem.code === 'bad_input'
            ? words.codeInvalid
            : refused.problem.code === 'not_found'
              ? `${words.inactive} ${words.codeInvalid}`
              : failureText(words, refused.problem, 'tooManyCodes');
        const entry = { typed, problem, chosenLanguage: chosenLanguage(reply.request) };
        return { title: words.title, screen: codeScreen(words, entry), visit: null };
      },
      refused,
    );
  }

  app.get<{ Querystring: { code?: unknown } }>('/', async (request, reply) => {
    if (request.query.code === undefined) return sendForm(reply, '');
    const typed = String(request.query.code);
    // People also type the whole address that is printed on the label.
    const code = readShortCode(typed.replace(/^.*\/t\/|\/\s*$/gi, ''));
    try {
      if (!code) throw badFields({ code: 'A code has 8 letters and digits.' });
      // Looked up here, so that a slip leaves the finder at the form with what they typed.
      await findTagByCode(services, code, services.callerOf(request.raw).network);
      return redirect(reply, tagPath(code), 303);
    } catch (error) {
      if (!wantsPage(request)) throw error;
      const refused = refusalFor(services, request, error);
      // At the limit, only the tag's own page can see that this browser already knows the tag.
      if (code && refused.status === 429) return redirect(reply, tagPath(code), 303);
      return sendForm(reply, typed, refused);
    }
  });
}
