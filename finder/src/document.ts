/**
 * A page is three pieces. The opening and the closing depend only on the language,
 * so the server builds and compresses them once.
 */
import { html } from './html';
import type { Html } from './html';
import { iconSheet } from './icons';
import { LANGUAGE_CODES, LANGUAGES } from './languages';
import type { Language } from './languages';
import { icon } from './templates/parts';
import type { Visit } from './visit';

export const SCRIPT_ROUTE = '/finder';

/** What the build leaves in `manifest.json`. */
export interface Manifest {
  style: string;
  /** The file name of each language's script. */
  scripts: Record<Language, string>;
}

export interface Content {
  title: string;
  screen: Html;
  /** What the script starts from, or null for a page that needs none. */
  visit: Visit | null;
}

export function opening(language: Language, manifest: Manifest, scripted: boolean): string {
  const { words, direction } = LANGUAGES[language];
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
    ${scripted && html`<script defer src="${source}"></script>`}`;
  return `<!doctype html><html lang="${language}" dir="${direction}"><head>${head.markup}<style>${manifest.style}</style>`;
}

export function middle({ title, screen, visit }: Content): string {
  // With no < in it, nothing in the data can end its element.
  const data = visit && JSON.stringify(visit).replace(/</g, '\\u003c');
  const handover = data ? `<script id="visit" type="application/json">${data}</script>` : '';
  return `${html`<title>${title}</title>`.markup}</head><body>${screen.markup}${handover}`;
}

export function closing(language: Language, scripted: boolean): string {
  const { words, name } = LANGUAGES[language];
  const choices = LANGUAGE_CODES.map(
    (code) =>
      html`<a
        class="chip"
        href="?lang=${code}"
        lang="${code}"
        aria-current="${String(code === language)}"
        >${LANGUAGES[code].name}</a
      >`,
  );
  const footer = html`<footer class="hint">
    ${scripted && html`<p>${words.cityNote}</p>`}
    <details>
      <summary aria-label="${words.language}: ${name}">${icon('globe')}${name}</summary>
      <nav aria-label="${words.language}">${choices}</nav>
    </details>
  </footer>`;
  return `${footer.markup}${iconSheet(scripted).markup}</body></html>`;
}
