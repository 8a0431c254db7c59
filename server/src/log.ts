import { Refusal } from './errors';

export type Print = (text: string) => void;

export interface Log {
  warn(text: string): void;
  failure(during: string, error: unknown): void;
}

/** `responseCode` is the number of a mail server's answer. */
type LibraryError = NodeJS.ErrnoException & { responseCode?: number };

const REPEAT_PAUSE = 10_000;

/**
 * Errors of the database and mail libraries quote values and recipients, so a failure is
 * logged by its kind and place alone. Requests are never logged.
 */
export function createLog(print: Print): Log {
  const lastPrinted = new Map<string, number>();
  const warn = (text: string): void => print(`${new Date().toISOString()} ${text}`);
  return {
    warn,
    failure(during, error) {
      const known = error instanceof Refusal;
      const cause = (known ? (error.cause ?? error) : error) as LibraryError;
      const kind = [known && error.message, cause.name, cause.code, cause.responseCode];
      const line = `${during} failed: ${kind.filter(Boolean).join(' ')}`;
      // An outage fails every request in the same way, and must not fill the disk with it.
      if (performance.now() - (lastPrinted.get(line) ?? -Infinity) < REPEAT_PAUSE) return;
      lastPrinted.set(line, performance.now());
      warn([line, ...(known ? [] : framesOf(cause))].join('\n'));
    },
  };
}

/** The stack begins with the message, in which a user's text can pass for a frame. */
function framesOf({ stack = '', message }: Error): string[] {
  return stack.replace(message, '').match(/^ {4}at .+:\d+:\d+\)?$/gm) ?? [];
}
