import type { LiveEvent } from '../realtime/events';

export type Engine = 'sqlite' | 'postgres';

export type Values = readonly unknown[];

/** A statement, to be run once for each list of values. */
export interface Step {
  sql: string;
  uses: Values[];
}

/** Runs compiled SQL. Build it with `query` or `rows`. */
export interface Executor {
  readonly engine: Engine;
  execute(sql: string, parameters: Values): unknown[] | Promise<unknown[]>;
}

export interface Transaction extends Executor {
  /** The event leaves after the commit, and never without it. */
  tell(event: LiveEvent): void;
}

export interface EventSink {
  deliver(event: LiveEvent): void;
  /** While events cannot arrive, a socket that stayed open would miss them unawares. */
  setConnected(connected: boolean): void;
}

/** Reads see committed rows only. */
export interface Database extends Executor {
  /**
   * Resolves once the work is durable; if it throws, none of it is kept.
   * The work may run more than once and must wait on nothing but its transaction.
   *
   * With `keys`, it shares its statements with other writes, which is several times cheaper. The
   * keys name the rows that it competes for: two writes must have one in common if either can
   * change a row that the other uses.
   */
  write<Result>(work: (tx: Transaction) => Promise<Result>, keys?: string[]): Promise<Result>;
  close(): Promise<void>;
}

/** Past this many waiting reads, or writes, the next is refused, which bounds memory. */
export const MAX_WAITING = 5000;
