import Sqlite from 'better-sqlite3';

export function connect(file: string): Sqlite.Database {
  const connection = new Sqlite(file);
  // WAL's default of NORMAL can lose an acknowledged write in a power cut.
  connection.pragma('synchronous = FULL');
  connection.pragma('secure_delete = ON');
  connection.pragma('temp_store = MEMORY');
  connection.pragma('cache_size = -4000');
  // Every request waits while the log is emptied, which takes about a millisecond a megabyte.
  connection.pragma('wal_autocheckpoint = 2000');
  return connection;
}
