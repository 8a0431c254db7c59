/** The server's refusals are in English, so finders get these words for their codes. */
import type { UnsentMessage } from '@qr-tag/core/chat/thread';
import { SECOND } from '@qr-tag/core/limits';
import { fill } from '@qr-tag/core/locales/fill';
import { roundedWait } from '@qr-tag/core/locales/wait';
import { textFault } from '@qr-tag/core/text';
import type { Words } from './languages';
import type { Complaint } from './scene';

type SendFailure = NonNullable<UnsentMessage['failure']>;
export type Limit = 'tooManyMessages' | 'tooManyChats' | 'tooManyCodes' | 'tooManyEmails';

export function waitText(words: Words, milliseconds: number): string {
  const { unit, count } = roundedWait(Math.ceil(milliseconds / SECOND));
  return fill(words.retryIn, { n: fill(words[unit], { n: count }) });
}

/** `limit` names the one that the refused action counts against. */
export function failureComplaint(words: Words, failure: SendFailure, limit: Limit): Complaint {
  switch (failure.code) {
    case 'offline':
      return { text: words.offline };
    case 'chat_ended':
      return { text: words.ended };
    case 'not_found':
      return { text: words.inactive };
    case 'bad_input':
      return { text: failure.fields?.email ? words.leaving.emailInvalid : words.badCharacters };
    case 'rate_limited': {
      const { retryAfter = 60, retryAt = Date.now() + retryAfter * SECOND } = failure;
      return { text: words[limit], retryAt };
    }
    default:
      return { text: words.unavailable };
  }
}

/** A chat's pace never asks for over a minute. A longer wait is for a place at a full tag. */
export function messageComplaint(words: Words, failure: SendFailure): Complaint {
  const isTagFull = 'retryAfter' in failure && Number(failure.retryAfter) > 60;
  return failureComplaint(words, failure, isTagFull ? 'tooManyChats' : 'tooManyMessages');
}

/** Nothing, for a text that can be sent. Without `ifEmpty`, the text is optional. */
export function textComplaint(
  words: Words,
  typed: string | undefined,
  maxLength: number,
  ifEmpty?: string,
): Complaint | undefined {
  const fault = textFault(typed ?? '', maxLength);
  const text =
    fault &&
    {
      empty: ifEmpty,
      invisible: ifEmpty ?? words.badCharacters,
      control: words.badCharacters,
      tooLong: fill(words.tooLong, { n: maxLength }),
    }[fault];
  return text ? { text } : undefined;
}
