import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { afterAll, beforeAll, inject } from 'vitest';
import { buildApp } from '../../src/app';
import { openServices } from '../../src/services';
import { readSettings } from '../../src/settings';
import { finderClient, httpClient, signIn } from './clients';
import { startMailbox } from './mailbox';
import { freePort } from './ports';
import { newDatabase } from './postgres';

export const onPostgres = process.env.TEST_ENGINE === 'postgres';

/** The settings for an empty database on the engine under test. */
export const engineSettings = async () => (onPostgres ? newDatabase(inject('postgresUrl')) : {});

/**
 * The real app on a real port, database and SMTP server. Only its clock is the test's:
 * it stands still until `advance`, which also runs the jobs that fall due.
 */
export async function startTestServer(env = {}) {
  const [port, mailbox] = await Promise.all([freePort(), startMailbox()]);
  const dataDir = mkdtempSync(join(tmpdir(), 'qr-tag-'));
  const settings = readSettings({
    PORT: String(port),
    DATA_DIR: dataDir,
    SMTP_URL: mailbox.url,
    TRUST_PROXY: '127.0.0.1',
    ...(await engineSettings()),
    ...env,
  });
  let time = Date.now();
  const printed = [];
  const services = await openServices(settings, {
    now: () => time,
    print: (text) => printed.push(text),
  });
  const app = buildApp(services);
  const url = await app.listen({ port, host: '127.0.0.1' });

  return {
    url,
    app,
    services,
    mailbox,
    printed,
    stranger: (headers?) => httpClient(url, headers),
    signIn: (email?) => signIn(url, mailbox, email),
    finder: (tag, headers?) => finderClient(url, tag.shortCode, headers),
    /** An owner with one tag. */
    async ownerWithTag(fields = {}, { premium = false } = {}) {
      const owner = await signIn(url, mailbox);
      if (premium) await owner.buy();
      return { owner, tag: await owner.createTag(fields) };
    },
    async advance(milliseconds: number) {
      time += milliseconds;
      await app.jobs.runDue();
    },
    /** Every row of every table, by table. */
    async dump() {
      const list = onPostgres
        ? "select tablename as name from pg_tables where schemaname = 'public'"
        : "select name from sqlite_master where type = 'table'";
      const tables = {};
      for (const { name } of (await sql.raw(list).execute(services.db)).rows) {
        tables[name] = await services.db.selectFrom(name).selectAll().execute();
      }
      return tables;
    },
    async stop() {
      await app.close();
      await mailbox.stop();
      rmSync(dataDir, { recursive: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** One server for the tests of a file or group. */
export function useTestServer(env: object | (() => object) = {}): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(typeof env === 'function' ? env() : env));
  });
  afterAll(() => server.stop());
  return server;
}
