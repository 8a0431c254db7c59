import { sql } from 'kysely';
import type { ColumnDefinitionBuilder as Column, CreateTableBuilder, Kysely } from 'kysely';
import type { Engine } from '../database';

const required = (column: Column): Column => column.notNull();
const key = (column: Column): Column => column.notNull().primaryKey();
const startsAt =
  (value: string | number) =>
  (column: Column): Column =>
    column.notNull().defaultTo(value);
const partOf =
  (table: string) =>
  (column: Column): Column =>
    column.notNull().references(`${table}.id`).onDelete('cascade');

export async function firstRelease(db: Kysely<unknown>, engine: Engine): Promise<void> {
  const table = (name: string): CreateTableBuilder<string> => db.schema.createTable(name);
  // SQLite then stores the rows in key order: one tree to write, and neighbours on one page.
  const clustered = (name: string): CreateTableBuilder<string> =>
    engine === 'sqlite' ? table(name).modifyEnd(sql`without rowid`) : table(name);
  const index = (on: string, ...columns: string[]) =>
    db.schema
      .createIndex([on, ...columns].join('_'))
      .on(on)
      .columns(columns);

  const steps = [
    table('users')
      .addColumn('id', 'text', key)
      .addColumn('authSubject', 'text', (column) => column.notNull().unique())
      .addColumn('email', 'text', (column) => column.unique())
      .addColumn('alias', 'text', startsAt(''))
      .addColumn('planSource', 'text', startsAt('none'))
      .addColumn('billedFrom', 'bigint')
      .addColumn('trialEndsAt', 'bigint')
      .addColumn('planEndsAt', 'bigint')
      .addColumn('pushEnabled', 'integer', startsAt(1))
      .addColumn('emailAlerts', 'integer', startsAt(1))
      .addColumn('lapseNotice', 'integer', startsAt(0))
      .addColumn('saveCount', 'integer', startsAt(0))
      .addColumn('createdAt', 'bigint', required),
    index('users', 'planEndsAt').where('planEndsAt', 'is not', null),

    clustered('contacts')
      .addColumn('ownerId', 'text', (column) => partOf('users')(column).primaryKey())
      .addColumn('phone', 'text')
      .addColumn('email', 'text')
      .addColumn('whatsapp', 'text')
      .addColumn('address', 'text'),

    clustered('identities')
      .addColumn('subject', 'text', key)
      .addColumn('userId', 'text', partOf('users')),
    index('identities', 'userId'),

    clustered('logins')
      .addColumn('id', 'text', key)
      .addColumn('userId', 'text', partOf('users'))
      .addColumn('expiresAt', 'bigint', required),
    index('logins', 'userId'),
    index('logins', 'expiresAt'),

    clustered('oneTimeTokens')
      .addColumn('hash', 'text', key)
      .addColumn('email', 'text')
      .addColumn('expiresAt', 'bigint', required),

    clustered('issuedCodes').addColumn('shortCode', 'text', key),
    clustered('tagOrigins').addColumn('url', 'text', key),

    table('tags')
      .addColumn('id', 'text', key)
      .addColumn('ownerId', 'text', partOf('users'))
      .addColumn('clientId', 'text')
      .addColumn('shortCode', 'text', (column) => column.notNull().unique())
      .addColumn('name', 'text', required)
      .addColumn('itemType', 'text', required)
      .addColumn('description', 'text', required)
      .addColumn('mode', 'text', required)
      .addColumn('privateMode', 'integer', required)
      .addColumn('lostMessage', 'text', required)
      .addColumn('reward', 'text', required)
      .addColumn('grid', 'integer', required)
      .addColumn('version', 'integer', required)
      .addColumn('firstSave', 'integer', required)
      .addColumn('lastSave', 'integer', required)
      .addColumn('createdAt', 'bigint', required)
      .addColumn('updatedAt', 'bigint', required)
      .addColumn('scanCount', 'integer', startsAt(0))
      .addColumn('lastScanAt', 'bigint')
      .addColumn('lastScanCity', 'text')
      .addColumn('lastAlertAt', 'bigint', startsAt(0))
      .addColumn('heldUntil', 'bigint')
      .addColumn('heldChatId', 'text')
      .addColumn('heldCity', 'text'),
    index('tags', 'ownerId', 'firstSave'),
    index('tags', 'ownerId', 'lastSave'),
    index('tags', 'ownerId', 'clientId').unique().where('clientId', 'is not', null),
    index('tags', 'heldUntil').where('heldUntil', 'is not', null),

    clustered('scans')
      .addColumn('tagId', 'text', partOf('tags'))
      .addColumn('at', 'bigint', required)
      .addColumn('seq', 'integer', required)
      .addColumn('city', 'text')
      .addColumn('country', 'text')
      .addColumn('chatId', 'text')
      .addPrimaryKeyConstraint('scans_key', ['tagId', 'at', 'seq']),

    table('chats')
      .addColumn('id', 'text', key)
      .addColumn('tagId', 'text', partOf('tags'))
      .addColumn('ownerId', 'text', required)
      .addColumn('number', 'integer', required)
      .addColumn('tokenHash', 'text', (column) => column.notNull().unique())
      .addColumn('firstChatId', 'text', required)
      .addColumn('status', 'text', required)
      .addColumn('endedAt', 'bigint')
      .addColumn('lastSeq', 'integer', startsAt(0))
      .addColumn('ownerSeen', 'integer', startsAt(0))
      .addColumn('finderSeen', 'integer', startsAt(0))
      .addColumn('unread', 'integer', startsAt(0))
      .addColumn('createdAt', 'bigint', required)
      .addColumn('lastMessageAt', 'bigint', required),
    index('chats', 'tagId', 'number').unique(),
    index('chats', 'ownerId', 'lastMessageAt', 'id'),

    clustered('messages')
      .addColumn('chatId', 'text', partOf('chats'))
      .addColumn('seq', 'integer', required)
      .addColumn('clientId', 'text', required)
      .addColumn('sender', 'text', required)
      .addColumn('body', 'text', required)
      .addColumn('quickReply', 'text')
      .addColumn('sentAt', 'bigint', required)
      .addPrimaryKeyConstraint('messages_key', ['chatId', 'seq']),
    index('messages', 'chatId', 'clientId', 'sender').unique(),

    clustered('alerts')
      .addColumn('id', 'text', key)
      .addColumn('tagId', 'text', partOf('tags'))
      .addColumn('ownerId', 'text', required)
      .addColumn('chatId', 'text')
      .addColumn('text', 'text', required)
      .addColumn('attempts', 'integer', startsAt(0))
      .addColumn('dueAt', 'bigint', required)
      .addColumn('createdAt', 'bigint', required),
    index('alerts', 'dueAt'),

    clustered('counters')
      .addColumn('scope', 'text', required)
      .addColumn('key', 'text', required)
      .addColumn('count', 'integer', required)
      .addColumn('expiresAt', 'bigint', required)
      .addPrimaryKeyConstraint('counters_key', ['scope', 'key']),
    index('counters', 'expiresAt'),
  ];
  for (const step of steps) await step.execute();
}
