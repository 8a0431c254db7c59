import { useMemo } from 'react';
import { localBilling } from '@/services/billing/local-billing';
import type { BillingService } from '@/services/billing/types';
import { useAppStore } from '@/store/hooks';

export function useBilling(): BillingService {
  const store = useAppStore();
  return useMemo(() => localBilling(store), [store]);
}
