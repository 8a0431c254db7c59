import { sql } from 'kysely';
import type { ColumnDefinitionBuilder as Column, CreateTableBuilder, Kysely } from 'kysely';
import type { Engine } from '../database';

interface WaitingAlert {
  id: string;
  tagId: string;
  ownerId: string;
  chatId: string | null;
  text: string;
  dueAt: number;
  createdAt: number;
}

const required = (column: Column): Column => column.notNull();
const zero = (column: Column): Column => column.notNull().defaultTo(0);
const goesWith = (table: string) => (column: Column) =>
  column.references(`${table}.id`).onDelete('cascade');

export async function outbox(db: Kysely<unknown>, engine: Engine): Promise<void> {
  const table = (name: string): CreateTableBuilder<string> =>
    db.schema.createTable(name).modifyEnd(engine === 'sqlite' ? sql`without rowid` : sql``);
  const indexWhereSet = (on: string, column: string, set = column) =>
    db.schema.createIndex(`${on}_${set}`).on(on).column(column).where(sql.ref(set), 'is not', null);

  const steps = [
    table('outbox')
      .addColumn('id', 'text', (column) => column.notNull().primaryKey())
      .addColumn('kind', 'text', required)
      .addColumn('recipient', 'text', required)
      .addColumn('tagId', 'text', goesWith('tags'))
      .addColumn('userId', 'text', goesWith('users'))
      .addColumn('details', 'text', required)
      .addColumn('attempts', 'integer', zero)
      .addColumn('postponed', 'integer', zero)
      .addColumn('createdAt', 'bigint', required)
      .addColumn('scheduledAt', 'bigint', required)
      .addColumn('dueAt', 'bigint', required),
    db.schema.createIndex('outbox_dueAt').on('outbox').columns(['dueAt', 'recipient']),
    indexWhereSet('outbox', 'tagId'),
    indexWhereSet('outbox', 'userId'),

    table('replyEmails')
      .addColumn('chatId', 'text', (column) => goesWith('chats')(column).notNull().primaryKey())
      .addColumn('email', 'text')
      .addColumn('linkSalt', 'text', required)
      .addColumn('mailedSeq', 'integer', zero)
      .addColumn('mailedAt', 'bigint', zero),
    indexWhereSet('replyEmails', 'chatId', 'email'),

    table('mailedTokens')
      .addColumn('tokenHash', 'text', (column) => column.notNull().primaryKey())
      .addColumn('chatId', 'text', (column) => goesWith('chats')(column).notNull()),
    db.schema.createIndex('mailedTokens_chatId').on('mailedTokens').column('chatId'),

    db.schema.alterTable('users').addColumn('mailFailing', 'integer', zero),
    db.schema.alterTable('tags').addColumn('heldScan', 'integer', zero),
    db.schema.alterTable('tags').addColumn('unseenMails', 'integer', zero),
    db.schema.alterTable('tags').addColumn('lastMailAt', 'bigint', zero),
    db.schema.alterTable('tags').addColumn('readAtLastMail', 'integer', zero),
    db.schema.alterTable('chats').addColumn('announced', 'integer', zero),
    db.schema.alterTable('chats').addColumn('replyByEmail', 'integer', zero),
  ];
  for (const step of steps) await step.execute();
  await moveWaitingAlerts(db);
}

/** The first format kept an alert's city only inside its English text. */
async function moveWaitingAlerts(db: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<WaitingAlert>`select * from alerts`.execute(db);
  for (const { id, tagId, ownerId, chatId, text, dueAt, createdAt } of rows) {
    const place = text.split("' was scanned in ").at(-1);
    const city = chatId || place === 'Unknown city' ? null : place;
    const details = JSON.stringify({ chatId, city, again: 0 });
    const values = sql.join([id, 'alert', ownerId, tagId, details, createdAt, createdAt, dueAt]);
    await sql`insert into outbox
      (id, kind, recipient, "tagId", details, "createdAt", "scheduledAt", "dueAt")
      values (${values})`.execute(db);
  }
  await db.schema.dropTable('alerts').execute();
}
