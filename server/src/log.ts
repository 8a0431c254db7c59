import { Refusal } from './errors';

export type Print = (text: string) => void;

export interface Log {
  warn(text: string): void;
  failure(during: string, error: unknown): void;
}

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
      const cause = (known ? (error.cause ?? error) : error) as NodeJS.ErrnoException;
      const kind = [known && error.message, cause.name, cause.code].filter(Boolean).join(' ');
      const line = `${during} failed: ${kind}`;
      // An outage fails every request in the same way, and must not fill the disk with it.
      if (Date.now() - (lastPrinted.get(line) ?? 0) < REPEAT_PAUSE) return;
      lastPrinted.set(line, Date.now());
      const frames = known ? [] : (cause.stack?.match(/^ {4}at .+:\d+:\d+\)?$/gm) ?? []);
      warn([line, ...frames].join('\n'));
    },
  };
}
