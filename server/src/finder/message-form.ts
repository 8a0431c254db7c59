/** Sends a message, a quick reply or whereabouts for a browser that runs no script. */
import { hash } from 'node:crypto';
import { MAX_LENGTH } from '@qr-tag/core/limits';
import { messageSchema } from '@qr-tag/core/message-schema';
import { uuidFrom } from '@qr-tag/core/uuid';
import { WHEREABOUTS_STATES } from '@qr-tag/core/whereabouts';
import type { WhereaboutsState } from '@qr-tag/core/whereabouts';
import { messageComplaint, textComplaint } from '@qr-tag/finder/complaints';
import type { Words } from '@qr-tag/finder/languages';
import { chatPath } from '@qr-tag/finder/paths';
import type { Complaints } from '@qr-tag/finder/scene';
import { readWhereabouts } from '@qr-tag/finder/whereabouts-form';
import type { FastifyInstance } from 'fastify';
import { authenticateFinder, finderOf } from '../chats/participants';
import { sendMessage } from '../chats/sending';
import { refusal } from '../errors';
import { parse } from '../http/input';
import { codeOf, redirect } from './context';
import type { FinderSite } from './context';
import { correctable, needsCookie, postedFields } from './forms';
import { wordsFor } from './negotiation';
import { sendChat } from './screens';
import { openVisit, startOrResumeChat } from './visit';

/** The message's content, or what to correct first. */
function readForm(
  words: Words,
  state: WhereaboutsState | undefined,
  posted: Record<string, string>,
): { complaints: Complaints } | object {
  const { quickReply, body } = posted;
  if (state) return readWhereabouts(words, state, posted);
  if (quickReply) return { quickReply };
  const action = textComplaint(words, body, MAX_LENGTH.body, words.empty);
  return action ? { complaints: { action } } : { body };
}

export function messageFormRoute(app: FastifyInstance, site: FinderSite): void {
  const { services } = site;

  app.post('/t/:shortCode/messages', async (request, reply) => {
    const code = codeOf(request);
    const visit = await openVisit(services, request, code);
    if (!visit.cookie && !visit.chat) throw needsCookie();
    const words = wordsFor(request);
    const posted = postedFields(request);
    const { formId, state, quickReply, refresh, ...typed } = posted;
    const step = WHEREABOUTS_STATES.find((each) => each === state);
    const content = readForm(words, step, posted);

    async function send(): Promise<void> {
      if ('complaints' in content) {
        const texts = Object.values(content.complaints).flatMap((each) => each?.text ?? []);
        throw refusal('bad_input', texts.join(' '));
      }
      // Posting a form twice makes one message, and going back to change its text makes another.
      const clientId = uuidFrom(hash('sha256', JSON.stringify([formId, content]), 'buffer'));
      const draft = parse(messageSchema, { clientId, ...content });
      // A chat that stayed empty may have been swept while its page was open.
      const { finderToken } = visit.chat ?? (await startOrResumeChat(services, reply, visit));
      const chat = await authenticateFinder(services.db, finderToken);
      await sendMessage(services, finderOf(chat), chat.id, draft);
    }

    try {
      if (!refresh) await send();
    } catch (error) {
      const refused = correctable(request, error);
      const { problem } = refused;
      // The page says already that the chat has ended.
      const action = problem.code === 'chat_ended' ? undefined : messageComplaint(words, problem);
      const complaints = 'complaints' in content ? content.complaints : { action };
      const now = await openVisit(services, request, code);
      if (!now.chat) throw error;
      return sendChat(site, reply, now, { step, typed, complaints, refused });
    }
    const keepsDraft = typed.body && (refresh || quickReply);
    if (!keepsDraft) return redirect(reply, chatPath(visit.tag.shortCode), 303);
    return sendChat(site, reply, await openVisit(services, request, code), { typed });
  });
}
