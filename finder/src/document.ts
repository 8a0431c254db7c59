/**
 * A page is three pieces. The opening and the closing depend only on the language and the kind
 * of page, so the server builds and compresses them once.
 */
import { LANGUAGE_CODES, LANGUAGES } from '@qr-tag/core/languages';
import type { Language } from '@qr-tag/core/languages';
import { html } from './html';
import type { Html } from './html';
import { iconSheet } from './icons';
import { WORDS } from './languages';
import { tagPath } from './paths';
import type { Scene } from './scene';
import { CODE_FORM_ID } from './templates/notices';
import { icon } from './templates/parts';
import { threeSteps } from './templates/tag';

export const SCRIPT_ROUTE = '/finder';

/** What the build leaves in `manifest.json`. */
export interface Manifest {
  style: string;
  /** The file name of each language's script. */
  scripts: Record<Language, string>;
}

export type PageKind = 'scripted' | 'codeForm' | 'notice';

export interface Content {
  kind: PageKind;
  title: string;
  screen: Html;
  /** What the script starts from. */
  scene?: Scene;
}

export function opening(language: Language, manifest: Manifest, kind: PageKind): string {
  const words = WORDS[language];
  const { direction } = LANGUAGES[language];
  const source = `${SCRIPT_ROUTE}/${manifest.scripts[language]}`;
  const head = html`<meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width,initial-scale=1,interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="format-detection" content="telephone=no,email=no,address=no,date=no" />
    <meta name="robots" content="noindex,nofollow" />
    <meta property="og:title" content="${words.title}" />
    <meta property="og:description" content="${words.anonymous}" />
    <link rel="icon" href="data:," />
    ${kind === 'scripted' && html`<script defer src="${source}"></script>`}`;
  return `<!doctype html><html lang="${language}" dir="${direction}"><head>${head.markup}<style>${manifest.style}</style>`;
}

/** With no script to tell what is on screen, replies count as seen once their page is drawn. */
function seenReport({ code, step, chat, transcript }: Scene): string {
  const last = step === 'chat' && chat?.unread && transcript?.messages.at(-1);
  if (!last) return '';
  const source = `${tagPath(code)}/seen?seq=${last.seq}`;
  return html`<noscript><img hidden alt="" src="${source}" /></noscript>`.markup;
}

export function middle({ title, screen, scene }: Content): string {
  // With no < in it, nothing in the data can end its element.
  const data = scene && JSON.stringify(scene).replace(/</g, '\\u003c');
  const handover = scene
    ? `<script id="scene" type="application/json">${data}</script>${seenReport(scene)}`
    : '';
  return `${html`<title>${title}</title>`.markup}</head><body>${screen.markup}${handover}`;
}

function languageChoice(code: Language, current: Language, kind: PageKind): Html {
  const { name } = LANGUAGES[code];
  const chip = html`class="chip" lang="${code}" aria-current="${String(code === current)}"`;
  return kind === 'codeForm'
    ? html`<button
        ${chip}
        form="${CODE_FORM_ID}"
        formaction="?"
        formnovalidate
        name="switch"
        value="${code}"
      >
        ${name}
      </button>`
    : html`<a ${chip} href="?lang=${code}">${name}</a>`;
}

export function closing(language: Language, kind: PageKind): string {
  const words = WORDS[language];
  const { name } = LANGUAGES[language];
  const scripted = kind === 'scripted';
  const choices = LANGUAGE_CODES.map((code) => languageChoice(code, language, kind));
  const end = html`${scripted && threeSteps(words)}
    <footer class="hint">
      ${scripted && html`<p>${words.served.cityNote}</p>`}
      <details>
        <summary aria-label="${words.served.language}: ${name}">
          ${icon('globe')}<span>${name}</span>
        </summary>
        <nav aria-label="${words.served.language}">${choices}</nav>
      </details>
    </footer>
    ${iconSheet(scripted)}`;
  return `${end.markup}</body></html>`;
}
