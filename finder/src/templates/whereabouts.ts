import { fill } from '@qr-tag/core/locales/fill';
import { whereaboutsHeading } from '@qr-tag/core/message-text';
import { PLACE_KINDS, WHEREABOUTS_STATES } from '@qr-tag/core/whereabouts';
import type { Whereabouts, WhereaboutsState } from '@qr-tag/core/whereabouts';
import { html } from '../html';
import type { Html } from '../html';
import type { Words } from '../languages';
import { messagesPath } from '../paths';
import type { ChatScene } from '../scene';
import { actionComplaint, describedBy, fieldComplaint, icon, leadsTo, topBar } from './parts';

export function whereQuestion(words: Words, code: string): Html {
  const answers = WHEREABOUTS_STATES.map(
    (state) =>
      html`<li>
        <a ${leadsTo(code, state)}>
          ${icon(state)}
          <span>${words.statements[state]}</span>
          ${icon('next')}
        </a>
      </li>`,
  );
  return html`<div id="question">
    <h2>${words.where.question}</h2>
    <ul class="rows">
      ${answers}
    </ul>
  </div>`;
}

function placeKindChoice(words: Words, { typed, complaints }: ChatScene, legend: string): Html {
  const kinds = PLACE_KINDS.map(
    (kind) =>
      html`<label>
        <input
          type="radio"
          value="${kind}"
          ${kind === typed.placeKind && 'checked'}
          ${describedBy(complaints, 'placeKind')}
        />
        <span class="chip">${words.placeKinds[kind]}</span>
      </label>`,
  );
  return html`<fieldset>
    <legend>${legend}</legend>
    ${fieldComplaint(words, complaints, 'placeKind')}${kinds}
  </fieldset>`;
}

export function whereaboutsScreen(words: Words, scene: ChatScene, state: WhereaboutsState): Html {
  const { code, typed, complaints, formId, transcript } = scene;
  const { where } = words;
  const isHandedIn = state === 'handedIn';
  const needsPlace = state !== 'withMe';
  const optional = (label: string): string => fill(where.optional, { n: label });
  const field = (name: 'place' | 'reference' | 'keptUntil', label: string, type = 'text'): Html =>
    html`<div class="field">
      <label for="${name}"><small>${label}</small></label>
      <input id="${name}" type="${type}" value="${typed[name]}" ${describedBy(complaints, name)} />
      ${fieldComplaint(words, complaints, name)}
    </div>`;
  return html`<main id="${state}" class="step">
    ${topBar(words, code, words.statements[state], transcript.messages[0] ? 'where' : 'chat')}
    <form id="whereabouts" method="post" action="${messagesPath(code)}" autocomplete="off">
      <input type="hidden" name="formId" value="${formId}" />
      <input type="hidden" name="state" value="${state}" />
      ${needsPlace && placeKindChoice(words, scene, isHandedIn ? where.whoHasIt : where.whatPlace)}
      <div class="rows">
        ${field('place', needsPlace ? where.place : optional(where.place))}
        ${isHandedIn && field('reference', optional(words.reference))}
        ${isHandedIn && field('keptUntil', optional(words.keptUntil), 'date')}
      </div>
      <small class="note">${where.note}</small>
      ${actionComplaint(words, complaints)}
      <button class="primary" data-action="sendWhereabouts ${state}">${where.send}</button>
    </form>
  </main>`;
}

export function whereaboutsCard(words: Words, whereabouts: Whereabouts): Html {
  const { place, reference, keptUntil } = whereabouts;
  const day =
    keptUntil &&
    new Date(keptUntil).toLocaleDateString(words.language, {
      weekday: 'short',
      day: 'numeric',
      month: 'short',
      timeZone: 'UTC',
    });
  const detail = (label: string, value?: string): Html | false =>
    !!value && html`<span><small>${label}</small> <bdi>${value}</bdi> </span>`;
  return html`<p class="typed card">
    <small>${icon('leftThere')}${whereaboutsHeading(words, whereabouts)} </small>
    ${place && html`<b dir="auto">${place} </b>`} ${detail(words.reference, reference)}
    ${detail(words.keptUntil, day)}
  </p>`;
}
