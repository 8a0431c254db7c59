import { unavailable } from '../errors';
import type { LiveEvent } from '../realtime/events';
import { MAX_WAITING_WRITES } from './database';
import type { Database, EventSink, Executor, Transaction } from './database';

interface Write {
  work(tx: Transaction): Promise<unknown>;
  resolve(result: never): void;
  reject(error: unknown): void;
}

export interface SqliteConnection {
  execute: Executor['execute'];
  inTransaction(): boolean;
  close(): Promise<void>;
}

const LARGEST_BATCH = 256;

/**
 * Writes that wait together share one transaction, and so one sync to disk. A savepoint each
 * keeps them apart. Reads use the same connection, to share its cache, between transactions.
 */
export function withGroupCommit(connection: SqliteConnection, sink: EventSink): Database {
  const { execute, inTransaction } = connection;
  const waiting: Write[] = [];
  let draining: Promise<void> | null = null;
  let committing = Promise.resolve();

  async function commitTogether(batch: Write[]): Promise<void> {
    const afterCommit: (() => void)[] = [];
    try {
      execute('begin immediate', []);
      for (const write of batch) {
        const events: LiveEvent[] = [];
        execute('savepoint write', []);
        try {
          const tell = (event: LiveEvent): void => void events.push(event);
          const result = await write.work({ engine: 'sqlite', execute, tell });
          afterCommit.push(() => {
            for (const event of events) sink.deliver(event);
            write.resolve(result as never);
          });
        } catch (error) {
          // A full disk makes SQLite abandon the whole transaction.
          if (!inTransaction()) throw error;
          execute('rollback to write', []);
          afterCommit.push(() => write.reject(error));
        }
        execute('release write', []);
      }
      execute('commit', []);
    } catch (error) {
      for (const write of batch) write.reject(error);
      if (inTransaction()) execute('rollback', []);
      return;
    }
    for (const finish of afterCommit) finish();
  }

  async function drain(): Promise<void> {
    while (waiting.length > 0) {
      // A sync costs the same for one write as for many, so wait while more keep arriving.
      for (let gathered = 0; gathered < Math.min(waiting.length, LARGEST_BATCH);) {
        gathered = waiting.length;
        await new Promise(setImmediate);
      }
      await (committing = commitTogether(waiting.splice(0, LARGEST_BATCH)));
    }
    draining = null;
  }

  const read: Executor['execute'] = (sql, parameters) =>
    inTransaction() ? committing.then(() => read(sql, parameters)) : execute(sql, parameters);

  return {
    engine: 'sqlite',
    execute: read,
    write: (work) =>
      new Promise((resolve, reject) => {
        if (waiting.length >= MAX_WAITING_WRITES) throw unavailable('The server is busy.');
        waiting.push({ work, resolve, reject });
        draining ??= drain();
      }),
    async close() {
      await draining;
      await connection.close();
    },
  };
}
