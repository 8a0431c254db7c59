import { DAY } from '@qr-tag/core/limits';
import { sql } from 'kysely';
import type { ColumnDefinitionBuilder as Column, Kysely } from 'kysely';

export async function account(db: Kysely<unknown>): Promise<void> {
  const logins = db.schema.alterTable('logins');
  const tokens = db.schema.alterTable('oneTimeTokens');
  const zero = (column: Column): Column => column.notNull().defaultTo(0);

  const steps = [
    db.schema
      .alterTable('users')
      .addColumn('language', 'text', (column) => column.notNull().defaultTo('en')),

    logins.addColumn('kind', 'text', (column) => column.notNull().defaultTo('unknown')),
    logins.addColumn('system', 'text'),
    logins.addColumn('browser', 'text'),
    logins.addColumn('signedInAt', 'bigint', zero),
    logins.addColumn('lastUsedAt', 'bigint', zero),

    tokens.addColumn('requestHash', 'text'),
    tokens.addColumn('codeHash', 'text'),
    tokens.addColumn('triesLeft', 'integer', zero),
    tokens.addColumn('userId', 'text', (column) =>
      column.references('users.id').onDelete('cascade'),
    ),
    ...['requestHash', 'email', 'userId'].map((name) =>
      db.schema.createIndex(`oneTimeTokens_${name}`).on('oneTimeTokens').column(name),
    ),
  ];
  for (const step of steps) await step.execute();
  // The last refresh, which set the expiry, is the last use that is known.
  await sql`update logins set "lastUsedAt" = "expiresAt" - ${sql.lit(30 * DAY)}`.execute(db);
}
