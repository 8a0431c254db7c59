import pg from 'pg';
import { unavailable } from '../../errors';
import type { Step, Values } from '../database';
import { rowBuilder } from '../row-builder';
import type { RowBuilder } from '../row-builder';
import { LockConflict } from '../write-queue';
import { inBulk } from './bulk';

/** A deadlock, or a wait past `lock_timeout`. */
const LOCK_CONFLICT = /^(?:40P01|55P03)/;
/** Lost connection, read-only, stalled transaction, out of resources, shut down, disk fault. */
const STORAGE_FAULT = /^(?:08|25006|25P03|53|57|58)/;

export function explain(error: unknown): never {
  if (error instanceof pg.DatabaseError) {
    if (LOCK_CONFLICT.test(error.code ?? '')) throw new LockConflict('', { cause: error });
    if (!STORAGE_FAULT.test(error.code ?? '')) throw error;
  }
  throw unavailable('The server cannot reach its database.', error);
}

type Client = pg.Pool | pg.PoolClient;

const known = new Map<string, { name: string; toRow?: RowBuilder }>();

async function run(client: Client, text: string, values: Values, ownColumns = 0) {
  // A named statement is parsed and planned once per connection.
  if (!known.has(text)) known.set(text, { name: `q${known.size}` });
  const statement = known.get(text)!;
  const { fields, rows } = await client
    .query({ name: statement.name, text, values: values as unknown[], rowMode: 'array' })
    .catch(explain);
  statement.toRow ??= rowBuilder(fields.slice(0, fields.length - ownColumns));
  return { rows, toRow: statement.toRow };
}

/** The rows of each use. */
export async function runStep(client: Client, step: Step): Promise<unknown[][]> {
  const { sql, uses } = step;
  const bulk = uses.length > 1 ? inBulk(step) : null;
  if (!bulk) {
    const answers = await Promise.all(uses.map((values) => run(client, sql, values)));
    return answers.map(({ rows, toRow }) => rows.map(toRow));
  }
  const { rows, toRow } = await run(client, bulk, [JSON.stringify(uses)], 1);
  const found = uses.map((): unknown[] => []);
  for (const row of rows) found[row.at(-1) - 1]!.push(toRow(row));
  return found;
}
