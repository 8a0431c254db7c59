import type { ModeSwitch } from '@qr-tag/core/mode-switch';
import type { Tag } from '@qr-tag/core/model';
import { writeAsOwner } from '../account/owner-write';
import type { Executor } from '../db/database';
import { notFound } from '../errors';
import { isId } from '../secrets';
import type { Services } from '../services';
import { inMode, lockedTag, nextVersion, staleEdit } from './changes';
import { ownedTags, tagPresenter } from './reading';
import type { OwnedTag } from './reading';

/** The tags in the order of their ids. One that is not the owner's refuses them all. */
export async function findOwnedTags(
  db: Executor,
  ownerId: string,
  ids: string[],
): Promise<OwnedTag[]> {
  if (!ids.every(isId)) throw notFound('tag');
  const rows = await ownedTags(db, ownerId).where('id', 'in', ids).execute();
  const byId = new Map(rows.map((row) => [row.id, row]));
  return ids.map((id) => {
    const row = byId.get(id);
    if (!row) throw notFound('tag');
    return row;
  });
}

/** Changes every tag or none. */
export function switchModes(
  services: Services,
  ownerId: string,
  { tags, mode }: ModeSwitch,
): Promise<Tag[]> {
  const ids = tags.map(({ id }) => id);
  return writeAsOwner(services, ownerId, async (tx, owner, now) => {
    const toTag = await tagPresenter(services, tx, ownerId);
    const current = (await findOwnedTags(tx, ownerId, ids)).map(toTag);
    if (current.some(({ locked }) => locked)) throw lockedTag();
    if (current.some(({ version }, index) => version !== tags[index]?.version)) throw staleEdit();
    await tx
      .updateTable('tags')
      .set({ ...inMode(mode), ...nextVersion(now), lastSave: owner.saveCount })
      .where('id', 'in', ids)
      .execute();
    tx.tell({ reread: `pages:${ownerId}` });
    tx.tell({ to: `owner:${ownerId}`, frame: { type: 'account:changed' } });
    return (await findOwnedTags(tx, ownerId, ids)).map(toTag);
  });
}
