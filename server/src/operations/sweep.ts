import type { Counter } from '../limits/counters';
import type { Services } from '../services';

const COUNTERS_AT_ONCE = 2000;
const START: Counter = { scope: '', key: '' };

export function sweepSignIns({ db, now }: Services): Promise<void> {
  return db.write(async (tx) => {
    for (const table of ['oneTimeTokens', 'logins'] as const) {
      await tx.deleteFrom(table).where('expiresAt', '<=', now()).execute();
    }
  });
}

/**
 * Removes expired counters by walking through them all, a stretch at each call. That costs less
 * than an index of their times, which every scan would have to write. True until the walk's end.
 */
export function counterSweeper({ db, now }: Services): () => Promise<boolean> {
  let from = START;
  return async () => {
    const next = await db
      .selectFrom('counters')
      .select(['scope', 'key'])
      .where((eb) => eb(eb.refTuple('scope', 'key'), '>=', eb.tuple(from.scope, from.key)))
      .orderBy('scope')
      .orderBy('key')
      .limit(1)
      .offset(COUNTERS_AT_ONCE)
      .executeTakeFirst();
    await db.write((tx) =>
      tx
        .deleteFrom('counters')
        .where('expiresAt', '<=', now())
        .where((eb) => eb(eb.refTuple('scope', 'key'), '>=', eb.tuple(from.scope, from.key)))
        .$if(next !== undefined, (stretch) =>
          stretch.where((eb) =>
            eb(eb.refTuple('scope', 'key'), '<', eb.tuple(next!.scope, next!.key)),
          ),
        )
        .execute(),
    );
    from = next ?? START;
    return next !== undefined;
  };
}
