import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import pg from 'pg';
import { StartupError } from '../errors';
import { writeNewFile } from './new-file';

/** So that any user of any installation can load the dump. */
const PORTABLE = ['--no-owner', '--no-privileges', '--no-comments'];
/** The password goes by the environment, and only the server's own driver knows the other. */
const NOT_FOR_PROGRAMS = /^(?:password|uselibpqcompat)=/;

export async function dumpPostgres(databaseUrl: string, file: string): Promise<void> {
  if (!(await tablesOf(databaseUrl)).includes('issuedCodes')) {
    throw new StartupError('DATABASE_URL names no database of qr-luggage-tag.');
  }
  await writeNewFile(file, (draft) =>
    runProgram('pg_dump', databaseUrl, [...PORTABLE, '--format=custom', `--file=${draft}`]),
  );
}

export async function loadPostgres(databaseUrl: string, file: string): Promise<void> {
  if ((await tablesOf(databaseUrl)).length > 0) {
    throw new StartupError('DATABASE_URL already holds a database. Restore into a new, empty one.');
  }
  await runProgram('pg_restore', databaseUrl, [...PORTABLE, '--single-transaction', file]);
}

async function tablesOf(databaseUrl: string): Promise<string[]> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect();
  const { rows } = await client
    .query('select tablename from pg_tables where schemaname = current_schema()')
    .finally(() => client.end());
  return rows.map(({ tablename }) => tablename);
}

/** Every user of the machine can read a command line, so the password stays off it. */
async function runProgram(program: string, databaseUrl: string, options: string[]): Promise<void> {
  const url = new URL(databaseUrl);
  url.password = '';
  // URLSearchParams would write a space as "+", which these programs take literally.
  const parameters = url.search.slice(1).split('&');
  url.search = parameters.filter((pair) => !NOT_FOR_PROGRAMS.test(pair)).join('&');
  const env = { ...process.env, PGPASSWORD: new pg.Client(databaseUrl).password ?? undefined };

  const running = promisify(execFile)(program, ['--no-password', `--dbname=${url}`, ...options], {
    env,
  });
  process.once('exit', () => running.child.kill());
  await running.catch(({ code, stderr, signal }) => {
    throw new StartupError(
      code === 'ENOENT'
        ? `${program} is not on the PATH. Install PostgreSQL's client programs.`
        : stderr.trim() || `${program} was stopped by ${signal}.`,
    );
  });
}
