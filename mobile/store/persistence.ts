import type { Middleware } from '@reduxjs/toolkit';
import { clearCache, readCache, writeCache } from '@/services/storage/cache';
import { readToken, writeToken } from '@/services/storage/token';
import type { RootState } from './index';
import { sessionEnded } from './session';

export function restoreState(): Partial<RootState> {
  const token = readToken();
  if (!token) return {};
  const tags = readCache<RootState['tags']>('tags');
  return {
    session: { token },
    account: readCache<RootState['account']>('account'),
    // Turns count the requests of one run.
    tags: tags && { ...tags, turns: {} },
  };
}

/** Mirrors the token, the account and the tags to the device. */
export const persistence: Middleware = (store) => (next) => (action) => {
  const before: RootState = store.getState();
  const result = next(action);
  const { session, account, tags }: RootState = store.getState();
  if (session.token !== before.session.token) writeToken(session.token);
  if (sessionEnded.match(action)) {
    clearCache();
    return result;
  }
  if (account !== before.account) writeCache('account', account);
  if (tags.byId !== before.tags.byId || tags.complete !== before.tags.complete) {
    writeCache('tags', tags);
  }
  return result;
};
