import type { ErrorAnswer, ErrorCode, Problem } from '@qr-tag/core/wire';
import { isAxiosError } from 'axios';
import { t } from '@/locales';

/** The server's refusal, or `offline` when no answer came. `message` is fit to show. */
export interface Setback extends Omit<Problem, 'code'> {
  code: ErrorCode | 'offline';
}

const GATEWAY_STATUSES = [502, 503, 504];

/** Takes whatever a request threw, or the `error` of a query. */
export function failureOf(error: unknown): Setback {
  if (isAxiosError<Partial<ErrorAnswer> | null>(error)) {
    const { response } = error;
    if (response?.data?.error?.code) return response.data.error;
    if (!response || GATEWAY_STATUSES.includes(response.status)) {
      return { code: 'offline', message: t('common.offline') };
    }
  } else if (typeof error === 'object' && error && 'code' in error && 'message' in error) {
    return error as Setback;
  }
  return { code: 'internal', message: t('common.serverFault') };
}

export type Failure = Setback;
