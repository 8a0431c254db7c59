import { STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import type { FastifyError, FastifyReply } from 'fastify';
import { Refusal, refusal, unavailable } from '../errors';
import type { Log } from '../log';

export const MAX_BODY_BYTES = 32 * 1024;

const MALFORMED: Record<number, string> = {
  408: 'The request took too long to arrive.',
  413: `The body is too large. Most routes take ${MAX_BODY_BYTES} bytes.`,
  414: 'The address is too long.',
  415: 'Send the body as application/json.',
  431: 'The headers are too large.',
};

function malformed(status: number): Refusal {
  const message = MALFORMED[status] ?? 'The request is malformed. Check its address and its JSON.';
  return new Refusal({ code: 'bad_input', message }, { status });
}

/** Words any error for the caller, and logs those that are the server's own fault. */
export function toRefusal(error: unknown, log: Log, during: string): Refusal {
  const status = error instanceof Refusal ? error.status : (error as FastifyError).statusCode;
  if (status === undefined || status >= 500) log.failure(during, error);
  if (error instanceof Refusal) return error;
  if (status === 503) return unavailable('The server is busy.');
  if (status !== undefined && status < 500) return malformed(status);
  return refusal('internal', 'Something went wrong on the server.');
}

export function sendRefusal(reply: FastifyReply, { status, problem }: Refusal): FastifyReply {
  if (problem.retryAfter) reply.header('retry-after', problem.retryAfter);
  return reply.code(status).type('application/json').send({ error: problem });
}

/** For a request that no route will see. */
export function refuseOnSocket(socket: Duplex, { status, problem }: Refusal): void {
  const body = JSON.stringify({ error: problem });
  const head =
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n` +
    `Content-Type: application/json\r\nContent-Length: ${body.length}\r\n\r\n`;
  const destroy = (): void => void socket.destroy();
  socket.on('error', destroy).end(head + body, destroy);
}

/** For what Node's HTTP parser cannot read. */
export function refuseUnreadable({ code = '' }: NodeJS.ErrnoException, socket: Duplex): void {
  const status = { HPE_HEADER_OVERFLOW: 431, ERR_HTTP_REQUEST_TIMEOUT: 408 }[code] ?? 400;
  refuseOnSocket(socket, malformed(status));
}
