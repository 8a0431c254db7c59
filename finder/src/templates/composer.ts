import { offeredReplies } from '@qr-tag/core/quick-replies';
import { html } from '../html';
import type { Html } from '../html';
import type { Words } from '../languages';
import { messagesPath } from '../paths';
import type { ChatScene } from '../scene';
import { icon, leadsTo } from './parts';

/** Past this many messages, the card that offers the email has scrolled out of sight. */
const MESSAGES_BESIDE_CARD = 2;

function shortcuts(words: Words, { code, chat, transcript, live }: ChatScene): Html {
  const { messages } = transcript;
  const replies = offeredReplies('finder', messages);
  const chips = replies.map(
    (reply) =>
      html`<button
        id="${reply}"
        class="chip"
        name="quickReply"
        value="${reply}"
        data-action="quickReply ${reply}"
      >
        ${words.quickReplies[reply]}
      </button>`,
  );
  const where = html`<a ${leadsTo(code, 'where')} class="chip">
    ${messages.some(({ whereabouts }) => whereabouts) ? words.where.moved : words.sayWhere}
  </a>`;
  const email = html`<label class="chip" for="email">${words.leaving.emailMe}</label>`;
  const isAskedWhere = messages[messages.length - 1]?.quickReply === 'whereToCollect';
  // The first two places are for the answers to a question.
  if (!chat.replyEmail && messages.length > MESSAGES_BESIDE_CARD) chips.splice(2, 0, email);
  chips.splice(isAskedWhere ? 0 : 2, 0, where);
  const refresh = html`<button id="refresh" class="chip" name="refresh" value="1">
    ${words.checkReplies}
  </button>`;
  // A new id makes a new row, scrolled to its start, where a new question's answers are.
  return html`<div id="after-${messages.length}" class="shortcuts">
    ${!live && refresh}${chips}
  </div>`;
}

/**
 * The shortcuts sit in the same form, so that using one without the script keeps the draft.
 * In an ended chat only the draft is left, to be copied or taken to a new chat.
 */
export function composer(words: Words, scene: ChatScene, isAsking: boolean): Html {
  const { code, chat, typed, formId } = scene;
  const isOpen = chat.status === 'open';
  return html`<form id="composer" method="post" action="${messagesPath(code)}" autocomplete="off">
    <input type="hidden" name="formId" value="${formId}" />
    ${isOpen && !isAsking && shortcuts(words, scene)}
    <div id="entry">
      <textarea
        id="draft"
        name="body"
        rows="1"
        dir="auto"
        enterkeyhint="send"
        aria-label="${words.message}"
        aria-describedby="problem"
        placeholder="${isAsking ? words.orWrite : words.message}"
        ${!isOpen && 'readonly'}
      >
${typed.body}</textarea>
      ${
        isOpen &&
        html`<button class="round primary" aria-label="${words.send}" data-action="send">
          ${icon('send')}
        </button>`
      }
    </div>
  </form>`;
}
