import { sql } from 'kysely';
import type { Transaction } from './database';
import type { Row, Tables } from './tables';

export type ColumnTypes<Table extends keyof Tables, Column extends keyof Row<Table>> = {
  [Name in Column]: Row<Table>[Name] extends number | null ? 'bigint' : 'text';
};

/**
 * Gives each row, found by its id, its own values in one statement. PostgreSQL takes a list of
 * values for text unless it is told their types.
 */
export async function updateEach<
  Table extends keyof Tables,
  Column extends keyof Row<Table> & string,
>(
  tx: Transaction,
  table: Table,
  types: ColumnTypes<Table, Column>,
  rows: NoInfer<Pick<Row<Table>, Column> & { id: string }>[],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.keys(types) as Column[];
  const values = rows.map((row) => sql`(${row.id}, ${sql.join(columns.map((name) => row[name]))})`);
  const changes = columns.map(
    (name, index) =>
      sql`${sql.id(name)} = cast(${sql.id('given', `column${index + 2}`)} as ${sql.raw(types[name])})`,
  );
  await sql`update ${sql.id(table)} set ${sql.join(changes)}
    from (values ${sql.join(values)}) as given where id = given.column1`.execute(tx);
}
