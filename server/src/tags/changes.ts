/** The pieces of a change to tags, shared by every route that makes one. */
import { phrase } from '@qr-tag/core/locales/phrase';
import type { Mode } from '@qr-tag/core/model';
import { sql } from 'kysely';
import type { UpdateObject } from 'kysely';
import type { Transaction } from '../db/database';
import type { Tables } from '../db/tables';
import { refusal } from '../errors';

type TagUpdate = UpdateObject<Tables, 'tags'>;

export const staleEdit = (): Error => refusal('stale_edit', phrase('validation.staleTag'));
export const lockedTag = (): Error => refusal('plan_limit', phrase('validation.lockedTag'));

/** A tag that becomes Lost remembers the mode to go back to. */
export function inMode(mode: Mode): TagUpdate {
  return { mode, modeBeforeLost: sql`coalesce(nullif(mode, 'lost'), "modeBeforeLost")` };
}

/** Clients count the changes that they missed by the version, so each change adds exactly one. */
export function nextVersion(now: number): TagUpdate {
  return { version: sql`version + 1`, updatedAt: now };
}

export function tellTagChanged(tx: Transaction, ownerId: string, tagId: string): void {
  tx.tell({ reread: `page:${tagId}` });
  tx.tell({ to: `owner:${ownerId}`, frame: { type: 'tag:changed', tagId } });
}
