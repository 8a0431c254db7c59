import { sql } from 'kysely';
import type { Kysely } from 'kysely';

export async function returns(db: Kysely<unknown>): Promise<void> {
  const chats = db.schema.alterTable('chats');
  const steps = [
    chats.addColumn('language', 'text'),
    chats.addColumn('city', 'text'),
    chats.addColumn('networkKey', 'text'),
    chats.addColumn('placedAt', 'bigint', (column) => column.notNull().defaultTo(0)),
    db.schema.alterTable('messages').addColumn('whereabouts', 'text'),
    db.schema.createIndex('chats_firstChatId').on('chats').column('firstChatId'),
    db.schema
      .createIndex('chats_keyed')
      .on('chats')
      .column('placedAt')
      .where(sql.ref('networkKey'), 'is not', null),
    db.schema
      .createIndex('chats_empty')
      .on('chats')
      .column('createdAt')
      .where(sql.ref('lastSeq'), '=', 0),
    db.schema
      .createIndex('messages_whereabouts')
      .on('messages')
      // SQLite prefers the primary key to an index that lacks a column of the query.
      .columns(['chatId', 'seq', 'whereabouts'])
      .where(sql.ref('whereabouts'), 'is not', null),
  ];
  for (const step of steps) await step.execute();

  await sql`update chats set "placedAt" = "createdAt"`.execute(db);
  await sql`update chats set city = scans.city from scans where scans."chatId" = chats.id`.execute(
    db,
  );
  // In the first format a block could leave the same browser's other chats open.
  await sql`update chats
    set status = 'blocked', unread = 0, "endedAt" = coalesce("endedAt", "lastMessageAt")
    where "firstChatId" in (select "firstChatId" from chats where status = 'blocked')`.execute(db);
}
