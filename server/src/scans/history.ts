import type { Scan } from '@qr-tag/core/model';
import type { ScanList } from '@qr-tag/core/wire';
import type { Executor, Transaction } from '../db/database';
import { toIso } from '../db/tables';
import type { Row } from '../db/tables';
import { PAGE_SIZE, pageOf } from '../http/paging';

export const SCAN_CURSOR = /^\d{1,15}\.\d{1,9}$/;

export function toScan({ tagId, seq, at, city, country, chatId, again }: Row<'scans'>): Scan {
  const id = `${tagId}-${seq}`;
  return { id, tagId, at: toIso(at), city, country, again: again === 1, sessionId: chatId };
}

export async function listScans(
  db: Executor,
  tagId: string,
  cursor: string | null,
): Promise<ScanList> {
  const [at = Number.MAX_SAFE_INTEGER, seq = 0] = cursor?.split('.').map(Number) ?? [];
  const found = await db
    .selectFrom('scans')
    .selectAll()
    .where('tagId', '=', tagId)
    .where((eb) => eb(eb.refTuple('at', 'seq'), '<', eb.tuple(at, seq)))
    .orderBy('at', 'desc')
    .orderBy('seq', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const { items, next } = pageOf(found, (last) => `${last.at}.${last.seq}`);
  return { scans: items.map(toScan), next };
}

export async function linkScanToChat(
  tx: Transaction,
  tagId: string,
  at: number,
  chatId: string,
): Promise<void> {
  await tx
    .updateTable('scans')
    .set({ chatId })
    .where('tagId', '=', tagId)
    .where('at', '=', at)
    .where(
      'seq',
      '=',
      tx
        .selectFrom('scans')
        .select('seq')
        .where('tagId', '=', tagId)
        .where('at', '=', at)
        .where('chatId', 'is', null)
        .limit(1),
    )
    .execute();
}
