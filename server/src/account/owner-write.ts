import { isOverdue } from '../billing/plan';
import { lapse } from '../billing/lapse';
import type { Transaction } from '../db/database';
import { query } from '../db/query';
import type { Row } from '../db/tables';
import { signedOut } from '../errors';
import type { Services } from '../services';

const lockOwner = query((db, { id }: { id: string }) =>
  db
    .updateTable('users')
    .set((eb) => ({ saveCount: eb('saveCount', '+', 1) }))
    .where('id', '=', id)
    .returningAll(),
);

/**
 * A write to an account, its plan or its tags. One runs at a time per owner, so limits hold
 * under parallel requests, and it starts from the plan as it stands now.
 */
export function writeAsOwner<Result>(
  services: Services,
  ownerId: string,
  work: (tx: Transaction, owner: Row<'users'>, now: number) => Promise<Result>,
): Promise<Result> {
  return services.db.write(async (tx) => {
    const [owner] = await lockOwner(tx, { id: ownerId });
    if (!owner) throw signedOut();
    const now = services.now();
    return work(tx, isOverdue(owner, now) ? await lapse(tx, owner, now) : owner, now);
  });
}
