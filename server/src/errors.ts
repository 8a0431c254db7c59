import { SECOND } from '@qr-tag/core/limits';
import type { ErrorCode, Problem } from '@qr-tag/core/wire';

const STATUS: Record<ErrorCode, number> = {
  bad_input: 400,
  link_expired: 400,
  unauthorized: 401,
  plan_limit: 402,
  forbidden: 403,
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

export function refusal(code: ErrorCode, message: string): Refusal {
  return new Refusal({ code, message });
}

export function notFound(what: string): Refusal {
  return refusal('not_found', `This ${what} does not exist.`);
}

export function signedOut(): Refusal {
  return refusal('unauthorized', 'Sign in to continue.');
}

export function badFields(fields: Record<string, string>): Refusal {
  const message = Object.entries(fields)
    .map(([path, fault]) => (path ? `${path}: ${fault}` : fault))
    .join(' ');
  return new Refusal({ code: 'bad_input', message, fields });
}

export function rateLimited(reason: string, waitMs: number): Refusal {
  const retryAfter = Math.max(1, Math.ceil(waitMs / SECOND));
  const [amount, unit] =
    retryAfter <= 90
      ? [retryAfter, 'second']
      : retryAfter <= 90 * 60
        ? [Math.ceil(retryAfter / 60), 'minute']
        : [Math.ceil(retryAfter / 3600), 'hour'];
  const message = `${reason} Try again in ${amount} ${unit}${amount === 1 ? '' : 's'}.`;
  return new Refusal({ code: 'rate_limited', message, retryAfter });
}

export function unavailable(reason: string, cause?: unknown): Refusal {
  return new Refusal({ code: 'unavailable', message: `${reason} Try again shortly.` }, { cause });
}

export const serverBusy = (cause?: unknown): Refusal => unavailable('The server is busy.', cause);

export function isUnavailable(error: unknown): boolean {
  return error instanceof Refusal && error.problem.code === 'unavailable';
}
