export type RowBuilder = (values: unknown[]) => object;

/** About twice as fast as letting either driver build rows. Values past the names are dropped. */
export function rowBuilder(columns: { name: string }[]): RowBuilder {
  const names = columns.map(({ name }) => name);
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  return (values) => {
    const row: Record<string, unknown> = { ...blank };
    names.forEach((name, column) => (row[name] = values[column]));
    return row;
  };
}
