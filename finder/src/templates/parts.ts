import { waitText } from '../complaints';
import { html } from '../html';
import type { Html } from '../html';
import type { IconName } from '../icons';
import type { Words } from '../languages';
import { stepPath } from '../paths';
import type { Complaint, Complaints, Step } from '../scene';

export function icon(picture: IconName): Html {
  return html`<svg viewBox="0 0 24 24" aria-hidden="true"><use href="#i-${picture}" /></svg>`;
}

export const productMark = (): Html => html`<p class="mark">${icon('mark')}QR Luggage Tag</p>`;

/** The attributes of a link to another step, which the script follows without the network. */
export function leadsTo(code: string, step: Step): Html {
  return html`href="${stepPath(code, step)}" data-action="go ${step}"`;
}

export function topBar(words: Words, code: string, heading: string, back: Step): Html {
  return html`<header>
    <a ${leadsTo(code, back)} class="round" aria-label="${words.back}">${icon('back')}</a>
    <h1 id="name" tabindex="-1"><bdi>${heading}</bdi></h1>
  </header>`;
}

/** Nothing, once its wait is over. A screen reader hears the wait once, not at every second. */
export function complaintText(words: Words, { text, retryAt }: Complaint): Html | false {
  if (!retryAt) return html`${text}`;
  const wait = retryAt - Date.now();
  return (
    wait > 0 &&
    html`${text} <span class="countdown" aria-live="off">${waitText(words, wait)}</span>`
  );
}

/** Always present, since screen readers announce only changes to a region that they know. */
export function actionComplaint(words: Words, { action }: Complaints): Html {
  return html`<p id="problem" role="alert">${action && complaintText(words, action)}</p>`;
}

/** It is read out with its field, which takes the focus. */
export function fieldComplaint(words: Words, complaints: Complaints, name: keyof Complaints): Html {
  const complaint = complaints[name];
  return html`<small id="${name}-problem" class="failure">
    ${complaint && complaintText(words, complaint)}
  </small>`;
}

/** The attributes that tie a field to its `fieldComplaint`. */
export function describedBy(complaints: Complaints, name: keyof Complaints): Html {
  const refused = complaints[name] && html`aria-invalid="true" autofocus`;
  return html`name="${name}" aria-describedby="${name}-problem" ${refused}`;
}
