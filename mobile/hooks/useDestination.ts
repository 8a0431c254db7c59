import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { forgetDestination, readDestination } from '@/services/storage/destination';
import { requestAsOwner } from '@/store/api';
import { useAppStore } from '@/store/hooks';

/** After signing in, opens the chat or tag that was asked for, unless it is another account's. */
export function useDestination(): void {
  const store = useAppStore();
  const isOnList = usePathname() === '/';
  // On a slow network the owner may have moved on by the time the answer comes.
  const open = useEffectEvent((path: string) => isOnList && router.push(path));
  useEffect(() => {
    const path = readDestination();
    forgetDestination();
    if (!path) return;
    // A chat's or tag's screen has the same path as its record.
    requestAsOwner(store, { url: path }).then(
      () => open(path),
      () => {},
    );
  }, [store]);
}
