import type { Tag } from '@qr-tag/core/model';
import { tagUrl } from '@qr-tag/core/short-code';
import type { TagList } from '@qr-tag/core/wire';
import { toPlan } from '../account/plan';
import { tagsByLastSave } from '../account/tag-locks';
import { findUser } from '../account/users';
import type { Executor } from '../db/database';
import { toIso } from '../db/tables';
import type { Row } from '../db/tables';
import { notFound } from '../errors';
import { PAGE_SIZE, pageOf } from '../http/paging';
import type { Services } from '../services';
import { toVisibility } from './grid';

export type OwnedTag = Row<'tags'> & { unreadChats: number | null };

export const ownedTags = (db: Executor, ownerId: string) =>
  db
    .selectFrom('tags')
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom('chats')
        .select((chats) => chats.fn.countAll<number>().as('count'))
        .whereRef('chats.tagId', '=', 'tags.id')
        .where('unread', '>', 0)
        .as('unreadChats'),
    )
    .where('ownerId', '=', ownerId);

export async function findOwnedTag(db: Executor, ownerId: string, id: string): Promise<OwnedTag> {
  const tag = await ownedTags(db, ownerId).where('id', '=', id).executeTakeFirst();
  if (!tag) throw notFound('tag');
  return tag;
}

/** Returns the function that turns this owner's rows into tags, locked as the plan demands. */
export async function tagPresenter(
  { settings, now }: Services,
  db: Executor,
  ownerId: string,
): Promise<(row: OwnedTag) => Tag> {
  const isFree = toPlan(await findUser(db, ownerId), now()).plan === 'free';
  const editable = isFree
    ? await tagsByLastSave(db, ownerId).limit(1).executeTakeFirst()
    : undefined;
  return (row) => ({
    id: row.id,
    ownerId,
    shortCode: row.shortCode,
    url: tagUrl(settings.publicUrl, row.shortCode),
    name: row.name,
    itemType: row.itemType,
    description: row.description,
    mode: row.mode,
    modeBeforeLost: row.mode === 'lost' ? row.modeBeforeLost : row.mode,
    privateMode: row.privateMode === 1,
    lostMessage: row.lostMessage,
    reward: row.reward,
    visibility: toVisibility(row.grid),
    version: row.version,
    lastEditId: row.lastEditId,
    // Deleting a tag removes its row.
    active: true,
    locked: isFree && row.id !== editable?.id,
    lastScan:
      row.lastScanAt === null ? null : { at: toIso(row.lastScanAt), city: row.lastScanCity },
    unreadChats: row.unreadChats ?? 0,
    createdAt: toIso(row.createdAt),
    updatedAt: toIso(row.updatedAt),
  });
}

export async function readTag(
  services: Services,
  db: Executor,
  ownerId: string,
  id: string,
): Promise<Tag> {
  const row = await findOwnedTag(db, ownerId, id);
  return (await tagPresenter(services, db, ownerId))(row);
}

export async function listTags(
  services: Services,
  ownerId: string,
  cursor: string | null,
): Promise<TagList> {
  const found = await ownedTags(services.db, ownerId)
    .where('firstSave', '<', Number(cursor ?? 2 ** 31 - 1))
    .orderBy('firstSave', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const { items, next } = pageOf(found, (last) => String(last.firstSave));
  return { tags: items.map(await tagPresenter(services, services.db, ownerId)), next };
}
