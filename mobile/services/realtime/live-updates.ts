import { DEFAULT_TIMING } from '@qr-tag/core/chat/timing';
import { AppState } from 'react-native';
import { watchConnectivity } from '@/services/network/connectivity';
import type { AppStore } from '@/store';
import { api } from '@/store/api';
import { heedRefusal } from '@/store/session';
import { cacheUpdates } from './cache-updates';
import { onForeground } from './foreground';
import { openOwnerSocket, ownerSocket } from './owner-socket';

/** Keeps the store in step with the server. Returns the function that stops it. */
export function startLiveUpdates(store: AppStore, token: string): () => void {
  const cache = cacheUpdates(store);
  const isDown = (): boolean => ownerSocket.state() === 'down';
  // Some networks let HTTP through and no socket.
  function pollWhileDown(pause: number, read: () => void): () => void {
    const timer = setInterval(
      () => isDown() && AppState.currentState !== 'background' && read(),
      pause,
    );
    return () => clearInterval(timer);
  }
  const stops = [
    pollWhileDown(DEFAULT_TIMING.poll, () => store.dispatch(api.util.invalidateTags(['Chat']))),
    pollWhileDown(DEFAULT_TIMING.longestRetry, cache.rereadAll),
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
