import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import { watchConnectivity } from '@/services/network/connectivity';
import { createAppStore } from '@/store';
import { api } from '@/store/api';

export function StoreProvider({ children }: { children: ReactNode }) {
  const [store] = useState(createAppStore);
  useEffect(
    () =>
      watchConnectivity((online) => {
        if (online === store.getState().api.config.online) return;
        store.dispatch(online ? api.internalActions.onOnline() : api.internalActions.onOffline());
      }),
    [store],
  );
  return <Provider store={store}>{children}</Provider>;
}
