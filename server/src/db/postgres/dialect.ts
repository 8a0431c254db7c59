import { PostgresDialect } from 'kysely';
import type { Dialect, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { unavailable } from '../../errors';
import { checkMayWait } from '../transaction';

/** Lost connection, read-only, stalled transaction, out of resources, shut down, disk fault. */
const STORAGE_FAULT = /^(?:08|25006|25P03|53|57|58)/;
const KEPT_STATEMENTS = 500;

function explain(error: unknown): never {
  if (error instanceof pg.DatabaseError && !STORAGE_FAULT.test(error.code ?? '')) throw error;
  throw unavailable('The server cannot reach its database.', error);
}

/** A broken connection fails its own query; unheard, its error event would end the process. */
const ignore = (): void => undefined;

/** The connection as Kysely's driver uses it. A statement that has a name is planned only once. */
function keepingStatements(client: pg.PoolClient): PostgresPoolClient {
  const names = new Map<string, string>();
  function query(text: string, values: unknown[]): Promise<pg.QueryResult> {
    if (values.length > 0 && !names.has(text)) names.set(text, `q${names.size}`);
    return client.query({ name: names.get(text), text, values }).catch(explain);
  }
  return {
    query: query as unknown as PostgresPoolClient['query'],
    // Closing a connection frees its statements.
    release: (isBroken) => client.release(isBroken || names.size > KEPT_STATEMENTS),
  };
}

/** Each connection runs `setUp` first, because a pooler refuses settings given at start-up. */
export function postgresDialect(config: pg.PoolConfig, setUp: string): Dialect {
  const pool = new pg.Pool({
    ...config,
    onConnect: (client) => client.on('error', ignore).query(setUp),
  }).on('error', ignore);
  const clients = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  return new PostgresDialect({
    pool: {
      async connect() {
        checkMayWait(pool.waitingCount);
        const client = await pool.connect().catch(explain);
        if (!clients.has(client)) clients.set(client, keepingStatements(client));
        return clients.get(client)!;
      },
      end: () => pool.end(),
    },
  });
}
