import type { Phrase } from '@qr-tag/core/locales/phrase';
import type { ErrorAnswer, ErrorCode, Problem } from '@qr-tag/core/wire';
import { isAxiosError } from 'axios';
import { currentLanguage, isStringKey, t } from '@/locales';

/** The server's refusal, or `offline` when no answer came, in the owner's language. */
export interface Setback extends Omit<Problem, 'code'> {
  code: ErrorCode | 'offline';
}

const GATEWAY_STATUSES = [502, 503, 504];

export function inOwnLanguage(problem: Problem): Setback {
  function word(english: string, phrase?: Phrase): string {
    if (currentLanguage() === 'en') return english;
    if (phrase && isStringKey(phrase.key)) return t(phrase);
    const general = `errors.code.${problem.code}`;
    return t(isStringKey(general) ? general : 'errors.code.internal');
  }
  const fields = Object.entries(problem.fields ?? {}).map(([path, english]) => [
    path,
    word(english, problem.fieldPhrases?.[path]),
  ]);
  return {
    ...problem,
    message: word(problem.message, problem.phrase),
    ...(problem.fields && { fields: Object.fromEntries(fields) }),
  };
}

/** Takes whatever a request threw, or the `error` of a query. */
export function failureOf(error: unknown): Setback {
  if (isAxiosError<Partial<ErrorAnswer> | null>(error)) {
    const { response } = error;
    if (response?.data?.error?.code) return inOwnLanguage(response.data.error);
    if (!response || GATEWAY_STATUSES.includes(response.status)) {
      return { code: 'offline', message: t('common.offline') };
    }
  } else if (typeof error === 'object' && error && 'code' in error && 'message' in error) {
    return error as Setback;
  }
  return { code: 'internal', message: t('errors.code.internal') };
}
