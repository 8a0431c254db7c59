/** Reads tags for finders. Nothing leaves this file but what `finderPage` allows. */
import type { FinderPage } from '@qr-tag/core/model';
import { finderPage } from '@qr-tag/core/visibility';
import type { InferResult } from 'kysely';
import { batched } from '../db/batches';
import type { Executor } from '../db/database';
import { listOf } from '../db/lists';
import { refusal } from '../errors';
import { toVisibility } from './grid';

export interface PublicTag {
  /** For the server's own use. Neither is ever sent to a finder. */
  id: string;
  ownerId: string;
  shortCode: string;
  privateMode: boolean;
  page: FinderPage;
}

export const inactiveTag = (): Error => refusal('not_found', 'This tag is no longer active.');

/** A deleted account has no contact details, so its tags are not found. */
const withContact = (db: Executor) =>
  db
    .selectFrom('tags')
    .innerJoin('contacts', 'contacts.ownerId', 'tags.ownerId')
    .select(['id', 'shortCode', 'name', 'mode', 'privateMode', 'lostMessage', 'reward', 'grid'])
    .select(['tags.ownerId', 'phone', 'email', 'whatsapp', 'address']);

function toPublicTag(row: InferResult<ReturnType<typeof withContact>>[number]): PublicTag {
  const { id, ownerId, shortCode, name, mode, lostMessage, reward } = row;
  const privateMode = row.privateMode === 1;
  const visibility = toVisibility(row.grid);
  const page = finderPage({ name, mode, privateMode, lostMessage, reward, visibility }, row);
  return { id, ownerId, shortCode, privateMode, page };
}

export async function findPublicTags(
  db: Executor,
  by: 'id' | 'shortCode',
  keys: string[],
): Promise<Map<string, PublicTag>> {
  const found = await withContact(db).where(by, 'in', listOf(keys)).execute();
  return new Map(found.map((row) => [row[by], toPublicTag(row)]));
}

/** Batched, because one edit has every open page of its owner read again. */
export const findPage = batched(async (db: Executor, ids: string[]) => {
  const tags = await findPublicTags(db, 'id', ids);
  return ids.map((id) => tags.get(id)?.page ?? inactiveTag());
});
