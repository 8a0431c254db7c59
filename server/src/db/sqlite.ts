import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { SqliteDialect } from 'kysely';
import { unavailable } from '../errors';
import type { LiveEvent } from '../realtime/events';
import { MAX_WAITING_WRITES } from './database';
import type { Database, EventSink, Executor, Transaction } from './database';
import { migrate } from './migrate';

interface Write {
  work(tx: Transaction): Promise<unknown>;
  resolve(result: never): void;
  reject(error: unknown): void;
}

const LARGEST_BATCH = 256;
const STORAGE_FAULT = /^SQLITE_(?:FULL|IOERR|BUSY|CANTOPEN|READONLY|NOMEM)/;

export function sqliteFile(dataDir: string): string {
  return join(dataDir, 'qr-luggage-tag.sqlite');
}

export async function openSqlite(dataDir: string, sink: EventSink): Promise<Database> {
  const file = sqliteFile(dataDir);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  // SQLite would create the file readable by every user of the machine.
  closeSync(openSync(file, 'a', 0o600));
  const writer = new Sqlite(file);
  writer.pragma('journal_mode = WAL');
  // WAL's default of NORMAL can lose an acknowledged write in a power cut.
  writer.pragma('synchronous = FULL');
  writer.pragma('secure_delete = ON');
  writer.pragma('temp_store = MEMORY');
  try {
    // Kysely opens no transaction for SQLite, and half a migration would never start again.
    writer.exec('begin immediate');
    await migrate(new SqliteDialect({ database: writer }), 'sqlite');
    writer.exec('commit');
  } catch (error) {
    writer.close();
    throw error;
  }
  const reader = new Sqlite(file, { readonly: true });
  const execute = executorOf(writer);

  const waiting: Write[] = [];
  let draining: Promise<void> | null = null;

  /** Writes that wait together share one sync to disk. A savepoint each keeps them apart. */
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
          if (!writer.inTransaction) throw error;
          execute('rollback to write', []);
          afterCommit.push(() => write.reject(error));
        }
        execute('release write', []);
      }
      execute('commit', []);
    } catch (error) {
      for (const write of batch) write.reject(error);
      if (writer.inTransaction) execute('rollback', []);
      return;
    }
    for (const finish of afterCommit) finish();
  }

  async function drain(): Promise<void> {
    while (waiting.length > 0) {
      // Lets every request that has already arrived join this batch.
      await new Promise(setImmediate);
      await commitTogether(waiting.splice(0, LARGEST_BATCH));
    }
    draining = null;
  }

  return {
    engine: 'sqlite',
    execute: executorOf(reader),
    write: (work) =>
      new Promise((resolve, reject) => {
        if (waiting.length >= MAX_WAITING_WRITES) throw unavailable('The server is busy.');
        waiting.push({ work, resolve, reject });
        draining ??= drain();
      }),
    async close() {
      await draining;
      reader.close();
      writer.close();
    },
  };
}

function executorOf(connection: Sqlite.Database): Executor['execute'] {
  const statements = new Map<string, Sqlite.Statement>();
  return (sql, parameters) => {
    try {
      let statement = statements.get(sql);
      if (!statement) statements.set(sql, (statement = connection.prepare(sql)));
      if (statement.reader) return statement.all(parameters);
      statement.run(parameters);
      return [];
    } catch (error) {
      if (!(error instanceof Sqlite.SqliteError && STORAGE_FAULT.test(error.code))) throw error;
      throw unavailable('The server cannot use its storage. Its disk may be full.', error);
    }
  };
}
