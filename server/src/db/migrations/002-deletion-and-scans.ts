import type { Kysely } from 'kysely';

export async function deletionAndScans(db: Kysely<unknown>): Promise<void> {
  const addFlag = (table: string, name: string) =>
    db.schema
      .alterTable(table)
      .addColumn(name, 'integer', (column) => column.notNull().defaultTo(0));

  const steps = [
    db.schema.alterTable('users').addColumn('deletedAt', 'bigint'),
    db.schema
      .createIndex('users_deletedAt')
      .on('users')
      .column('deletedAt')
      .where('deletedAt', 'is not', null),
    db.schema.dropIndex('counters_expiresAt'),
    addFlag('scans', 'again'),
    addFlag('tags', 'heldAgain'),
  ];
  for (const step of steps) await step.execute();
}
