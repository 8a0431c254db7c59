/** Removes the rows of deleted accounts, in writes so short that no other request notices. */
import { sql } from 'kysely';
import type { Expression, SqlBool } from 'kysely';
import type { Transaction } from '../db/database';
import type { Row, Tables } from '../db/tables';
import type { Services } from '../services';

const TAGS_AT_ONCE = 25;
const ROWS_AT_ONCE = 500;

/** True when more may be left. */
async function deleteSome<Table extends keyof Tables>(
  tx: Transaction,
  table: Table,
  primaryKey: (keyof Row<Table> & string)[],
  filter: Expression<SqlBool>,
): Promise<boolean> {
  const key = sql.join(primaryKey.map((column) => sql.id(column)));
  const { numAffectedRows } = await sql`delete from ${sql.id(table)} where (${key}) in
    (select ${key} from ${sql.id(table)} where ${filter} limit ${ROWS_AT_ONCE})`.execute(tx);
  return Number(numAffectedRows) === ROWS_AT_ONCE;
}

/** One call removes a usual account whole. True when more is left. */
export async function purgeSome(tx: Transaction, ownerId: string): Promise<boolean> {
  const tags = await tx
    .selectFrom('tags')
    .select('id')
    .where('ownerId', '=', ownerId)
    .limit(TAGS_AT_ONCE)
    .forUpdate()
    .execute();
  if (tags.length > 0) {
    const ids = tags.map(({ id }) => id);
    const ofTags = (column: string) => sql<SqlBool>`${sql.id(column)} in (${sql.join(ids)})`;
    const ofChats = sql<SqlBool>`"chatId" in (select id from chats where ${ofTags('tagId')})`;
    // These are the tables that can hold many rows for one tag. The others follow by cascade.
    const moreIsLeft =
      (await deleteSome(tx, 'outbox', ['id'], ofTags('tagId'))) ||
      (await deleteSome(tx, 'messages', ['chatId', 'seq'], ofChats)) ||
      (await deleteSome(tx, 'chats', ['id'], ofTags('tagId'))) ||
      (await deleteSome(tx, 'counters', ['scope', 'key'], ofTags('scope'))) ||
      (await deleteSome(tx, 'scans', ['tagId', 'at', 'seq'], ofTags('tagId')));
    if (moreIsLeft) return true;
    await tx.deleteFrom('tags').where('id', 'in', ids).execute();
    if (tags.length === TAGS_AT_ONCE) return true;
  }
  await tx.deleteFrom('users').where('id', '=', ownerId).execute();
  return false;
}

/** Carries on with what a deletion left, also after a crash. True when more may be left. */
export function purgeDeleted({ db }: Services): Promise<boolean> {
  return db.write(async (tx) => {
    const account = await tx
      .selectFrom('users')
      .select('id')
      .where('deletedAt', 'is not', null)
      .limit(1)
      .forUpdate()
      .skipLocked()
      .executeTakeFirst();
    if (account) await purgeSome(tx, account.id);
    return account !== undefined;
  });
}
