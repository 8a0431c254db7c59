import type { QuickReply } from '@qr-tag/core/quick-replies';
import { html } from '../html';
import type { Html } from '../html';
import type { Words } from '../languages/en';
import type { Draft } from '../visit';
import { icon } from './parts';

export function quickReplyButton(words: Words, reply: QuickReply): Html {
  return html`<button
    id="${reply}"
    class="chip"
    name="quickReply"
    value="${reply}"
    data-action="quickReply"
  >
    ${words.quickReplies[reply]}
  </button>`;
}

/** The shortcuts sit in the same form, so that using one without the script keeps the draft. */
export function composer(words: Words, code: string, draft: Draft, shortcuts: Html[]): Html {
  return html`<form id="composer" method="post" action="/t/${code}/messages" autocomplete="off">
    <input type="hidden" name="formId" value="${draft.formId}" />
    <div id="shortcuts">${shortcuts}</div>
    <div id="entry">
      <textarea
        id="draft"
        name="body"
        rows="1"
        dir="auto"
        enterkeyhint="send"
        aria-label="${words.message}"
        aria-describedby="problem"
        placeholder="${words.message}"
      >
${draft.text}</textarea>
      <button class="round primary" aria-label="${words.send}" data-action="send">
        ${icon('send')}
      </button>
    </div>
  </form>`;
}
