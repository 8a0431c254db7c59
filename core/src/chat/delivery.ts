import type { Message } from '../model';
import type { ErrorAnswer, MessageDraft, Problem } from '../wire';
import type { Connection } from './connection';

/**
 * An HTTP call with the side's token. It resolves for any status, with the parsed body,
 * and rejects when no answer came. It must give up by itself on a stalled connection.
 */
export type HttpCall = (
  method: 'GET' | 'POST' | 'PUT' | 'DELETE',
  path: string,
  body?: object,
) => Promise<{ status: number; data: unknown }>;

/** Why a call to the server did not succeed: it refused, or no answer came. */
export type CallFailure = Problem | { code: 'offline' };
export type Outcome<Value> = { value: Value } | { failure: CallFailure };

export async function ask<Value>(
  http: HttpCall,
  ...call: Parameters<HttpCall>
): Promise<Outcome<Value>> {
  const answer = await http(...call).catch(() => null);
  if (answer && answer.status < 300) return { value: answer.data as Value };
  // A proxy's own error page means the same as no answer.
  return { failure: (answer?.data as ErrorAnswer | undefined)?.error ?? { code: 'offline' } };
}

/** Null when the socket is down or stays silent, and the message may or may not be stored. */
export function sendOverSocket(
  connection: Connection,
  sessionId: string,
  draft: MessageDraft,
  patience: number,
): Promise<Outcome<Message> | null> {
  return new Promise((resolve) => {
    const finish = (outcome: Outcome<Message> | null): void => {
      clearTimeout(timer);
      stopFrames();
      stopStates();
      resolve(outcome);
    };
    const timer = setTimeout(() => {
      finish(null);
      connection.wake();
    }, patience);
    const stopStates = connection.onState(() => finish(null));
    const stopFrames = connection.onFrame((frame) => {
      if (frame.type === 'message:new' && frame.message.clientId === draft.clientId) {
        finish({ value: frame.message });
      } else if (frame.type === 'error' && frame.clientId === draft.clientId) {
        finish({ failure: frame });
      }
    });
    if (!connection.send({ type: 'message:send', sessionId, ...draft })) finish(null);
  });
}
