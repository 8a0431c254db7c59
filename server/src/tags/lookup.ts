import { MINUTE } from '@qr-tag/core/limits';
import { batched } from '../db/batches';
import type { Executor } from '../db/database';
import { rateLimited, refusal } from '../errors';
import { Allowance, readTallies } from '../limits/counters';
import type { Counter } from '../limits/counters';
import type { Services } from '../services';
import { findPublicTags, inactiveTag } from './pages';
import type { PublicTag } from './pages';

const UNKNOWN_CODES = new Allowance({ max: 60, window: 10 * MINUTE });

const lookUp = batched(
  async ({ db, now }: Services, asked: { shortCode: string; guesses: Counter | null }[]) => {
    const codes = asked.map(({ shortCode }) => shortCode);
    const counters = asked.flatMap(({ guesses }) => guesses ?? []);
    const [tags, tallyOf] = await Promise.all([
      findPublicTags(db, 'shortCode', codes),
      readTallies(db, counters),
    ]);
    return asked.map(({ shortCode, guesses }) => ({
      tag: tags.get(shortCode),
      refusedUntil: guesses && UNKNOWN_CODES.usedUpUntil(tallyOf(guesses), now()),
    }));
  },
);

async function wasIssued(db: Executor, shortCode: string): Promise<boolean> {
  const issued = db.selectFrom('issuedCodes').selectAll().where('shortCode', '=', shortCode);
  return (await issued.executeTakeFirst()) !== undefined;
}

/**
 * Every way to a tag by its code comes through here. A network that keeps guessing is refused
 * real codes too, or the difference would tell it which are real. A deleted tag's code and a slip
 * that is no code are not guesses. With a null `network`, the caller has shown that it already
 * knows this tag.
 */
export async function findTagByCode(
  services: Services,
  shortCode: string | null,
  network: string | null,
): Promise<PublicTag> {
  if (shortCode === null) throw refusal('not_found', 'A code has 8 letters and digits.');
  const { db, keys, now } = services;
  const guesses =
    network === null ? null : { scope: 'guesses', key: keys.digest(`guesses ${network}`) };
  const { tag, refusedUntil } = await lookUp(services, { shortCode, guesses });
  const until =
    refusedUntil ??
    (guesses && !tag && !(await wasIssued(db, shortCode))
      ? await db.write((tx) => UNKNOWN_CODES.spend(tx, guesses, now()))
      : null);
  if (until) throw rateLimited('Too many unknown codes were tried.', until - now());
  if (!tag) throw inactiveTag();
  return tag;
}
