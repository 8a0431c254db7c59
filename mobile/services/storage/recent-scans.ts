import type { Scan } from '@qr-tag/core/model';
import { serverCopies } from './shelves';

const keyOf = (tagId: string): string => `viewed-scans:${tagId}`;

export const readRecentScans = (tagId: string): Scan[] | undefined =>
  serverCopies.read(keyOf(tagId));
export const writeRecentScans = (tagId: string, scans: Scan[]): void =>
  serverCopies.write(keyOf(tagId), scans);
export const forgetRecentScans = (tagId: string): void => serverCopies.remove(keyOf(tagId));
