import { PostgresDialect } from 'kysely';
import pg from 'pg';
import { unavailable } from '../errors';
import type { LiveEvent } from '../realtime/events';
import { MAX_WAITING_WRITES } from './database';
import type { Database, EventSink, Transaction } from './database';
import { migrate } from './migrate';
import { announce, listenForEvents } from './postgres-events';

const DEADLOCK = '40P01';
const DEADLOCK_TRIES = 3;
/** Lost connection, read-only, stalled transaction, out of resources, shut down, disk fault. */
const STORAGE_FAULT = /^(?:08|25006|25P03|53|57|58)/;
const RETURNS_ROWS = /^select | returning /;

const types = new pg.TypeOverrides();
// Times and counts are bigints, which arrive as text. All fit a JavaScript number.
types.setTypeParser(pg.types.builtins.INT8, Number);

export async function openPostgres(connectionString: string, sink: EventSink): Promise<Database> {
  const config = {
    connectionString,
    types,
    keepAlive: true,
    connectionTimeoutMillis: 5000,
    // A server that hangs inside a transaction must not keep its locks from the others.
    idle_in_transaction_session_timeout: 30_000,
  };
  const migrations = openPool({ ...config, max: 1 });
  await migrate(new PostgresDialect({ pool: migrations }), 'postgres').finally(() =>
    migrations.end(),
  );
  const pool = openPool({ ...config, max: 16, pipeline: true, query_timeout: 20_000 });
  const stopListening = await listenForEvents(config, sink);

  const names = new Map<string, string>();
  const executorOf =
    (client: pg.Pool | pg.PoolClient) =>
    async (text: string, values: readonly unknown[]): Promise<unknown[]> => {
      // A named statement is parsed and planned once per connection.
      if (!names.has(text)) names.set(text, `q${names.size}`);
      const statement = { name: names.get(text), text, values: values as unknown[] };
      return (await client.query(statement).catch(explain)).rows;
    };

  function admit(): void {
    if (pool.waitingCount >= MAX_WAITING_WRITES) throw unavailable('The server is busy.');
  }

  async function write<Result>(
    work: (tx: Transaction) => Promise<Result>,
    triesLeft = DEADLOCK_TRIES,
  ): Promise<Result> {
    admit();
    const client = await pool.connect().catch(explain);
    const events: LiveEvent[] = [];
    const execute = executorOf(client);
    // What returns no rows is sent without waiting for its answer, which halves the round trips.
    const sent: Promise<unknown>[] = [];
    let firstFailure: unknown;
    const sendAhead = (answer: Promise<unknown>): unknown[] => {
      sent.push(answer.catch((error) => (firstFailure ??= error)));
      return [];
    };
    const tx: Transaction = {
      engine: 'postgres',
      execute: (sql, parameters) =>
        RETURNS_ROWS.test(sql) ? execute(sql, parameters) : sendAhead(execute(sql, parameters)),
      tell: (event) => void events.push(event),
    };
    try {
      sendAhead(client.query('begin').catch(explain));
      const result = await work(tx);
      // After a failed statement, PostgreSQL takes a commit as a rollback and raises no error.
      sendAhead(client.query(`${announce(events)} commit`).catch(explain));
      await Promise.all(sent);
      if (firstFailure) throw firstFailure;
      client.release();
      return result;
    } catch (thrown) {
      await client.query('rollback').then(
        () => client.release(),
        () => client.release(true),
      );
      const error = firstFailure ?? thrown;
      const deadlocked = error instanceof pg.DatabaseError && error.code === DEADLOCK;
      if (!deadlocked) throw error;
      if (triesLeft === 1) throw unavailable('The server is busy.', error);
      return write(work, triesLeft - 1);
    }
  }

  const read = executorOf(pool);
  return {
    engine: 'postgres',
    execute(sql, parameters) {
      admit();
      return read(sql, parameters);
    },
    write,
    async close() {
      await stopListening();
      await pool.end();
    },
  };
}

function openPool(config: pg.PoolConfig): pg.Pool {
  // A broken connection fails its own query; unheard, its error event would end the process.
  const ignore = (): void => undefined;
  return new pg.Pool(config)
    .on('error', ignore)
    .on('connect', (client) => client.on('error', ignore));
}

function explain(error: unknown): never {
  if (error instanceof pg.DatabaseError && !STORAGE_FAULT.test(error.code ?? '')) throw error;
  throw unavailable('The server cannot reach its database.', error);
}
