import Sqlite from 'better-sqlite3';
import { unavailable } from '../../errors';
import type { Step, Values } from '../database';
import { rowBuilder } from '../row-builder';

const STORAGE_FAULT = /^SQLITE_(?:FULL|IOERR|BUSY|CANTOPEN|READONLY|NOMEM)/;

type Statement = (values: Values) => unknown[];

/** Runs a step, and answers with the rows of each use. Each statement is prepared once. */
export function runnerOn(connection: Sqlite.Database): (step: Step) => unknown[][] {
  const prepared = new Map<string, Statement>();

  function prepare(sql: string): Statement {
    const statement = connection.prepare<[Values], unknown[]>(sql);
    if (!statement.reader) return (values) => (statement.run(values), []);
    const toRow = rowBuilder(statement.raw().columns());
    return (values) => statement.all(values).map(toRow);
  }

  return ({ sql, uses }) => {
    try {
      if (!prepared.has(sql)) prepared.set(sql, prepare(sql));
      return uses.map(prepared.get(sql)!);
    } catch (error) {
      if (!(error instanceof Sqlite.SqliteError && STORAGE_FAULT.test(error.code))) throw error;
      throw unavailable('The server cannot use its storage. Its disk may be full.', error);
    }
  };
}
