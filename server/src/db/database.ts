import type { Kysely, Transaction as KyselyTransaction } from 'kysely';
import type { LiveEvent } from '../events/events';
import type { Tables } from './tables';

export type Engine = 'sqlite' | 'postgres';

/** The database or a transaction, for a function that can read from either. */
export type Executor = Kysely<Tables>;

export interface Transaction extends KyselyTransaction<Tables> {
  /** The event leaves after the commit, and never without it. */
  tell(event: LiveEvent): void;
}

export type Work<Result> = (tx: Transaction) => Promise<Result>;

export interface Database extends Kysely<Tables> {
  /**
   * Runs the work in a transaction, and resolves once that is on disk.
   * An `impatient` write fails rather than wait long for a locked row.
   */
  write<Result>(work: Work<Result>, options?: { impatient: boolean }): Promise<Result>;
  close(): Promise<void>;
}

/** Past this many callers in one queue the next is refused, which bounds memory. */
export const MAX_WAITING = 5000;
