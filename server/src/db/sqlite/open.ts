import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { SqliteDialect } from 'kysely';
import { threadPath } from '../../paths';
import type { Database, EventSink } from '../database';
import { migrate } from '../migrate';
import { queueReads } from '../read-queue';
import { queueWrites } from '../write-queue';
import type { CheckpointTask } from './checkpoint-worker';
import { connect } from './connection';
import { sessionsOn } from './sessions';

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
  // SQLite would create the file readable by every user of the machine.
  const descriptor = openSync(file, 'a', 0o600);
  const connection = connect(file);
  // In this order, because closing any descriptor of a file drops the process's locks on it.
  const close = (): void => {
    connection.close();
    closeSync(descriptor);
  };
  try {
    connection.pragma('journal_mode = WAL');
    // Kysely opens no transaction for SQLite, and half a migration would never start again.
    connection.exec('begin immediate');
    await migrate(new SqliteDialect({ database: connection }), 'sqlite');
    connection.exec('commit');
  } catch (error) {
    close();
    throw error;
  }

  const stopCheckpoints = startCheckpoints({ file, descriptor });
  const { begin, read } = sessionsOn(connection, sink);
  const { write, drain } = queueWrites({ runsInParallel: false, begin });

  return {
    engine: 'sqlite',
    execute: queueReads(read),
    write,
    async close() {
      await drain();
      await stopCheckpoints();
      close();
    },
  };
}
