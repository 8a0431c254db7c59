/** The pages that show no tag. They have no script. */
import { waitText } from '../complaints';
import { html } from '../html';
import type { Html } from '../html';
import type { IconName } from '../icons';
import type { ServedWords } from '../languages';
import type { Complaint } from '../scene';
import { actionComplaint, icon, productMark } from './parts';

/** The language switch submits this form, so that a typed code is kept. */
export const CODE_FORM_ID = 'code-form';

export function notice(picture: IconName, heading: string, below?: Html): Html {
  return html`<main id="notice">
    ${productMark()}
    <div class="disc">${icon(picture)}</div>
    <h1>${heading}</h1>
    ${below}
  </main>`;
}

/** Mail scanners open links, so a link's page acts only when this button posts to it. */
export function confirmation(label: string): Html {
  return html`<form method="post"><button class="primary">${label}</button></form>`;
}

interface RefusedRequest {
  complaint: Complaint;
  /** Where trying again leads. */
  retryPath: string;
  /** The fields of a form that was on its way, so that it can be sent again. */
  posted: Record<string, string> | null;
}

function repost(words: ServedWords, path: string, { body, ...rest }: Record<string, string>): Html {
  const kept = Object.entries(rest).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
  const message = html`<textarea name="body" dir="auto" aria-label="${words.message}">
${body}</textarea>`;
  return html`<form method="post" action="${path}">
    ${kept}${body && message}
    <button class="primary">${words.retry}</button>
  </form>`;
}

/** A limit was reached, or the server cannot answer. */
export function setbackScreen(
  words: ServedWords,
  { complaint, retryPath, posted }: RefusedRequest,
): Html {
  const below = posted
    ? repost(words, retryPath, posted)
    : html`<a class="primary" href="${retryPath}">${words.retry}</a>`;
  const { text, retryAt } = complaint;
  return retryAt
    ? notice('clock', `${text} ${waitText(words, retryAt - Date.now())}`, below)
    : notice('cloud', text, below);
}

export interface CodeEntry {
  typed: string;
  complaint?: Complaint;
  /** A language that the finder chose, to be carried to the tag's page. */
  chosenLanguage: string | null;
}

function codeForm(words: ServedWords, help: string, entry: CodeEntry): Html {
  const { typed, complaint, chosenLanguage } = entry;
  const { codeLabel, codeSubmit } = words.served;
  return html`<p class="muted">${help}</p>
    <form id="${CODE_FORM_ID}" action="/" autocomplete="off">
      ${chosenLanguage && html`<input type="hidden" name="lang" value="${chosenLanguage}" />`}
      <label for="code">${codeLabel}</label>
      <input
        id="code"
        name="code"
        value="${typed}"
        dir="ltr"
        required
        autocapitalize="characters"
        autocorrect="off"
        spellcheck="false"
        aria-describedby="problem"
        aria-invalid="${String(complaint !== undefined)}"
      />
      ${actionComplaint(words, { action: complaint })}
      <button class="primary">${codeSubmit}</button>
    </form>`;
}

export function homeScreen(words: ServedWords, entry: CodeEntry): Html {
  const forOwners = html`<a class="hint link" href="/app">${words.served.forOwners}</a>`;
  return notice(
    'label',
    words.title,
    html`${codeForm(words, words.served.codeHelp, entry)}${forOwners}`,
  );
}

export type NoTagReason = 'slip' | 'inactive' | 'wrongAddress';

export function noTagScreen(words: ServedWords, reason: NoTagReason, entry: CodeEntry): Html {
  const { served } = words;
  const heading = reason === 'inactive' ? words.inactive : served[reason];
  const help = reason === 'inactive' ? served.codeInvalid : served.codeHelp;
  return notice('label', heading, codeForm(words, help, entry));
}
