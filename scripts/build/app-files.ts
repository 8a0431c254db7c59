import { isLanguage, LANGUAGE_CODES } from '@qr-tag/core/languages';
import type { Language } from '@qr-tag/core/languages';
import path from 'node:path';
import { FONT_PARTS } from './app-fonts';

/** The most bytes that a browser may have to fetch for a usable first screen, in any language. */
export const FIRST_LOAD_BUDGET = 650_000;

export const FETCHED_LATER = ['sheet-library', 'editing', 'managing'];

/** A file is named after its source, with a hash after that. */
const sourceOf = (file: string): string => path.basename(file).replace(/-[\da-f]{32}\..*/, '');

export function languagesThatNeed(file: string): Language[] {
  const source = sourceOf(file);
  if (isLanguage(source)) return [source];
  return (FONT_PARTS as Record<string, Language[]>)[source] ?? LANGUAGE_CODES;
}

/** Takes each file's size as it is sent, and throws if a language's first load is too large. */
export function checkFirstLoad(sizes: Record<string, number>): void {
  const atOnce = Object.entries(sizes).filter(([file]) => !FETCHED_LATER.includes(sourceOf(file)));
  for (const language of LANGUAGE_CODES) {
    const needed = atOnce.filter(([file]) => languagesThatNeed(file).includes(language));
    const bytes = needed.reduce((sum, [, size]) => sum + size, 0);
    if (bytes <= FIRST_LOAD_BUDGET) continue;
    throw new Error(
      `The app's first load may take ${FIRST_LOAD_BUDGET} bytes, and in "${language}" it takes ` +
        `${bytes}:\n${needed.map(([file, size]) => `${size} ${file}`).join('\n')}`,
    );
  }
}
