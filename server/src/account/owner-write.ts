import { isOverdue } from './plan';
import { lapse } from './lapse';
import type { Transaction } from '../db/database';
import type { Row } from '../db/tables';
import { signedOut } from '../errors';
import type { Services } from '../services';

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
    const owner = await tx
      .updateTable('users')
      .set((eb) => ({ saveCount: eb('saveCount', '+', 1) }))
      .where('id', '=', ownerId)
      .where('deletedAt', 'is', null)
      .returningAll()
      .executeTakeFirst();
    if (!owner) throw signedOut();
    const now = services.now();
    return work(tx, isOverdue(owner, now) ? await lapse(tx, owner, now) : owner, now);
  });
}
