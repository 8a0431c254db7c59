/** Runs SQLite's transactions, so that requests are served while one is written and synced. */
import { parentPort, workerData } from 'node:worker_threads';
import type { Step } from '../database';
import { connect, runnerOn } from './connection';

/** A transaction begins with its first request. Null stops the thread. */
export type WriteRequest = { steps: Step[]; commit: boolean } | 'rollback' | null;
export type WriteAnswer = { rows: unknown[][][] } | { message: string; code: string };

const connection = connect(workerData as string);
const run = runnerOn(connection);
const command = (sql: string): void => void run([{ sql, uses: [[]] }]);

function rollback(): void {
  if (connection.inTransaction) command('rollback');
}

function answer(request: NonNullable<WriteRequest>): WriteAnswer {
  try {
    if (request === 'rollback') return (rollback(), { rows: [] });
    if (!connection.inTransaction) command('begin immediate');
    const rows = run(request.steps);
    if (!request.commit) return { rows };
    command('commit');
    return { rows: [] };
  } catch (error) {
    // At once, because the next transaction may already be waiting behind a failed commit.
    rollback();
    const { message, code } = error as Error & { code: string };
    return { message, code };
  }
}

parentPort?.on('message', (request: WriteRequest) => {
  if (request) return parentPort?.postMessage(answer(request));
  connection.close();
  parentPort?.close();
});
