import { useEffect } from 'react';
import { keepOfflineCopies } from '@/services/offline/keeper';
import { selectUser } from '@/store/account';
import { useAppSelector, useAppStore } from '@/store/hooks';

export function useOfflineCopies(): void {
  const store = useAppStore();
  const ownerId = useAppSelector((state) => selectUser(state)?.id);
  useEffect(() => (ownerId ? keepOfflineCopies(store, ownerId) : undefined), [store, ownerId]);
}
