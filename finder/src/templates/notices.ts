import { html } from '../html';
import type { Html } from '../html';
import type { IconName } from '../icons';
import type { Words } from '../languages/en';
import type { Draft } from '../visit';
import { composer } from './composer';
import { icon, problemLine } from './parts';

function notice(picture: IconName, heading: string, below: Html | null): Html {
  return html`<main id="notice">
    <div class="disc">${icon(picture)}</div>
    <h1 tabindex="-1">${heading}</h1>
    ${below}
  </main>`;
}

export function inactiveScreen(words: Words): Html {
  return notice('label', words.inactive, null);
}

export interface Setback {
  text: string;
  isLimit: boolean;
  /** Where trying again leads. */
  retryPath: string;
  /** The message that was on its way, so that it can be sent again. */
  unsent: { code: string; draft: Draft } | null;
}

/** A limit was reached, or the server cannot answer. */
export function setbackScreen(words: Words, { text, isLimit, retryPath, unsent }: Setback): Html {
  const below = unsent
    ? html`${problemLine(null)}${composer(words, unsent.code, unsent.draft, [])}`
    : html`<a class="primary" href="${retryPath}">${words.retry}</a>`;
  return notice(isLimit ? 'clock' : 'cloud', text, below);
}

export interface CodeEntry {
  typed: string;
  problem: string | null;
  /** A language that the finder chose, to be carried to the tag's page. */
  chosenLanguage: string | null;
}

export function codeScreen(words: Words, { typed, problem, chosenLanguage }: CodeEntry): Html {
  const form = html`<p class="muted">${words.codeHelp}</p>
    <form action="/" autocomplete="off">
      ${chosenLanguage && html`<input type="hidden" name="lang" value="${chosenLanguage}" />`}
      <label for="code">${words.codeLabel}</label>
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
        aria-invalid="${String(problem !== null)}"
      />
      ${problemLine(problem)}
      <button class="primary">${words.codeSubmit}</button>
    </form>`;
  return notice('label', words.title, form);
}
