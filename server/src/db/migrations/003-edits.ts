import type { Kysely } from 'kysely';

export async function edits(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('tags').addColumn('lastEditId', 'text').execute();
  await db.schema
    .alterTable('tags')
    .addColumn('modeBeforeLost', 'text', (column) => column.notNull().defaultTo('normal'))
    .execute();
}
