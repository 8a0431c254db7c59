import { SECOND } from '@qr-tag/core/limits';
import { say } from '@qr-tag/core/locales/all';
import { phrase } from '@qr-tag/core/locales/phrase';
import type { Phrase } from '@qr-tag/core/locales/phrase';
import { roundedWait } from '@qr-tag/core/locales/wait';
import type { ErrorCode, Problem } from '@qr-tag/core/wire';

const STATUS: Record<ErrorCode, number> = {
  bad_input: 400,
  link_expired: 400,
  unauthorized: 401,
  plan_limit: 402,
  forbidden: 403,
  sign_in_again: 403,
  not_found: 404,
  stale_edit: 409,
  chat_ended: 409,
  conflict: 409,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
};

/** An answer for the caller. Its message is safe to show, over HTTP or a socket. */
export class Refusal extends Error {
  readonly problem: Problem;
  readonly status: number;

  constructor(problem: Problem, { status, cause }: { status?: number; cause?: unknown } = {}) {
    super(problem.message, { cause });
    this.problem = problem;
    this.status = status ?? STATUS[problem.code];
  }
}

/** A reason not to start, worded for the operator. */
export class StartupError extends Error {}

/** What an owner can meet is a phrase. Plain English is for faults that only a program makes. */
type Reason = Phrase | string;

const inEnglish = (reason: Reason): string =>
  typeof reason === 'string' ? reason : say('en', reason);

function worded(reason: Reason): { message: string; phrase?: Phrase } {
  return { message: inEnglish(reason), ...(typeof reason !== 'string' && { phrase: reason }) };
}

export function refusal(code: ErrorCode, reason: Reason): Refusal {
  return new Refusal({ code, ...worded(reason) });
}

export function notFound(what: string): Refusal {
  return refusal('not_found', `This ${what} does not exist.`);
}

export function signedOut(): Refusal {
  return refusal('unauthorized', 'Sign in to continue.');
}

export function badFields(reasons: Record<string, Reason>): Refusal {
  const entries = Object.entries(reasons);
  const faults = entries.map(([path, reason]) => [path, inEnglish(reason)] as const);
  const phrases = entries.filter(
    (entry): entry is [string, Phrase] => typeof entry[1] !== 'string',
  );
  return new Refusal({
    code: 'bad_input',
    message: faults.map(([path, fault]) => (path ? `${path}: ${fault}` : fault)).join(' '),
    fields: Object.fromEntries(faults),
    ...(phrases.length > 0 && { fieldPhrases: Object.fromEntries(phrases) }),
  });
}

export function rateLimited(reason: Reason, waitMs: number): Refusal {
  const retryAfter = Math.max(1, Math.ceil(waitMs / SECOND));
  const { unit, count } = roundedWait(retryAfter);
  const advice = phrase(`errors.retryIn.${unit}`, { reason, count });
  const whole = typeof reason === 'string' ? inEnglish(advice) : advice;
  return new Refusal({ code: 'rate_limited', ...worded(whole), retryAfter });
}

export function unavailable(reason: string, cause?: unknown): Refusal {
  return new Refusal({ code: 'unavailable', message: `${reason} Try again shortly.` }, { cause });
}

export const serverBusy = (cause?: unknown): Refusal => unavailable('The server is busy.', cause);

export function isUnavailable(error: unknown): boolean {
  return error instanceof Refusal && error.problem.code === 'unavailable';
}
