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

const { file, descriptor } = workerData as CheckpointTask;
const connection = connect(file);
const checkpoint = connection.prepare<[], { checkpointed: number }>(
  'pragma wal_checkpoint(passive)',
);
let copied = 0;

const timer = setInterval(() => {
  try {
    const { checkpointed = copied } = checkpoint.get() ?? {};
    // SQLite syncs the file only on reaching the log's end, which would leave it all to the writer.
    if (checkpointed !== copied) fdatasyncSync(descriptor);
    copied = checkpointed;
  } catch {
    // The log keeps everything, and the writer reports a full disk.
  }
}, PAUSE);

parentPort?.once('message', () => {
  clearInterval(timer);
  connection.close();
});
