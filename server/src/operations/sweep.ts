import { rows } from '../db/query';
import type { Services } from '../services';

const BATCH = 500;

/** Removes expired links, logins and counters, a little at a time. True when more may be left. */
export function sweepExpired(services: Services): Promise<boolean> {
  const now = services.now();
  return services.db.write(async (tx) => {
    for (const table of ['oneTimeTokens', 'logins'] as const) {
      await rows(tx, (db) => db.deleteFrom(table).where('expiresAt', '<=', now));
    }
    const swept = await rows(tx, (db) =>
      db
        .deleteFrom('counters')
        .where((eb) =>
          eb(
            eb.refTuple('scope', 'key'),
            'in',
            db
              .selectFrom('counters')
              .select(['scope', 'key'])
              .where('expiresAt', '<=', now)
              .limit(BATCH)
              .forUpdate()
              .skipLocked()
              .$asTuple('scope', 'key'),
          ),
        )
        .returning('count'),
    );
    return swept.length === BATCH;
  });
}
