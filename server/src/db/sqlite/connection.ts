import Sqlite from 'better-sqlite3';
import type { Step, Values } from '../database';
import { rowBuilder } from '../row-builder';

export function connect(file: string): Sqlite.Database {
  const connection = new Sqlite(file);
  // WAL's default of NORMAL can lose an acknowledged write in a power cut.
  connection.pragma('synchronous = FULL');
  connection.pragma('secure_delete = ON');
  connection.pragma('temp_store = MEMORY');
  connection.pragma('cache_size = -4000');
  connection.pragma('wal_autocheckpoint = 16000');
  return connection;
}

type Statement = (values: Values) => unknown[];

/** Runs steps, and prepares each statement once. */
export function runnerOn(connection: Sqlite.Database): (steps: Step[]) => unknown[][][] {
  const prepared = new Map<string, Statement>();

  function prepare(sql: string): Statement {
    const statement = connection.prepare<[Values], unknown[]>(sql);
    if (!statement.reader) return (values) => (statement.run(values), []);
    const toRow = rowBuilder(statement.raw().columns());
    return (values) => statement.all(values).map(toRow);
  }

  return (steps) =>
    steps.map(({ sql, uses }) => {
      if (!prepared.has(sql)) prepared.set(sql, prepare(sql));
      return uses.map(prepared.get(sql)!);
    });
}
