import { sql } from 'kysely';
import type { Transaction } from './database';
import { tableOf } from './lists';
import type { ColumnTypes } from './lists';
import type { Row, Tables } from './tables';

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
  const changes = Object.keys(types).map((name) => sql`${sql.id(name)} = ${sql.id('given', name)}`);
  await sql`update ${sql.id(table)} set ${sql.join(changes)}
    from ${given} as given where ${sql.id(table, 'id')} = given.id`.execute(tx);
}
