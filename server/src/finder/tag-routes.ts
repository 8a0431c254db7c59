import { tagPath } from '@qr-tag/finder/paths';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { badFields } from '../errors';
import { isPersonLooking } from '../scans/robots';
import { findTagByCode } from '../tags/lookup';
import { readTagAddress } from './addresses';
import { codeOf, isMisspelt, JSON_ROUTE, redirect, refusalFor, rememberLanguage } from './context';
import type { FinderSite } from './context';
import { chosenLanguage, isSwitchingLanguage, wantsPage } from './negotiation';
import { codeFormPage } from './notices';
import { sendTagPage, tagState } from './screens';
import { countScan, openVisit, rememberBrowser } from './visit';
import type { Visit } from './visit';

/**
 * The language switch and the way back from the chat, as followed by someone already here.
 * A typed code can arrive with a language too, and is a scan.
 */
function isOwnLink({ query, headers }: FastifyRequest, { cookie }: Visit): boolean {
  const has = (name: string): boolean => name in (query as object);
  const wasHere = cookie !== null || headers['sec-fetch-site'] === 'same-origin';
  return wasHere && (has('lang') || has('back')) && !has('typed');
}

export function tagRoutes(app: FastifyInstance, site: FinderSite): void {
  const { services } = site;
  app.get('/t/:shortCode', async (request, reply) => {
    const { code } = readTagAddress(request.url);
    if (isMisspelt(request, code)) return redirect(reply, tagPath(code));
    const visit = await openVisit(services, request, code);
    const isScan = isPersonLooking(request.raw) && !isOwnLink(request, visit);
    if (isScan) await countScan(services, reply, visit);
    if (!wantsPage(request)) return visit.tag.page;
    // A prefetched page can still be shown, and its form needs the cookie.
    if (!isScan) rememberBrowser(services, reply, visit);
    rememberLanguage(services, reply, visit);
    return sendTagPage(site, reply, visit);
  });

  app.get('/t/:shortCode/state', JSON_ROUTE, async (request) =>
    tagState(services, request, await openVisit(services, request, codeOf(request))),
  );
}

export function typedCodeRoute(app: FastifyInstance, { services, sendPage }: FinderSite): void {
  app.get<{ Querystring: { code?: unknown } }>('/', async (request, reply) => {
    if (request.query.code === undefined || isSwitchingLanguage(request)) {
      return sendPage(reply, codeFormPage());
    }
    const typed = String(request.query.code);
    // People also type the whole address that is printed on the label.
    const { code } = readTagAddress(typed.replace(/^.*\/t\//i, ''));
    const language = chosenLanguage(request);
    const query = language ? `?lang=${language}&typed` : '';
    try {
      if (!code) throw badFields({ code: 'A code has 8 letters and digits.' });
      // Looked up here, so that a slip leaves the finder at the form with what they typed.
      await findTagByCode(services, code, services.callerOf(request.raw).network);
      return reply.redirect(tagPath(code) + query, 303);
    } catch (error) {
      if (!wantsPage(request)) throw error;
      const refused = refusalFor(services, request, error);
      // At the limit, only the tag's own page can see that this browser already knows the tag.
      if (code && refused.status === 429) return reply.redirect(tagPath(code) + query, 303);
      return sendPage(reply, codeFormPage(refused), refused);
    }
  });
}
