/** What the routes that take a form share. */
import type { FastifyRequest } from 'fastify';
import { Refusal, refusal } from '../errors';
import { wantsPage } from './negotiation';

export function postedFields({ body }: FastifyRequest): Record<string, string> {
  return Object.fromEntries(
    Object.entries(body ?? {}).filter(([, value]) => typeof value === 'string'),
  );
}

export const needsCookie = (): Refusal => refusal('forbidden', "This form needs the tag's cookie.");

/** The finder's own mistakes and limits. Anything else leaves no page to come back to. */
export function correctable(request: FastifyRequest, error: unknown): Refusal {
  if (error instanceof Refusal && [400, 409, 429].includes(error.status) && wantsPage(request)) {
    return error;
  }
  throw error;
}
