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

function wellFormed(ids: string[]): string[] {
  if (!ids.every(isId)) throw notFound('tag');
  return ids;
}

/** The tags in the order of their ids. One that is not the owner's refuses them all. */
export async function findOwnedTags(
  db: Executor,
  ownerId: string,
  ids: string[],
): Promise<OwnedTag[]> {
  const rows = await ownedTags(db, ownerId).where('id', 'in', wellFormed(ids)).execute();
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
  const ids = wellFormed(tags.map(({ id }) => id));
  return writeAsOwner(services, ownerId, async (tx, owner, now) => {
    // Reading a thousand rows is most of the work, so they are read once, after the change. A
    // refusal below rolls it back.
    const toTag = await tagPresenter(services, tx, ownerId);
    await tx
      .updateTable('tags')
      .set({ ...inMode(mode), ...nextVersion(now), lastSave: owner.saveCount })
      .where('ownerId', '=', ownerId)
      .where('id', 'in', ids)
      .execute();
    const switched = (await findOwnedTags(tx, ownerId, ids)).map(toTag);
    if (switched.some(({ locked }) => locked)) throw lockedTag();
    if (switched.some(({ version }, index) => version - 1 !== tags[index]?.version))
      throw staleEdit();
    tx.tell({ reread: `pages:${ownerId}` });
    tx.tell({ to: `owner:${ownerId}`, frame: { type: 'account:changed' } });
    return switched;
  });
}
