import { existsSync, mkdirSync, statSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { sqliteFile } from '../db/sqlite/open';
import { StartupError } from '../errors';
import type { Settings } from '../settings';
import { writeNewFile } from './new-file';

const ALL_PAGES = 2 ** 31 - 1;

export async function backUp({ databaseUrl, dataDir }: Settings, file: string): Promise<void> {
  if (databaseUrl) return (await import('./backup-postgres')).dumpPostgres(databaseUrl, file);
  const database = sqliteFile(dataDir);
  if (!existsSync(database)) {
    throw new StartupError(`There is no database in ${dataDir}. Use the server's DATA_DIR.`);
  }
  await copySqlite(new Sqlite(database), file);
}

/** Takes only a place that no server has started on, so it cannot run under a live one. */
export async function restore({ databaseUrl, dataDir }: Settings, file: string): Promise<void> {
  if (!existsSync(file)) throw new StartupError(`${file} does not exist.`);
  if (databaseUrl) return (await import('./backup-postgres')).loadPostgres(databaseUrl, file);
  const database = sqliteFile(dataDir);
  // SQLite would replay another database's leftover log over the restored one.
  if (existsSync(database) || existsSync(`${database}-wal`)) {
    throw new StartupError(`${dataDir} already holds a database. Restore into a new DATA_DIR.`);
  }
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const source = new Sqlite(file, { readonly: true });
  // SQLite reads the missing end of a page as zeros, which can pass its own check.
  if (statSync(file).size % Number(source.pragma('page_size', { simple: true })) !== 0) {
    throw new StartupError(`${file} is cut short.`);
  }
  await copySqlite(source, database);
}

async function copySqlite(source: Sqlite.Database, file: string): Promise<void> {
  try {
    await writeNewFile(file, async (draft) => {
      // In one step, since every write of a running server would start a stepwise copy over.
      await source.backup(draft, { progress: () => ALL_PAGES });
      checkCopy(draft, source.name);
    });
  } finally {
    source.close();
  }
}

function checkCopy(draft: string, sourceName: string): void {
  const copy = new Sqlite(draft);
  try {
    // A copy in WAL mode could not be read from a read-only disk.
    copy.pragma('journal_mode = DELETE');
    if (copy.pragma('integrity_check', { simple: true }) !== 'ok') {
      throw new StartupError(`${sourceName} is damaged.`);
    }
    if (!copy.prepare("select 1 from sqlite_master where name = 'issuedCodes'").get()) {
      throw new StartupError(`${sourceName} is not a database of qr-luggage-tag.`);
    }
  } finally {
    copy.close();
  }
}
