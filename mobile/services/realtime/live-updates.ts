import { MINUTE } from '@qr-tag/core/limits';
import { watchConnectivity } from '@/services/network/connectivity';
import type { AppStore } from '@/store';
import { heedRefusal } from '@/store/session';
import { cacheUpdates } from './cache-updates';
import { onForeground } from './foreground';
import { openOwnerSocket, ownerSocket } from './owner-socket';

/** Keeps the store in step with the server. Returns the function that stops it. */
export function startLiveUpdates(store: AppStore, token: string): () => void {
  const cache = cacheUpdates(store);
  const isDown = (): boolean => ownerSocket.state() === 'down';
  // Some networks let HTTP through and no socket.
  const poll = setInterval(() => isDown() && cache.rereadAll(), MINUTE);
  const stops = [
    () => clearInterval(poll),
    cache.stop,
    ownerSocket.close,
    ownerSocket.onFrame(cache.apply),
    ownerSocket.onState((state) => state === 'refused' && heedRefusal(store, token)),
    onForeground(ownerSocket.wake),
    watchConnectivity((online) => {
      // Either change is news to a socket that has not noticed it yet.
      if (online ? isDown() : ownerSocket.state() === 'live') ownerSocket.wake();
    }),
  ];
  openOwnerSocket(token);
  return () => stops.forEach((stop) => stop());
}
