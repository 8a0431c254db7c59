import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';
import { SqliteDialect } from 'kysely';
import { unavailable } from '../errors';
import { packagePath } from '../paths';
import type { CheckpointTask } from './checkpoint-worker';
import type { Database, EventSink, Executor } from './database';
import { withGroupCommit } from './group-commit';
import { migrate } from './migrate';

const STORAGE_FAULT = /^SQLITE_(?:FULL|IOERR|BUSY|CANTOPEN|READONLY|NOMEM)/;

export function sqliteFile(dataDir: string): string {
  return join(dataDir, 'qr-luggage-tag.sqlite');
}

export async function openSqlite(dataDir: string, sink: EventSink): Promise<Database> {
  const file = sqliteFile(dataDir);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  // SQLite would create the file readable by every user of the machine.
  const descriptor = openSync(file, 'a', 0o600);
  const connection = new Sqlite(file);
  // In this order, because closing any descriptor of a file drops the process's locks on it.
  const close = (): void => {
    connection.close();
    closeSync(descriptor);
  };
  connection.pragma('journal_mode = WAL');
  // WAL's default of NORMAL can lose an acknowledged write in a power cut.
  connection.pragma('synchronous = FULL');
  connection.pragma('secure_delete = ON');
  connection.pragma('temp_store = MEMORY');
  connection.pragma('cache_size = -4000');
  connection.pragma('wal_autocheckpoint = 16000');
  try {
    // Kysely opens no transaction for SQLite, and half a migration would never start again.
    connection.exec('begin immediate');
    await migrate(new SqliteDialect({ database: connection }), 'sqlite');
    connection.exec('commit');
  } catch (error) {
    close();
    throw error;
  }
  const stopCheckpoints = startCheckpoints({ file, descriptor });
  return withGroupCommit(
    {
      execute: executorOf(connection),
      inTransaction: () => connection.inTransaction,
      close: () => stopCheckpoints().then(close),
    },
    sink,
  );
}

function startCheckpoints(workerData: CheckpointTask): () => Promise<unknown> {
  const worker = new Worker(packagePath('dist', 'checkpoints', 'checkpoint-worker.js'), {
    workerData,
  });
  // Without the thread the writer checkpoints by itself, only more slowly.
  worker.on('error', () => undefined);
  const exited = new Promise((resolve) => worker.once('exit', resolve));
  return () => {
    worker.postMessage('stop');
    return exited;
  };
}

function executorOf(connection: Sqlite.Database): Executor['execute'] {
  const prepared = new Map<string, (parameters: readonly unknown[]) => unknown[]>();

  function prepare(sql: string): (parameters: readonly unknown[]) => unknown[] {
    const statement = connection.prepare<[readonly unknown[]], unknown[]>(sql);
    if (!statement.reader) return (parameters) => (statement.run(parameters), []);
    // Building rows here is about twice as fast as letting the driver do it.
    const names = statement
      .raw()
      .columns()
      .map(({ name }) => name);
    const blank = Object.fromEntries(names.map((name) => [name, null]));
    const toRow = (values: unknown[]): object => {
      const row: Record<string, unknown> = { ...blank };
      names.forEach((name, column) => (row[name] = values[column]));
      return row;
    };
    return (parameters) => statement.all(parameters).map(toRow);
  }

  return (sql, parameters) => {
    try {
      let run = prepared.get(sql);
      if (!run) prepared.set(sql, (run = prepare(sql)));
      return run(parameters);
    } catch (error) {
      if (!(error instanceof Sqlite.SqliteError && STORAGE_FAULT.test(error.code))) throw error;
      throw unavailable('The server cannot use its storage. Its disk may be full.', error);
    }
  };
}
