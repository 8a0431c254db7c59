/** A tag has a limited number of places for chats, so that its owner cannot be flooded. */
import { DAY, MINUTE } from '@qr-tag/core/limits';
import type { FullTag } from '@qr-tag/core/wire';
import { sql } from 'kysely';
import type { Executor, Transaction } from '../db/database';
import { toIso } from '../db/tables';
import type { Row } from '../db/tables';
import { rateLimited } from '../errors';
import type { Refusal } from '../errors';
import { waitLeft } from '../limits/waits';

const PLACES = 20;
/** One person must not be able to use up a tag's places and lock out its real finder. */
const PLACES_PER_NETWORK = 5;
/** How long a chat holds its place. A tap with nothing written holds one only briefly. */
export const PLACE_LASTS = { written: DAY, empty: 10 * MINUTE };

const freeAt = sql<number>`(chats."placedAt" + case when chats."lastSeq" = 0
  then ${sql.lit(PLACE_LASTS.empty)} else ${sql.lit(PLACE_LASTS.written)} end)`;

export const holdsPlace = (now: number) =>
  // A place that was taken in the future predates a step back of the clock.
  sql<boolean>`(${freeAt} > ${now} and chats."placedAt" <= ${now + MINUTE})`;

export function hasLostPlace({ lastSeq, placedAt }: Row<'chats'>, now: number): boolean {
  return lastSeq === 0 && waitLeft(placedAt, PLACE_LASTS.empty, now) === 0;
}

/** Null while the network may take a place. Chats whose network is no longer known count as one. */
export async function lackOfPlace(
  tx: Transaction,
  { tagId, networkKey }: Pick<Row<'chats'>, 'tagId' | 'networkKey'>,
  now: number,
): Promise<Refusal | null> {
  const taken = await tx
    .selectFrom('chats')
    .select(['networkKey', freeAt.as('freeAt')])
    .where('tagId', '=', tagId)
    .where(holdsPlace(now))
    .orderBy('freeAt', 'desc')
    .execute();
  const byNetwork = taken.filter((place) => place.networkKey === networkKey);
  const until = Math.max(
    taken[PLACES - 1]?.freeAt ?? 0,
    byNetwork[PLACES_PER_NETWORK - 1]?.freeAt ?? 0,
  );
  return until > now
    ? rateLimited('This tag has had too many new chats today.', until - now)
    : null;
}

/** For the first message of a chat that stayed empty. The caller holds the tag's lock. */
export async function retakePlace(
  tx: Transaction,
  chat: Row<'chats'>,
  now: number,
): Promise<Refusal | null> {
  const refused = await lackOfPlace(tx, chat, now);
  if (!refused)
    await tx.updateTable('chats').set({ placedAt: now }).where('id', '=', chat.id).execute();
  return refused;
}

export async function listFullTags(
  db: Executor,
  ownerId: string,
  tagId: string | null,
  now: number,
): Promise<FullTag[]> {
  const all = db
    .selectFrom('chats')
    .select((eb) => ['tagId', eb.fn.min(freeAt).as('until')])
    .where('ownerId', '=', ownerId)
    // This follows from holding a place, and lets the index skip the owner's older chats.
    .where('lastMessageAt', '>', now - PLACE_LASTS.written)
    .where(holdsPlace(now))
    .groupBy('tagId')
    .having((eb) => eb.fn.countAll(), '>=', PLACES);
  const full = await (tagId ? all.where('tagId', '=', tagId) : all).execute();
  return full.map((row) => ({ tagId: row.tagId, until: toIso(row.until) }));
}
