/**
 * A list as a table, for set-based statements. It travels as one JSON value, so the statement is
 * the same for any length, and is prepared only once.
 */
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

export type ColumnTypes<Item, Column extends keyof Item = keyof Item> = {
  [Name in Column]: Item[Name] extends number | null ? 'bigint' : 'text';
};

export function tableOf<Item, Column extends keyof Item & string>(
  items: Item[],
  types: ColumnTypes<Item, Column>,
): RawBuilder<Pick<Item, Column>> {
  const names = Object.keys(types) as Column[];
  const columns = names.map(
    (name, index) => `cast(value ->> ${index} as ${types[name]}) as "${name}"`,
  );
  // Both engines have this function, but PostgreSQL's takes only an object.
  const rows = JSON.stringify({ ...items.map((item) => names.map((name) => item[name])) });
  return sql`(select ${sql.raw(columns.join())} from jsonb_each(${rows}))`;
}

/** For the right side of `in`. */
export function listOf(texts: string[]): RawBuilder<string> {
  const items = texts.map((text) => ({ text }));
  return tableOf(items, { text: 'text' }).$castTo();
}
