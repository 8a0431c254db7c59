/** Everything that a finder sends from a chat. */
import type { CallFailure } from '@qr-tag/core/chat/delivery';
import { MAX_LENGTH } from '@qr-tag/core/limits';
import type { MessageContent } from '@qr-tag/core/model';
import type { QuickReply } from '@qr-tag/core/quick-replies';
import { cleanText } from '@qr-tag/core/text';
import type { WhereaboutsState } from '@qr-tag/core/whereabouts';
import { failureComplaint, messageComplaint, textComplaint } from '../complaints';
import type { Words } from '../languages';
import type { Complaints, Step } from '../scene';
import { readWhereabouts } from '../whereabouts-form';
import type { Followed } from './follow';
import { draftField, find, whileBusy } from './paint';
import { showNewest } from './reading';
import type { Tab } from './screen';

/** By the first word of a control's `data-action`. Each gets the second. */
export type Actions = Record<string, (value: string) => unknown>;

export function writingActions(
  words: Words,
  followed: Followed,
  tab: Tab,
  complain: (complaints: Complaints) => void,
  replaceStep: (step: Step) => void,
): Actions {
  function deliver(content: Partial<MessageContent>): Promise<CallFailure | null> | undefined {
    tab.complaints = {};
    const delivery = followed.thread?.send(content);
    showNewest();
    return delivery;
  }

  const changeEmail = (email?: string): Promise<void> =>
    whileBusy(async () => {
      const failure = await followed.setReplyEmail(email);
      complain(failure ? { email: failureComplaint(words, failure, 'tooManyEmails') } : {});
    });

  return {
    async send() {
      const { thread } = followed;
      const { body } = tab.typed;
      // Tapping the button must not put the keyboard away.
      draftField()?.focus();
      if (!body || !thread) return;
      const action = textComplaint(words, body, MAX_LENGTH.body, words.empty);
      if (action) return complain({ action });
      tab.typed.body = '';
      const delivery = deliver({ body: cleanText(body) });
      const draft = thread.state().unsent.slice(-1)[0];
      const failure = await delivery;
      const isRefused = failure?.code === 'rate_limited' || failure?.code === 'chat_ended';
      // Back in the field, the text can grow during the wait or go to a new chat.
      if (isRefused && draft && !tab.typed.body) {
        tab.typed.body = body;
        if (failure.code === 'rate_limited') {
          tab.complaints = { action: messageComplaint(words, failure) };
        }
        thread.discard(draft.clientId);
      }
    },
    quickReply: (key) => deliver({ quickReply: key as QuickReply }),
    sendWhereabouts(state) {
      const typed = { ...tab.typed };
      // A browser reports half a date as no date, which would drop it without a word.
      if (find<HTMLInputElement>('#keptUntil')?.validity.badInput) typed.keptUntil = '?';
      const read = readWhereabouts(words, state as WhereaboutsState, typed);
      if ('complaints' in read) return complain(read.complaints);
      tab.typed = { body: typed.body, email: typed.email };
      void deliver(read);
      replaceStep('chat');
    },
    retry: () => followed.thread?.retry(),
    discard: (clientId) => followed.thread?.discard(clientId),
    setEmail: () => changeEmail(find<HTMLInputElement>('#email')?.value),
    stopEmails: () => changeEmail(),
  };
}
