import { DAY } from '@qr-tag/core/limits';
import { sql } from 'kysely';
import type { Services } from '../services';
import { PLACE_LASTS } from './places';

const KEEP_EMPTY_FOR = 7 * DAY;
const AT_ONCE = 500;

/** Forgets networks that count no more, and removes abandoned chats. True when more may be left. */
export function sweepChats(services: Services): Promise<boolean> {
  const now = services.now();
  return services.db.write(async (tx) => {
    const some = tx.selectFrom('chats').select('id').limit(AT_ONCE).forUpdate().skipLocked();
    const expired = some
      .where('networkKey', 'is not', null)
      .where('placedAt', '<=', now - PLACE_LASTS.written);
    const forgotten = await tx
      .updateTable('chats')
      .set({ networkKey: null })
      .where('id', 'in', expired)
      .returning('id')
      .execute();

    const abandoned = // Its token may be the browser's only way back to its other chats.
      some
        .where('lastSeq', '=', sql.lit(0))
        .where('createdAt', '<=', now - KEEP_EMPTY_FOR)
        .where('status', '=', 'open').where(sql<boolean>`not exists (select 1 from chats other
        where other."firstChatId" = chats."firstChatId" and other.id <> chats.id)`);
    const removed = await tx
      .deleteFrom('chats')
      .where('id', 'in', abandoned)
      .returning(['id', 'tagId'])
      .execute();
    if (removed.length > 0) {
      await tx
        .updateTable('scans')
        .set({ chatId: null })
        .where(
          'tagId',
          'in',
          removed.map(({ tagId }) => tagId),
        )
        .where(
          'chatId',
          'in',
          removed.map(({ id }) => id),
        )
        .execute();
    }
    return Math.max(forgotten.length, removed.length) >= AT_ONCE;
  });
}
