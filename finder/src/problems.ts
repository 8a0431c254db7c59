/** The server's refusals are in English, so finders get these words for their codes. */
import type { CallFailure } from '@qr-tag/core/chat/delivery';
import { MAX_LENGTH } from '@qr-tag/core/limits';
import { textFault } from '@qr-tag/core/text';
import type { Words } from './languages/en';

const fill = (pattern: string, value: string | number): string =>
  pattern.replace('{n}', String(value));

/** Rounded up, so that trying at the stated time works. */
function waitText(words: Words, seconds: number): string {
  if (seconds <= 90) return fill(words.seconds, seconds);
  const minutes = Math.ceil(seconds / 60);
  return minutes <= 90 ? fill(words.minutes, minutes) : fill(words.hours, Math.ceil(minutes / 60));
}

export type Limit = 'tooManyMessages' | 'tooManyChats' | 'tooManyCodes';

/** `limit` names the one that the refused action counts against. */
export function failureText(words: Words, failure: CallFailure, limit: Limit): string {
  switch (failure.code) {
    case 'offline':
      return words.offline;
    case 'chat_ended':
      return words.ended;
    case 'not_found':
      return words.inactive;
    case 'bad_input':
      return words.badCharacters;
    case 'rate_limited':
      return `${words[limit]} ${fill(words.retryIn, waitText(words, failure.retryAfter ?? 60))}`;
    default:
      return words.unavailable;
  }
}

/** Null for a text that can be sent. */
export function draftProblem(words: Words, text: string): string | null {
  const fault = textFault(text, MAX_LENGTH.body);
  if (fault === 'tooLong') return fill(words.tooLong, MAX_LENGTH.body);
  if (fault === 'control') return words.badCharacters;
  return fault && words.empty;
}
