import { emailCounter } from '../auth/one-time-tokens';
import { rows } from '../db/query';
import type { Services } from '../services';
import { eraseTags } from '../tags/deletion';
import { writeAsOwner } from './owner-write';

export function deleteAccount(services: Services, ownerId: string): Promise<void> {
  return writeAsOwner(services, ownerId, async (tx, { email }) => {
    await eraseTags(tx, ownerId, null);
    await rows(tx, (db) => db.deleteFrom('users').where('id', '=', ownerId));
    if (email) {
      const { scope, key } = emailCounter(services, email);
      await rows(tx, (db) => db.deleteFrom('oneTimeTokens').where('email', '=', email));
      await rows(tx, (db) =>
        db.deleteFrom('counters').where('scope', '=', scope).where('key', '=', key),
      );
    }
    tx.tell({ dismiss: `owner:${ownerId}` });
  });
}
