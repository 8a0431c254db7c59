import {
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  SqliteQueryCompiler,
} from 'kysely';
import type { Compilable, CompiledQuery, InferResult, QueryCompiler } from 'kysely';
import type { Engine, Executor } from './database';
import type { Tables } from './tables';

export type Builder = Kysely<Tables>;

/** SQLite has one writer at a time, so a row lock has nothing to add. */
class LockFreeSqliteCompiler extends SqliteQueryCompiler {
  protected override visitSelectModifier(): void {}
}

function builderFor(compiler: QueryCompiler): Builder {
  return new Kysely<Tables>({
    dialect: {
      createQueryCompiler: () => compiler,
      createAdapter: () => new PostgresAdapter(),
      createDriver: () => new DummyDriver(),
      createIntrospector: (db) => new PostgresIntrospector(db),
    },
  });
}

const BUILDERS: Record<Engine, Builder> = {
  sqlite: builderFor(new LockFreeSqliteCompiler()),
  postgres: builderFor(new PostgresQueryCompiler()),
};

/** Builds and runs a query. */
export async function rows<Query extends Compilable>(
  on: Executor,
  build: (db: Builder) => Query,
): Promise<InferResult<Query>> {
  const { sql, parameters } = build(BUILDERS[on.engine]).compile();
  return (await on.execute(sql, parameters)) as InferResult<Query>;
}

const SLOT = '\0';
const SLOTS = new Proxy({}, { get: (_, name) => SLOT + String(name) });

/**
 * A query that is compiled once, for paths where building it would cost more than running it.
 * `build` gets stand-ins for the values: it may pass them to Kysely, but not inspect them.
 */
export function query<Values extends object, Query extends Compilable>(
  build: (db: Builder, values: Values) => Query,
): (on: Executor, values: Values) => InferResult<Query> | Promise<InferResult<Query>> {
  const compiled: Partial<Record<Engine, ReturnType<typeof withSlots>>> = {};
  return (on, values) => {
    const { sql, fill } = (compiled[on.engine] ??= withSlots(
      build(BUILDERS[on.engine], SLOTS as Values).compile(),
    ));
    return on.execute(sql, fill(values as Record<string, unknown>)) as InferResult<Query>;
  };
}

function withSlots({ sql, parameters }: CompiledQuery) {
  const names = parameters.map((value) =>
    typeof value === 'string' && value.startsWith(SLOT) ? value.slice(1) : null,
  );
  const fill = (values: Record<string, unknown>): unknown[] =>
    names.map((name, position) => (name === null ? parameters[position] : values[name]));
  return { sql, fill };
}
