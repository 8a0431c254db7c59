/** The one look of every mail: plain text, and HTML that loads nothing from anywhere. */
import { html } from '@qr-tag/finder/html';
import type { Html } from '@qr-tag/finder/html';
import { LANGUAGES } from '@qr-tag/core/languages';
import type { Language } from '@qr-tag/core/languages';

interface Link {
  label: string;
  url: string;
}

export interface Letter {
  language: Language;
  /** It is also the heading. */
  subject: string;
  paragraphs: string[];
  button?: Link;
  /** Something to type, drawn large. */
  code?: string;
  /** The small print. */
  notes?: (string | Link)[];
}

export function asText({ subject, paragraphs, button, code, notes = [] }: Letter): string {
  return [subject, ...paragraphs, code, button, ...notes]
    .filter((part) => part !== undefined)
    .map((part) => (typeof part === 'string' ? part : `${part.label}\n${part.url}`))
    .join('\n\n');
}

/** Mail programs drop style sheets, so each element carries its own style. */
const STYLE = {
  page: 'margin:0;padding:24px 14px;background:#F2F2F7',
  card: 'max-width:480px;margin:auto;padding:24px;border-radius:16px;background:#FFFFFF;color:#4D4239;font:16px/1.5 system-ui,Roboto,Arial,sans-serif;overflow-wrap:anywhere',
  product: 'margin:0;color:#B4441C;font-weight:bold',
  heading: 'margin:8px 0 16px;font-size:22px;line-height:1.3',
  code: 'font-size:28px;font-weight:bold;letter-spacing:2px',
  button:
    'display:inline-block;margin:8px 0;padding:12px 28px;border-radius:24px;background:#FF7B50;color:#2B1A12;font-weight:bold;text-decoration:none',
  note: 'margin:12px 0 0;color:#6F635A;font-size:14px',
};

const drawLink = ({ label, url }: Link, style: string): Html =>
  html`<a href="${url}" style="${style}">${label}</a>`;

const drawNote = (note: string | Link): Html =>
  html`<p style="${STYLE.note}">
    ${typeof note === 'string' ? note : drawLink(note, STYLE.note)}
  </p>`;

export function asHtml({ language, subject, paragraphs, button, code, notes }: Letter): string {
  // Webmail keeps only what is inside the body, so the card holds the language and direction.
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta name="viewport" content="width=device-width" />
        <title>${subject}</title>
      </head>
      <body style="${STYLE.page}">
        <div lang="${language}" dir="${LANGUAGES[language].direction}" style="${STYLE.card}">
          <p style="${STYLE.product}">QR Luggage Tag</p>
          <h1 style="${STYLE.heading}">${subject}</h1>
          ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
          ${code && html`<p style="${STYLE.code}"><span dir="ltr">${code}</span></p>`}
          ${button && drawLink(button, STYLE.button)} ${notes?.map(drawNote)}
        </div>
      </body>
    </html>`.markup;
}
