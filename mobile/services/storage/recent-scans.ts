import type { Scan } from '@qr-tag/core/model';
import { readCache, removeCache, writeCache } from './cache';

const keyOf = (tagId: string): string => `scans:${tagId}`;

export const readRecentScans = (tagId: string): Scan[] | undefined => readCache(keyOf(tagId));
export const writeRecentScans = (tagId: string, scans: Scan[]): void =>
  writeCache(keyOf(tagId), scans);
export const forgetRecentScans = (tagId: string): void => removeCache(keyOf(tagId));
