import { MINUTE } from '@qr-tag/core/limits';
import { rateLimited } from '../errors';
import { spend, usedUpUntil } from '../limits/counters';
import type { Allowance } from '../limits/counters';
import type { Services } from '../services';
import { findPublicTag, inactiveTag } from '../tags/pages';
import type { PublicTag } from '../tags/pages';

const UNKNOWN_CODES: Allowance = { max: 60, window: 10 * MINUTE };

/**
 * Every way to a tag by its code comes through here. A network that keeps guessing is refused
 * real codes too, or the difference would tell it which are real. With a null `network`, the
 * caller has shown that it already knows this tag.
 */
export async function findTagByCode(
  services: Services,
  shortCode: string | null,
  network: string | null,
): Promise<PublicTag> {
  const { db, keys } = services;
  const tag = shortCode === null ? null : await findPublicTag(db, shortCode);
  if (network !== null) {
    const now = services.now();
    const guesses = { scope: 'guesses', key: keys.digest(`guesses ${network}`) };
    const until =
      (await usedUpUntil(db, guesses, UNKNOWN_CODES, now)) ??
      (tag ? null : await db.write((tx) => spend(tx, guesses, UNKNOWN_CODES, now)));
    if (until) throw rateLimited('Too many unknown codes were tried.', until - now);
  }
  if (!tag) throw inactiveTag();
  return tag;
}
