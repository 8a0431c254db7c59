/**
 * Copies SQLite's log into its database file, off the thread that writes. The writer
 * still checkpoints once the log is long, but then finds little left to do.
 */
import { fdatasyncSync } from 'node:fs';
import { parentPort, workerData } from 'node:worker_threads';
import { connect } from './connection';

export interface CheckpointTask {
  file: string;
  descriptor: number;
}

const PAUSE = 100;
/** The log keeps old copies of deleted rows until it is emptied. */
const EMPTY_EVERY = 20_000;

const { file, descriptor } = workerData as CheckpointTask;
const connection = connect(file);
// Waiting for a backup to finish would hold up the writer.
connection.pragma('busy_timeout = 0');
const empty = connection.prepare<[], { busy: number }>('pragma wal_checkpoint(truncate)');
const checkpoint = connection.prepare<[], { checkpointed: number }>(
  'pragma wal_checkpoint(passive)',
);
let copied = 0;
let emptiedAt = -Infinity;

const timer = setInterval(() => {
  try {
    const { checkpointed = copied } = checkpoint.get() ?? {};
    // SQLite syncs the file only on reaching the log's end, which would leave it all to the writer.
    if (checkpointed !== copied) fdatasyncSync(descriptor);
    copied = checkpointed;
    const now = performance.now();
    if (now - emptiedAt >= EMPTY_EVERY && !empty.get()?.busy) emptiedAt = now;
  } catch {
    // The log keeps everything, and the writer reports a full disk.
  }
}, PAUSE);

parentPort?.once('message', () => {
  clearInterval(timer);
  connection.close();
});
