import { useSyncExternalStore } from 'react';
import { readClock, watchClock } from '@/services/clock';

/** The time to the minute, for texts such as "4 min ago". */
export function useNow(): number {
  return useSyncExternalStore(watchClock, readClock).now;
}
