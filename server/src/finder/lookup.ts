import { MINUTE } from '@qr-tag/core/limits';
import { rateLimited } from '../errors';
import { Allowance } from '../limits/counters';
import type { Services } from '../services';
import { findPublicTag, inactiveTag } from '../tags/pages';
import type { PublicTag } from '../tags/pages';

const UNKNOWN_CODES = new Allowance({ max: 60, window: 10 * MINUTE });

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
  const now = services.now();
  const guesses =
    network === null ? null : { scope: 'guesses', key: keys.digest(`guesses ${network}`) };
  const [tag, refusedUntil] = await Promise.all([
    shortCode === null ? null : findPublicTag(db, shortCode),
    guesses && UNKNOWN_CODES.usedUpUntil(db, guesses, now),
  ]);
  const until =
    refusedUntil ??
    (guesses && !tag
      ? await db.write((tx) => UNKNOWN_CODES.spend(tx, guesses, now), [guesses.key])
      : null);
  if (until) throw rateLimited('Too many unknown codes were tried.', until - now);
  if (!tag) throw inactiveTag();
  return tag;
}
