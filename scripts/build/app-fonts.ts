import ranges from '@fontsource-variable/roboto/unicode.json' with { type: 'json' };
import { LANGUAGE_CODES } from '@qr-tag/core/languages';
import type { Language } from '@qr-tag/core/languages';
import { hash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from '../run';

/**
 * The parts of Roboto, and the languages whose own words need each. A browser fetches a part when
 * it meets one of its letters, and takes the later of two that have a letter.
 */
export const FONT_PARTS = {
  'latin-ext': [],
  cyrillic: ['ru'],
  vietnamese: ['vi'],
  latin: LANGUAGE_CODES,
} satisfies Partial<Record<keyof typeof ranges, Language[]>>;

const FILES = path.join(ROOT, 'node_modules/@fontsource-variable/roboto/files');

/** Copies the parts into the app's folder, and returns the CSS that declares them. */
export function writeFonts(directory: string): string {
  const parts = Object.keys(FONT_PARTS) as (keyof typeof FONT_PARTS)[];
  const rules = parts.map((part) => {
    const font = readFileSync(path.join(FILES, `roboto-${part}-wght-normal.woff2`));
    const name = `${part}-${hash('md5', font)}.woff2`;
    writeFileSync(path.join(directory, name), font);
    const source = `src:url(/app/${name});unicode-range:${ranges[part]}`;
    return `@font-face{font-family:Roboto;font-weight:100 900;font-display:swap;${source}}`;
  });
  return rules.join('');
}
