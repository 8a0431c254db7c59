import { fill, PLACEHOLDER } from '@qr-tag/core/locales/fill';

const ARABIC = /[\u0600-\u06ff]/;
const RIGHT_TO_LEFT_MARK = '\u200f';
const ISOLATED = '\u2068$&\u2069';

/**
 * Fills a text so that a phone number or a Latin name keeps its own order in an Arabic sentence,
 * and the sentence runs from the right even when it starts with one.
 */
export function fillInOrder(text: string, values: Record<string, unknown>): string {
  if (!ARABIC.test(text)) return fill(text, values);
  const start = ARABIC.test(text.charAt(0)) ? '' : RIGHT_TO_LEFT_MARK;
  return start + fill(text.replace(PLACEHOLDER, ISOLATED), values);
}
