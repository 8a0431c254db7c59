import type { Scan } from '@qr-tag/core/model';
import type { ScanList } from '@qr-tag/core/wire';
import { serverCopies } from '@/services/storage/shelves';

export const scansKey = (tagId: string): string => `scans:${tagId}`;

/** A tag's latest scans as they were last read. `keeper.ts` fills them. */
export function keptScans(tagId: string): Scan[] | undefined {
  return serverCopies.read<ScanList>(scansKey(tagId))?.scans;
}
