import { randomBytes } from 'node:crypto';
import { phrase } from '@qr-tag/core/locales/phrase';
import { MODES } from '@qr-tag/core/model';
import type { Tag } from '@qr-tag/core/model';
import { mayAddTag } from '@qr-tag/core/plans';
import type { NewTag, TagEdit } from '@qr-tag/core/schemas';
import { SHORT_CODE_LENGTH, shortCodeFrom } from '@qr-tag/core/short-code';
import { writeAsOwner } from '../account/owner-write';
import { toPlan } from '../account/plan';
import type { Transaction } from '../db/database';
import { toFlag } from '../db/tables';
import type { Row } from '../db/tables';
import { refusal } from '../errors';
import { newId } from '../secrets';
import type { Services } from '../services';
import { inMode, lockedTag, nextVersion, staleEdit, tellTagChanged } from './changes';
import { checkBaseContact, clearedChannels, saveContact } from './contact';
import { cellsOfChannels, editGrid } from './grid';
import { findOwnedTag, readTag, tagPresenter } from './reading';

/** Far past any person's belongings. It bounds the work of a change to all of an owner's tags. */
const MAX_TAGS = 10_000;

type Details = Pick<
  Row<'tags'>,
  'name' | 'itemType' | 'description' | 'mode' | 'privateMode' | 'lostMessage' | 'reward' | 'grid'
>;

const BLANK: Details = {
  name: '',
  itemType: 'other',
  description: '',
  mode: 'normal',
  privateMode: 0,
  lostMessage: '',
  reward: '',
  grid: 0,
};

function applyEdit(
  base: Details,
  edit: NewTag | TagEdit,
  owner: Row<'users'>,
): Details & Pick<Row<'tags'>, 'lastEditId'> {
  if (edit.privateMode && owner.planSource === 'none') {
    throw refusal('plan_limit', phrase('errors.privateNeedsPremium'));
  }
  return {
    name: edit.name ?? base.name,
    itemType: edit.itemType ?? base.itemType,
    description: edit.description ?? base.description,
    mode: edit.mode ?? base.mode,
    privateMode: toFlag(edit.privateMode ?? base.privateMode === 1),
    lostMessage: edit.lostMessage ?? base.lostMessage,
    reward: edit.reward ?? base.reward,
    grid: editGrid(base.grid, edit.visibility) & ~cellsOfChannels(clearedChannels(edit.contact)),
    lastEditId: edit.editId ?? null,
  };
}

async function issueShortCode(tx: Transaction): Promise<string> {
  const issued = await tx
    .insertInto('issuedCodes')
    .values({ shortCode: shortCodeFrom(randomBytes(SHORT_CODE_LENGTH)) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('shortCode')
    .executeTakeFirst();
  return issued?.shortCode ?? issueShortCode(tx);
}

async function checkRoomForTag(tx: Transaction, owner: Row<'users'>, now: number): Promise<void> {
  const [{ count } = { count: 0 }] = await tx
    .selectFrom('tags')
    .select(tx.fn.countAll<number>().as('count'))
    .where('ownerId', '=', owner.id)
    .execute();
  if (!mayAddTag(toPlan(owner, now).plan, count)) {
    throw refusal('plan_limit', phrase('errors.oneFreeTag'));
  }
  if (count >= MAX_TAGS) {
    throw refusal('conflict', phrase('errors.tooManyTags', { max: MAX_TAGS }));
  }
}

export function createTag(
  services: Services,
  ownerId: string,
  input: NewTag,
): Promise<{ tag: Tag; repeated: boolean }> {
  return writeAsOwner(services, ownerId, async (tx, owner, now) => {
    const clientId = input.clientId ?? null;
    const first = await tx
      .selectFrom('tags')
      .select('id')
      .where('ownerId', '=', ownerId)
      .where('clientId', '=', clientId)
      .executeTakeFirst();
    if (first) return { tag: await readTag(services, tx, ownerId, first.id), repeated: true };

    await checkRoomForTag(tx, owner, now);
    await checkBaseContact(tx, ownerId, input.baseContact);
    const row = {
      ...applyEdit(BLANK, input, owner),
      id: newId(),
      ownerId,
      clientId,
      shortCode: await issueShortCode(tx),
      version: 1,
      firstSave: owner.saveCount,
      lastSave: owner.saveCount,
      createdAt: now,
      updatedAt: now,
    };
    await saveContact(tx, ownerId, now, input.contact);
    await tx.insertInto('tags').values(row).execute();
    await tx
      .insertInto('tagOrigins')
      .values({ url: services.settings.publicUrl })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    tellTagChanged(tx, ownerId, row.id);
    return { tag: await readTag(services, tx, ownerId, row.id), repeated: false };
  });
}

function onlyHidesDetails({ version: _, visibility, mode = 'normal', ...rest }: TagEdit): boolean {
  return (
    mode === 'normal' &&
    Object.values(rest).every((value) => value === undefined) &&
    MODES.every((column) => visibility?.[column]?.length === 0)
  );
}

/** Edits a tag inside a write that already holds its owner. */
export async function applyTagEdit(
  services: Services,
  tx: Transaction,
  owner: Row<'users'>,
  id: string,
  edit: TagEdit,
): Promise<Tag> {
  const now = services.now();
  const current = await findOwnedTag(tx, owner.id, id);
  const { locked } = (await tagPresenter(services, tx, owner.id))(current);
  if (locked && !onlyHidesDetails(edit)) throw lockedTag();
  if (edit.version !== current.version) throw staleEdit();
  await checkBaseContact(tx, owner.id, edit.baseContact);
  const details = applyEdit(current, edit, owner);
  const lastSave = locked ? current.lastSave : owner.saveCount;
  await tx
    .updateTable('tags')
    .set({ ...details, ...inMode(details.mode), ...nextVersion(now), lastSave })
    .where('id', '=', id)
    .execute();
  await saveContact(tx, owner.id, now, edit.contact);
  tellTagChanged(tx, owner.id, id);
  return readTag(services, tx, owner.id, id);
}

export function editTag(
  services: Services,
  ownerId: string,
  id: string,
  edit: TagEdit,
): Promise<Tag> {
  return writeAsOwner(services, ownerId, (tx, owner) =>
    applyTagEdit(services, tx, owner, id, edit),
  );
}
