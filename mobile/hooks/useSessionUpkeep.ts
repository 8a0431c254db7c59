import { DAY, HOUR, MINUTE, SECOND } from '@qr-tag/core/limits';
import { useEffect } from 'react';
import { watchConnectivity } from '@/services/network/connectivity';
import { onForeground } from '@/services/realtime/foreground';
import { claimsOf } from '@/services/session/claims';
import { sendRevocations } from '@/services/session/revocation';
import { watchToken } from '@/services/storage/token';
import type { AppStore } from '@/store';
import { renewSession } from '@/store/auth';
import { useAppStore } from '@/store/hooks';
import { tokenIn, tokenReceived } from '@/store/session';

// Tokens last 30 days. Owners open the app seldom, so most visits should extend them.
const RENEW_WITHIN = 25 * DAY;

function renewIfDue(store: AppStore): void {
  const token = tokenIn(store);
  const timeLeft = (claimsOf(token).exp ?? 0) * SECOND - Date.now();
  if (token && timeLeft < RENEW_WITHIN) void store.dispatch(renewSession());
}

function followOtherTab(store: AppStore, token: string | null): void {
  const own = tokenIn(store);
  if (token === own) return;
  if (token && claimsOf(token).sub === claimsOf(own).sub) store.dispatch(tokenReceived(token));
  // Only a browser has tabs. This one starts over, away from the last owner's tag or chat.
  else window.location.replace(`${process.env.EXPO_BASE_URL}/`);
}

/** Does the work now, at each interval, and whenever the app returns to the front. */
function keepDoing(work: () => void, interval: number): () => void {
  work();
  const timer = setInterval(work, interval);
  const stopWatching = onForeground(work);
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}

/** Renews the token early, revokes those given up, and follows the browser's other tabs. */
export function useSessionUpkeep(): void {
  const store = useAppStore();
  useEffect(() => keepDoing(() => renewIfDue(store), HOUR), [store]);
  useEffect(() => keepDoing(sendRevocations, MINUTE), []);
  useEffect(() => watchConnectivity((online) => online && sendRevocations()), []);
  useEffect(() => watchToken((token) => followOtherTab(store, token)), [store]);
}
