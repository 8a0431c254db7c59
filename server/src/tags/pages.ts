/** Reads tags for finders. Nothing leaves this file but what `finderPage` allows. */
import type { FinderPage } from '@qr-tag/core/model';
import { finderPage } from '@qr-tag/core/visibility';
import type { InferResult } from 'kysely';
import type { Executor } from '../db/database';
import { query } from '../db/query';
import type { Builder } from '../db/query';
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

const withContact = (db: Builder) =>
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
