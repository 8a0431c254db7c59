import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { onceAppInUse } from '@/services/push/attention';
import { useMarkTagSeenMutation } from '@/store/scans-api';

/** Tells the server that the owner has looked at a tag, which ends the slowing of its emails. */
export function useMarkTagSeen(tagId: string): void {
  const isFocused = useIsFocused();
  const [markSeen] = useMarkTagSeenMutation();
  useEffect(
    () => (isFocused ? onceAppInUse(() => void markSeen(tagId)) : undefined),
    [isFocused, markSeen, tagId],
  );
}
