import { SECOND } from '@qr-tag/core/limits';
import type { FastifyInstance } from 'fastify';
import type { Log } from '../log';

const LONGEST_DRAIN = 25 * SECOND;

/** On SIGTERM or Ctrl+C, answers the requests that have begun and then lets the process end. */
export function drainOnSignal(app: FastifyInstance, log: Log): void {
  const { server } = app;
  let unanswered = 0;
  const countOut = (): void => void unanswered--;
  server.on('request', (_request, response) => {
    unanswered++;
    response.on('close', countOut);
  });

  let draining = false;
  function drain(): void {
    // npm passes on a Ctrl+C that the terminal has already sent.
    if (draining) return;
    draining = true;
    // Browsers open connections ahead of need, and Node waits for those as if they were busy.
    setInterval(() => unanswered === 0 && server.closeAllConnections(), 100).unref();
    setTimeout(() => {
      log.warn(`Stopped with work unfinished after ${LONGEST_DRAIN / SECOND} seconds.`);
      process.exit(1);
    }, LONGEST_DRAIN).unref();
    void app.close();
  }
  process.on('SIGTERM', drain).on('SIGINT', drain);
}
