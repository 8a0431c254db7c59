import type { Page } from '@playwright/test';
import { LANGUAGES } from '@qr-tag/core/languages';

const SAME_EVERYWHERE = 'QR Luggage Tag, Email, WhatsApp, PDF, PNG, mm, Chrome, Linux, Lisbon';
const NOT_WORDS = /https?:\S+|localhost\S*|\S+@\S+|%\{\w+\}|\b[\dA-Z]{4}[- ]?[\dA-Z]{4}\b/g;

const latinWords = (text: string) =>
  (text.replace(NOT_WORDS, ' ').match(/\p{Script=Latin}+/gu) ?? [])
    .map((word) => word.toLowerCase())
    .filter((word) => /^[a-z]{2,}$/.test(word));

/** A text that is the same as the English one does not count as translated. */
const translated = (table, english): string[] =>
  typeof table === 'string'
    ? [table].filter((text) => text !== english)
    : Object.keys(table).flatMap((key) => translated(table[key], english?.[key]));

/** Answers a function that lists the words of a text that could be English and are not in `table`. */
export function foreignWordFinder(table: object, english: object) {
  const own = [...translated(table, english), ...translated(LANGUAGES, null), SAME_EVERYWHERE];
  const known = new Set(latinWords(own.join(' ')));
  return (text: string) => [...new Set(latinWords(text))].filter((word) => !known.has(word));
}

/** All that a page shows or tells a screen reader. */
export const wordsOn = (page: Page) =>
  page.evaluate(() => {
    const told = ['aria-label', 'placeholder', 'alt', 'title'].flatMap((name) =>
      [...document.querySelectorAll(`[${name}]`)].map((element) => element.getAttribute(name)),
    );
    return [document.title, document.body.innerText, ...told].join('\n');
  });
