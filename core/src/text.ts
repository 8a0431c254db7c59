import { MAX_LENGTH } from './limits';

export type TextFault = 'empty' | 'control' | 'invisible' | 'tooLong';

// With the `u` flag, Cs matches only half of a surrogate pair, which no database can store.
const CONTROL = /(?![\n\t])[\p{Cc}\p{Cs}]/u;
// U+2800, the blank braille cell, draws nothing although Unicode calls it a symbol.
const VISIBLE = /[^\p{White_Space}\p{Default_Ignorable_Code_Point}\p{Cf}\u2800]/u;

/** No normal form of longer text fits any field, and thousands of accents take long to sort. */
const LONGEST_NORMALIZED = 4 * MAX_LENGTH.body;

function normalize(text: string, form: 'NFC' | 'NFKC'): string {
  return text.length > LONGEST_NORMALIZED ? text : text.normalize(form);
}

export function cleanText(typed: string): string {
  return normalize(typed.replace(/\r\n?/g, '\n').trim(), 'NFC');
}

/** The length that limits and counters use: code points of the text as it will be stored. */
export function textLength(typed: string): number {
  return [...cleanText(typed)].length;
}

export function textFault(typed: string, maxLength: number): TextFault | null {
  const text = cleanText(typed);
  if (text === '') return 'empty';
  if (text.length > maxLength && textLength(text) > maxLength) return 'tooLong';
  if (CONTROL.test(text)) return 'control';
  return VISIBLE.test(text) ? null : 'invisible';
}

/** Copying from a contacts or chat app brings direction marks and full-width forms along. */
export function plainCharacters(pasted: string): string {
  return normalize(pasted, 'NFKC')
    .replace(/[\p{Cf}\p{Default_Ignorable_Code_Point}]/gu, '')
    .trim();
}

const isDigit = (codePoint: number): boolean => /\p{Nd}/u.test(String.fromCodePoint(codePoint));

/** Unicode keeps each script's digits in a run from 0 to 9, so a digit's place is its value. */
export function asciiDigits(text: string): string {
  return text.replace(/\p{Nd}/gu, (digit) => {
    const codePoint = digit.codePointAt(0)!;
    let place = 0;
    while (isDigit(codePoint - place - 1)) place++;
    return String(place % 10);
  });
}
