import { readShortCode } from '@qr-tag/core/short-code';
import { chatPath, tagPath } from '@qr-tag/finder/paths';
import type { FastifyInstance } from 'fastify';
import { badFields } from '../errors';
import { isPersonLooking } from '../scans/robots';
import { codeOf, isMisspelt, JSON_ROUTE, redirect, refusalFor, rememberLanguage } from './context';
import type { FinderSite } from './context';
import { findTagByCode } from '../tags/lookup';
import { isSwitchingLanguage, wantsPage } from './negotiation';
import { codeFormPage } from './notices';
import { sendTagPage, tagState } from './screens';
import { countScan, openVisit, rememberBrowser } from './visit';

export function tagRoutes(app: FastifyInstance, site: FinderSite): void {
  const { services } = site;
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
    return sendTagPage(site, reply, visit);
  });

  app.get('/t/:shortCode/state', JSON_ROUTE, async (request) =>
    tagState(services, request, await openVisit(services, request, codeOf(request))),
  );

  // A trailing slash, or the address that a posted form leaves in the address bar.
  app.get<{ Params: { '*': string } }>('/t/:shortCode/*', (request, reply) => {
    const code = codeOf(request);
    const rest = request.params['*'];
    if (!code || (rest !== '' && rest !== 'messages')) return reply.callNotFound();
    return redirect(reply, rest ? chatPath(code) : tagPath(code));
  });
}

export function typedCodeRoute(app: FastifyInstance, { services, sendPage }: FinderSite): void {
  app.get<{ Querystring: { code?: unknown } }>('/', async (request, reply) => {
    if (request.query.code === undefined || isSwitchingLanguage(request)) {
      return sendPage(reply, codeFormPage());
    }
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
      return sendPage(reply, codeFormPage(refused), refused);
    }
  });
}
