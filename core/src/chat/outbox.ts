import { SECOND } from '../limits';
import type { MessageDraft } from '../wire';
import type { CallFailure } from './delivery';

/** With no failure it is on its way. A failed one goes again only when its writer acts. */
export interface UnsentMessage extends MessageDraft {
  /** `retryAt` is when a limit's wait ends, by this device's clock. */
  failure: (CallFailure & { retryAt?: number }) | null;
}

/**
 * Returns the function that sends a list of drafts. They go one at a time, and a failure stops
 * those behind it, so that messages are stored in the order they were written.
 */
export function outbox(
  unsent: () => UnsentMessage[],
  setUnsent: (unsent: UnsentMessage[]) => void,
  transmit: (draft: MessageDraft) => Promise<CallFailure | null>,
): (drafts: MessageDraft[]) => Promise<void> {
  let lastRound = Promise.resolve();

  async function sendWaiting(): Promise<void> {
    for (const { failure, ...draft } of unsent()) {
      const isThis = (each: UnsentMessage): boolean => each.clientId === draft.clientId;
      // During any wait it may be discarded, or a read may show that it was stored after all.
      const cause = !failure && unsent().some(isThis) && (await transmit(draft));
      if (!cause || !unsent().some(isThis)) continue;
      if (cause.code !== 'bad_input') return fail(cause, (each) => !each.failure);
      // A message that can never be stored must not hold back the others.
      fail(cause, isThis);
    }
  }

  function fail(cause: CallFailure, isAffected: (each: UnsentMessage) => boolean): void {
    const wait = 'retryAfter' in cause && cause.retryAfter;
    const failure = wait ? { ...cause, retryAt: Date.now() + wait * SECOND } : cause;
    setUnsent(unsent().map((each) => (isAffected(each) ? { ...each, failure } : each)));
  }

  return (drafts) => {
    setUnsent(drafts.map((draft) => ({ ...draft, failure: null })));
    return (lastRound = lastRound.then(sendWaiting));
  };
}
