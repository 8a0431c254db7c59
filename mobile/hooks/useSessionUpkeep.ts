import { DAY, HOUR, SECOND } from '@qr-tag/core/limits';
import { reloadAppAsync } from 'expo';
import { jwtDecode } from 'jwt-decode';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { watchToken } from '@/services/storage/token';
import { selectUser } from '@/store/account';
import { renewSession } from '@/store/auth';
import { useAppStore } from '@/store/hooks';
import { restoreState } from '@/store/persistence';
import { selectToken, tokenReceived } from '@/store/session';

// Tokens last 30 days. Owners open the app seldom, so most visits should extend them.
const RENEW_WITHIN = 25 * DAY;

function expiresSoon(token: string): boolean {
  try {
    return (jwtDecode(token).exp ?? 0) * SECOND - Date.now() < RENEW_WITHIN;
  } catch {
    return true;
  }
}

/** Renews the token early, and follows a sign-in or sign-out in another browser tab. */
export function useSessionUpkeep(): void {
  const store = useAppStore();

  useEffect(() => {
    const renewIfDue = (): void => {
      const token = selectToken(store.getState());
      if (token && expiresSoon(token)) void store.dispatch(renewSession());
    };
    renewIfDue();
    const timer = setInterval(renewIfDue, HOUR);
    const onResume = AppState.addEventListener('change', (state) => {
      if (state === 'active') renewIfDue();
    });
    return () => {
      clearInterval(timer);
      onResume.remove();
    };
  }, [store]);

  useEffect(
    () =>
      watchToken((token) => {
        const state = store.getState();
        if (token === selectToken(state)) return;
        const sameOwner = restoreState().account?.user?.id === selectUser(state)?.id;
        if (token && sameOwner) store.dispatch(tokenReceived(token));
        else void reloadAppAsync();
      }),
    [store],
  );
}
