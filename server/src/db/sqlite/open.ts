import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { SqliteDialect } from 'kysely';
import { threadPath } from '../../paths';
import type { Database, EventSink, Step } from '../database';
import { migrate } from '../migrate';
import { queueReads } from '../read-queue';
import { queueWrites } from '../write-queue';
import type { CheckpointTask } from './checkpoint-worker';
import { connect, runnerOn } from './connection';
import { explain } from './faults';
import { writerOn } from './writer';

export function sqliteFile(dataDir: string): string {
  return join(dataDir, 'qr-luggage-tag.sqlite');
}

function startThread(name: string, workerData: unknown) {
  const worker = new Worker(threadPath(name), { workerData });
  const exited = new Promise((resolve) => worker.once('exit', resolve));
  return { worker, stop: () => (worker.postMessage(null), exited) };
}

/** This thread reads, and never waits for a write. Another writes, and a third checkpoints. */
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

  const writing = startThread('write-worker', file);
  const checkpoints = startThread('checkpoint-worker', {
    file,
    descriptor,
  } satisfies CheckpointTask);
  // Without the thread the writer checkpoints by itself, only more slowly.
  checkpoints.worker.on('error', () => undefined);

  // In one transaction, the file is locked once for all the steps.
  const run = connection.transaction(runnerOn(connection));
  async function read(steps: Step[]): Promise<unknown[][][]> {
    try {
      return run(steps);
    } catch (error) {
      throw explain(error as Error);
    }
  }
  const { write, drain } = queueWrites(writerOn(writing.worker, read, sink));

  return {
    engine: 'sqlite',
    execute: queueReads(async (step) => (await read([step]))[0]!),
    write,
    async close() {
      await drain();
      await Promise.all([writing.stop(), checkpoints.stop()]);
      close();
    },
  };
}
