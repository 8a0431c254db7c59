import { draftIn, messageSchema } from '@qr-tag/core/message-schema';
import type { ServerFrame } from '@qr-tag/core/wire';
import { acknowledgeAlert } from '../alerts/alerts';
import { ChatEnded } from '../chats/messages';
import type { Participant } from '../chats/participants';
import { sendMessage } from '../chats/sending';
import { notFound, refusal } from '../errors';
import { toRefusal } from '../http/failures';
import { parse } from '../http/input';
import { isId } from '../secrets';
import type { Services } from '../services';

/** Acts on a frame from an admitted socket, and returns the frames meant for its sender alone. */
export async function answerFrame(
  services: Services,
  participant: Participant | null,
  received: Record<string, unknown>,
): Promise<ServerFrame[]> {
  const { type, sessionId, id, clientId } = received;
  if (type === 'ping') return [{ type: 'pong' }];
  try {
    if (type === 'message:send' && participant) {
      const draft = parse(messageSchema, draftIn(received));
      if (!isId(sessionId)) throw notFound('chat');
      const { repeated, frame } = await sendMessage(services, participant, sessionId, draft);
      return repeated ? [frame] : [];
    }
    if (type === 'alert:ack' && participant?.side === 'owner') {
      if (!isId(id)) throw notFound('alert');
      await acknowledgeAlert(services, participant.ownerId, id);
      return [];
    }
    throw refusal('bad_input', 'This socket takes no frame of that type.');
  } catch (error) {
    const answer: ServerFrame = {
      type: 'error',
      clientId: isId(clientId) ? clientId : null,
      ...toRefusal(error, services.log, 'A socket frame').problem,
    };
    return error instanceof ChatEnded ? [error.frame, answer] : [answer];
  }
}
