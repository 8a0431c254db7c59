import { startPostgres } from './postgres';

/** One instance for the whole run. The tests that crash PostgreSQL start their own. */
export default async function setup(project) {
  const postgres = await startPostgres({ fsync: 'off' });
  project.provide('postgresUrl', postgres.url);
  return postgres.dispose;
}
