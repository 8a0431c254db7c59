import { CHANNELS } from '@qr-tag/core/model';
import type { Channel, Contact } from '@qr-tag/core/model';
import type { ContactEdit } from '@qr-tag/core/schemas';
import { sql } from 'kysely';
import type { Executor, Transaction } from '../db/database';
import { signedOut } from '../errors';
import { nextVersion, staleEdit } from './changes';
import { cellsOfChannels } from './grid';

export async function findContact(on: Executor, ownerId: string): Promise<Contact> {
  const contact = await on
    .selectFrom('contacts')
    .select(CHANNELS)
    .where('ownerId', '=', ownerId)
    .executeTakeFirst();
  if (!contact) throw signedOut();
  return contact;
}

/** Contact details have no version, so a save names the values that its owner was looking at. */
export async function checkBaseContact(
  tx: Transaction,
  ownerId: string,
  base?: Partial<Contact>,
): Promise<void> {
  if (!base) return;
  const stored = await findContact(tx, ownerId);
  const expected = { ...stored, ...base };
  if (CHANNELS.some((channel) => expected[channel] !== stored[channel])) throw staleEdit();
}

export function clearedChannels(edit: ContactEdit = {}): Channel[] {
  return CHANNELS.filter((channel) => edit[channel] === null);
}

/** Clearing a value unticks it everywhere, so that a later value does not appear unasked. */
export async function saveContact(
  tx: Transaction,
  ownerId: string,
  now: number,
  edit: ContactEdit = {},
): Promise<void> {
  if (CHANNELS.every((channel) => edit[channel] === undefined)) return;
  await tx.updateTable('contacts').set(edit).where('ownerId', '=', ownerId).execute();
  const cleared = cellsOfChannels(clearedChannels(edit));
  if (cleared !== 0) {
    await tx
      .updateTable('tags')
      .set({ grid: sql`grid & ${~cleared}`, ...nextVersion(now) })
      .where('ownerId', '=', ownerId)
      .where(sql`(grid & ${cleared})`, '<>', 0)
      .execute();
  }
  tx.tell({ reread: `pages:${ownerId}` });
  tx.tell({ to: `owner:${ownerId}`, frame: { type: 'account:changed' } });
}
