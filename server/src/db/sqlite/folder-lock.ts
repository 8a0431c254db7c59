import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { StartupError } from '../../errors';

/**
 * A second server would not hear this one's events, such as a sign-out. The lock is the operating
 * system's, so it ends with the process however that ends. It is on a file of its own, which
 * leaves the database open to `backup`. Returns the function that releases it.
 */
export function lockFolder(dataDir: string): () => void {
  const lock = new Sqlite(join(dataDir, 'server.lock'), { timeout: 0 });
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    lock.close();
    if (!(error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY')) throw error;
    throw new StartupError(
      `Another server is using ${dataDir}. Stop it first, or choose another DATA_DIR. ` +
        'Several servers need PostgreSQL.',
    );
  }
  return () => void lock.close();
}
