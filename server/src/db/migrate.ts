import { Kysely, Migrator } from 'kysely';
import type { Dialect } from 'kysely';
import { StartupError } from '../errors';
import type { Engine } from './database';
import { firstRelease } from './migrations/001-first-release';

/** A released migration is never edited or renamed; add another. */
const MIGRATIONS = { '001-first-release': firstRelease };

export async function migrate(dialect: Dialect, engine: Engine): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, step]) => [
      name,
      { up: (db: Kysely<unknown>) => step(db, engine) },
    ]),
  );
  const { error } = await new Migrator({
    db: new Kysely({ dialect }),
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  if (error instanceof Error && /previously executed migration .+ is missing/.test(error.message)) {
    throw new StartupError(
      'The database was written by a newer release. Upgrade qr-luggage-tag, or restore a backup.',
    );
  }
  if (error) throw error;
}
