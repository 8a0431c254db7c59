import { SECOND } from '@qr-tag/core/limits';
import type { ChatList } from '@qr-tag/core/wire';
import { serverCopies } from '@/services/storage/shelves';
import type { AppStore } from '@/store';
import { selectUser } from '@/store/account';
import { api, requestAsOwner } from '@/store/api';
import { selectTags } from '@/store/tags';
import { CHATS_KEY } from './chats';
import { wantedCopies } from './wanted';
import type { WantedCopy } from './wanted';

const STAMPS_KEY = 'stamps';
/** The screens read first, and a burst of changes shares one round. */
const PAUSE = SECOND / 2;

// The list screen's own query would be read again with every page that it was ever scrolled to.
const { latestChats } = api.injectEndpoints({
  endpoints: (build) => ({
    latestChats: build.query<ChatList, void>({ query: () => '/chats', providesTags: ['Chat'] }),
  }),
}).endpoints;

/**
 * Keeps the device's copies of chats and scans fresh, also for those that the owner has not opened.
 * Returns the function that stops it.
 */
export function keepOfflineCopies(store: AppStore, ownerId: string): () => void {
  const selectList = latestChats.select();
  let list: ChatList | undefined;
  let listReadAt: number | undefined;
  let tags = selectTags(store.getState());
  let nextRound: ReturnType<typeof setTimeout> | undefined;
  let rounds = Promise.resolve();
  // A late answer must not be written to a device that signing out has wiped.
  const isSignedIn = (): boolean => selectUser(store.getState())?.id === ownerId;

  async function refresh(wanted: WantedCopy[]): Promise<void> {
    const stamps = serverCopies.read<Record<string, string>>(STAMPS_KEY) ?? {};
    for (const key of Object.keys(stamps)) {
      if (wanted.some((copy) => copy.key === key)) continue;
      serverCopies.remove(key);
      delete stamps[key];
      serverCopies.write(STAMPS_KEY, stamps);
    }
    for (const { key, url, stamp } of wanted) {
      if (stamps[key] === stamp) continue;
      const { data } = await requestAsOwner(store, { url });
      if (!isSignedIn()) return;
      stamps[key] = stamp;
      serverCopies.write(key, data);
      serverCopies.write(STAMPS_KEY, stamps);
    }
  }

  function startRound(): void {
    nextRound = undefined;
    rounds = rounds
      .then(() => (list && isSignedIn() ? refresh(wantedCopies(list.chats, tags)) : undefined))
      // The older copies stay. The list is read again on reconnecting, which starts a new round.
      .catch(() => {});
  }

  const stopWatching = store.subscribe(() => {
    const state = store.getState();
    const { data, fulfilledTimeStamp } = selectList(state);
    if (!data || (fulfilledTimeStamp === listReadAt && selectTags(state) === tags)) return;
    if (data !== list) serverCopies.write(CHATS_KEY, data.chats);
    list = data;
    listReadAt = fulfilledTimeStamp;
    tags = selectTags(state);
    nextRound ??= setTimeout(startRound, PAUSE);
  });
  const reading = store.dispatch(latestChats.initiate());

  return () => {
    stopWatching();
    reading.unsubscribe();
    clearTimeout(nextRound);
  };
}
