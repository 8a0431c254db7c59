import { router } from 'expo-router';
import { useEffect } from 'react';
import { forgetDestination, readDestination } from '@/services/storage/destination';
import { requestAsOwner } from '@/store/api';
import { useAppStore } from '@/store/hooks';

/** After signing in, opens the chat or tag that was asked for, unless it is another account's. */
export function useDestination(): void {
  const store = useAppStore();
  useEffect(() => {
    const path = readDestination();
    forgetDestination();
    if (!path) return;
    // A chat's or tag's screen has the same path as its record.
    requestAsOwner(store, { url: path }).then(
      () => router.push(path),
      () => {},
    );
  }, [store]);
}
