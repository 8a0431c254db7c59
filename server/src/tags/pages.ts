/** Reads tags for finders. Nothing leaves this file but what `finderPage` allows. */
import type { FinderPage } from '@qr-tag/core/model';
import { finderPage } from '@qr-tag/core/visibility';
import type { InferResult } from 'kysely';
import type { Executor, Transaction } from '../db/database';
import { query, rows } from '../db/query';
import type { Builder } from '../db/query';
import { refusal } from '../errors';
import { toVisibility } from './grid';

export interface PublicTag {
  /** For the server's own use. It is never sent to a finder. */
  id: string;
  shortCode: string;
  privateMode: boolean;
  page: FinderPage;
}

export const inactiveTag = (): Error => refusal('not_found', 'This tag is no longer active.');

const withContact = (db: Builder) =>
  db
    .selectFrom('tags')
    .innerJoin('contacts', 'contacts.ownerId', 'tags.ownerId')
    .select(['id', 'shortCode', 'name', 'mode', 'privateMode', 'lostMessage', 'reward', 'grid'])
    .select(['phone', 'email', 'whatsapp', 'address']);

function toPublicTag(row: InferResult<ReturnType<typeof withContact>>[number]): PublicTag {
  const { id, shortCode, name, mode, lostMessage, reward } = row;
  const privateMode = row.privateMode === 1;
  const visibility = toVisibility(row.grid);
  const page = finderPage({ name, mode, privateMode, lostMessage, reward, visibility }, row);
  return { id, shortCode, privateMode, page };
}

const byCode = query((db, { shortCode }: { shortCode: string }) =>
  withContact(db).where('shortCode', '=', shortCode),
);
const byId = query((db, { id }: { id: string }) => withContact(db).where('id', '=', id));

export async function findPublicTag(db: Executor, shortCode: string): Promise<PublicTag | null> {
  const [row] = await byCode(db, { shortCode });
  return row ? toPublicTag(row) : null;
}

export async function findPage(db: Executor, id: string): Promise<FinderPage> {
  const [row] = await byId(db, { id });
  if (!row) throw inactiveTag();
  return toPublicTag(row).page;
}

/**
 * Runs a change to one tag, or with null to any of the owner's, and updates the open pages that
 * it alters. The others hear nothing: even an empty event would betray a switch to Traveling.
 */
export async function followedByPages<Result>(
  tx: Transaction,
  ownerId: string,
  tagId: string | null,
  change: () => Promise<Result>,
): Promise<Result> {
  const readPages = async (): Promise<Map<string, FinderPage>> => {
    const found = await (tagId
      ? byId(tx, { id: tagId })
      : rows(tx, (db) => withContact(db).where('tags.ownerId', '=', ownerId)));
    return new Map(found.map((row) => [row.id, toPublicTag(row).page]));
  };
  const before = await readPages();
  const result = await change();
  for (const [id, page] of await readPages()) {
    if (JSON.stringify(page) !== JSON.stringify(before.get(id))) {
      tx.tell({ to: `page:${id}`, frame: { type: 'page:changed', page } });
    }
  }
  return result;
}
