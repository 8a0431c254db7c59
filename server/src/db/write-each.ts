import { sql } from 'kysely';
import type { AnyColumn, Insertable, InsertQueryBuilder, InsertResult } from 'kysely';
import type { Transaction } from './database';
import { tableOf } from './lists';
import type { ColumnTypes } from './lists';
import type { Row, Tables } from './tables';

/** Inserts the rows in one statement, which is the same for any number of them. */
export function insertEach<Table extends keyof Tables, Column extends keyof Row<Table> & string>(
  tx: Transaction,
  table: Table,
  types: ColumnTypes<Row<Table>, Column>,
  rows: Insertable<Tables[Table]>[],
): InsertQueryBuilder<Tables, Table, InsertResult> {
  return (
    tx
      .insertInto(table)
      .columns(Object.keys(types) as AnyColumn<Tables, Table>[])
      // Without a `where`, SQLite would take the `on` of `on conflict` for a join's.
      .expression(sql`select * from ${tableOf<object, never>(rows, types)} as given where true`)
  );
}

/** Gives each row, found by its id, its own values for these columns, in one statement. */
export async function updateEach<
  Table extends keyof Tables,
  Column extends keyof Row<Table> & string,
>(
  tx: Transaction,
  table: Table,
  types: ColumnTypes<Row<Table>, Column>,
  rows: NoInfer<Pick<Row<Table>, Column> & { id: string }>[],
): Promise<void> {
  if (rows.length === 0) return;
  const given = tableOf<{ id: string }, 'id'>(rows, { ...types, id: 'text' });
  const changes = Object.keys(types).map((name) => `"${name}" = given."${name}"`);
  await sql`update ${sql.id(table)} set ${sql.raw(changes.join())}
    from ${given} as given where ${sql.id(table, 'id')} = given.id`.execute(tx);
}
