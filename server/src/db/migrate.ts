import { Migrator } from 'kysely';
import type { Kysely } from 'kysely';
import { StartupError } from '../errors';
import type { Engine, Executor } from './database';
import { firstRelease } from './migrations/001-first-release';
import { deletionAndScans } from './migrations/002-deletion-and-scans';
import { edits } from './migrations/003-edits';
import { returns } from './migrations/004-returns';
import { outbox } from './migrations/005-outbox';
import { account } from './migrations/006-account';

/** A released migration is never edited or renamed; add another. */
const MIGRATIONS = {
  '001-first-release': firstRelease,
  '002-deletion-and-scans': deletionAndScans,
  '003-edits': edits,
  '004-returns': returns,
  '005-outbox': outbox,
  '006-account': account,
};

export async function migrate(database: Executor, engine: Engine): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, step]) => [
      name,
      { up: (db: Kysely<unknown>) => step(db, engine) },
    ]),
  );
  const { error } = await new Migrator({
    db: database,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  if (error instanceof Error && /previously executed migration .+ is missing/.test(error.message)) {
    throw new StartupError(
      'The database was written by a newer release. Upgrade qr-luggage-tag, or restore a backup.',
    );
  }
  if (error) throw error;
}
