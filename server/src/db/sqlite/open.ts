import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { Kysely } from 'kysely';
import type { EventSink } from '../../events/events';
import { threadPath } from '../../paths';
import type { Database, Work } from '../database';
import { migrate } from '../migrate';
import type { Tables } from '../tables';
import { transact } from '../transaction';
import type { CheckpointTask } from './checkpoint-worker';
import { connect } from './connection';
import { sqliteDialect } from './dialect';
import { lockFolder } from './folder-lock';

export function sqliteFile(dataDir: string): string {
  return join(dataDir, 'qr-luggage-tag.sqlite');
}

/** Returns the function that stops the thread. */
function startCheckpoints(workerData: CheckpointTask): () => Promise<unknown> {
  const worker = new Worker(threadPath('checkpoint-worker'), { workerData });
  // Without the thread the writer checkpoints by itself, only more slowly.
  worker.on('error', () => undefined);
  const exited = new Promise((resolve) => worker.once('exit', resolve));
  return () => (worker.postMessage(null), exited);
}

export async function openSqlite(dataDir: string, sink: EventSink): Promise<Database> {
  const file = sqliteFile(dataDir);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const unlock = lockFolder(dataDir);
  // SQLite would create the file readable by every user of the machine.
  const descriptor = openSync(file, 'a', 0o600);
  const connection = connect(file);
  // Reads and writes take turns on one connection, and so share its cache.
  const db = new Kysely<Tables>({ dialect: sqliteDialect(connection) });
  // In this order, because closing any descriptor of a file drops the process's locks on it.
  const close = (): void => {
    connection.close();
    closeSync(descriptor);
    unlock();
  };
  try {
    connection.pragma('journal_mode = WAL');
    // Kysely opens no transaction for SQLite, and half a migration would never start again.
    connection.exec('begin immediate');
    await migrate(db, 'sqlite');
    connection.exec('commit');
  } catch (error) {
    close();
    throw error;
  }

  const stopCheckpoints = startCheckpoints({ file, descriptor });
  return Object.assign(db, {
    async write<Result>(work: Work<Result>): Promise<Result> {
      const { result, events } = await transact(db, work);
      for (const event of events) sink.deliver(event);
      return result;
    },
    async close() {
      await stopCheckpoints();
      // Taking a turn lets the callers before it finish.
      await db.connection().execute(async () => close());
    },
  });
}
