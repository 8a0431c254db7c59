import Sqlite from 'better-sqlite3';
import { CompiledQuery, SqliteDialect, SqliteDriver, SqliteQueryCompiler } from 'kysely';
import type {
  DatabaseConnection,
  Dialect,
  SelectModifierNode,
  SqliteDatabase,
  SqliteStatement,
} from 'kysely';
import { unavailable } from '../../errors';
import { checkMayWait } from '../transaction';

const STORAGE_FAULT = /^SQLITE_(?:FULL|IOERR|BUSY|CANTOPEN|READONLY|NOMEM)/;
const KEPT_STATEMENTS = 500;

function explained<Result>(run: () => Result): Result {
  try {
    return run();
  } catch (error) {
    if (!(error instanceof Sqlite.SqliteError && STORAGE_FAULT.test(error.code))) throw error;
    throw unavailable('The server cannot use its storage. Its disk may be full.', error);
  }
}

/** The connection as Kysely's driver uses it, with each statement prepared only once. */
function keepingStatements(connection: Sqlite.Database): SqliteDatabase {
  const kept = new Map<string, SqliteStatement>();
  return {
    close: () => connection.close(),
    get inTransaction() {
      return connection.inTransaction;
    },
    prepare(text) {
      if (!kept.has(text)) {
        const statement = explained(() => connection.prepare(text));
        if (kept.size === KEPT_STATEMENTS) kept.clear();
        kept.set(text, {
          reader: statement.reader,
          all: (values) => explained(() => statement.all(values)),
          run: (values) => explained(() => statement.run(values)),
          iterate: (values) => statement.iterate(values),
        });
      }
      return kept.get(text)!;
    },
  };
}

/** Kysely's own queue has no bound, and wakes every waiting caller at each turn. */
class QueueingDriver extends SqliteDriver {
  /** The first is the caller that has the connection. */
  private readonly callers: (() => void)[] = [];

  override async acquireConnection(): Promise<DatabaseConnection> {
    checkMayWait(this.callers.length);
    await new Promise<void>((start) => this.callers.push(start) === 1 && start());
    return super.acquireConnection();
  }

  override async releaseConnection(): Promise<void> {
    await super.releaseConnection();
    this.callers.shift();
    this.callers[0]?.();
  }

  /** A transaction that began by reading would fail, not wait, if a checkpoint held the log. */
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** SQLite has no words for a row lock, and needs none: a transaction holds the whole file. */
class LockFreeCompiler extends SqliteQueryCompiler {
  protected override visitSelectModifier(node: SelectModifierNode): void {
    if (node.rawModifier || node.modifier === 'Distinct') super.visitSelectModifier(node);
  }
}

export function sqliteDialect(connection: Sqlite.Database): Dialect {
  const config = { database: keepingStatements(connection) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new QueueingDriver(config),
    createQueryCompiler: () => new LockFreeCompiler(),
  });
}
