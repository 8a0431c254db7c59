/** "Email me the reply" for a browser that runs no script, and the two links of that mail. */
import { failureComplaint } from '@qr-tag/finder/complaints';
import type { Html } from '@qr-tag/finder/html';
import type { ServedWords } from '@qr-tag/finder/languages';
import { chatPath, replyPath, stopPath } from '@qr-tag/finder/paths';
import { otherChatScreen } from '@qr-tag/finder/templates/leaving';
import { confirmation, notice } from '@qr-tag/finder/templates/notices';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { authenticateFinder } from '../chats/participants';
import { parse } from '../http/input';
import { removeReplyEmail, replyEmailSchema, setReplyEmail } from '../reply-emails/addresses';
import { finderTokenOfLink, stopByLink } from '../reply-emails/links';
import { codeOf, redirect } from './context';
import type { FinderSite } from './context';
import { correctable, needsCookie, postedFields } from './forms';
import { resumeByLink } from './held-chat';
import { wordsFor } from './negotiation';
import { noticeContent } from './notices';
import { sendChat } from './screens';
import { openVisit, rememberBrowser } from './visit';

const REPLY_LINK = replyPath(':shortCode', ':key');
const STOP_LINK = stopPath(':shortCode', ':key');

const keyOf = (request: FastifyRequest): string => (request.params as { key: string }).key;

export function emailFormRoute(app: FastifyInstance, site: FinderSite): void {
  const { services } = site;

  app.post('/t/:shortCode/reply-email', async (request, reply) => {
    const visit = await openVisit(services, request, codeOf(request));
    if (!visit.chat) throw needsCookie();
    const { email, stop } = postedFields(request);
    try {
      if (stop) await removeReplyEmail(services, visit.chat.id);
      else await setReplyEmail(services, visit.chat, parse(replyEmailSchema, { email }).email);
      return redirect(reply, chatPath(visit.tag.shortCode), 303);
    } catch (error) {
      const refused = correctable(request, error);
      const complaints = {
        email: failureComplaint(wordsFor(request), refused.problem, 'tooManyEmails'),
      };
      return sendChat(site, reply, visit, { typed: { email }, complaints, refused });
    }
  });
}

export function mailLinkRoutes(app: FastifyInstance, { services, sendPage }: FinderSite): void {
  const show = (reply: FastifyReply, draw: (words: ServedWords) => Html): FastifyReply =>
    sendPage(reply, (words) => noticeContent(words, draw(words)));

  const showDeadLink = (reply: FastifyReply): FastifyReply =>
    show(reply.code(404), ({ served }) => notice('email', served.mailLinkInvalid));

  /** Over plain HTTP, only the tag's cookie will show that the button's post is our own. */
  async function greet(reply: FastifyReply): Promise<void> {
    const visit = await openVisit(services, reply.request, codeOf(reply.request));
    rememberBrowser(services, reply, visit);
  }

  app.get(REPLY_LINK, async (_request, reply) => {
    await greet(reply);
    return show(reply, (words) => notice('chat', words.newReply, confirmation(words.readReply)));
  });

  app.post(REPLY_LINK, async (request, reply) => {
    const visit = await openVisit(services, request, codeOf(request));
    const finderToken = await finderTokenOfLink(services, keyOf(request));
    const linked = finderToken && (await authenticateFinder(services.db, finderToken));
    if (!linked || linked.tagId !== visit.tag.id) return showDeadLink(reply);
    const { chat, cookie } = visit;
    const code = visit.tag.shortCode;
    if (chat && chat.firstChatId !== linked.firstChatId && !postedFields(request).replace) {
      const own = { origin: services.settings.publicUrl, code, chat, live: null, complaints: {} };
      return show(reply, (words) => otherChatScreen(words, own));
    }
    await resumeByLink(services, reply, visit, finderToken);
    if (cookie) return redirect(reply, chatPath(code), 303);
    // A browser that refuses cookies can hold the chat only as its private link.
    return reply.redirect(
      `${chatPath(code)}?lang=${wordsFor(request).language}#${finderToken}`,
      303,
    );
  });

  app.get(STOP_LINK, async (_request, reply) => {
    await greet(reply);
    return show(reply, ({ served, leaving }) =>
      notice('email', served.stopQuestion, confirmation(leaving.stop)),
    );
  });

  app.register(async (oneClick) => {
    // A mail program's own "Unsubscribe" button posts here too, and some do so as multipart.
    oneClick.addContentTypeParser('multipart/form-data', { parseAs: 'buffer' }, async () => null);
    oneClick.post(STOP_LINK, async (request, reply) => {
      if (!(await stopByLink(services, keyOf(request)))) return showDeadLink(reply);
      return show(reply, ({ served }) => notice('email', served.stopped));
    });
  });
}
