import type { Middleware } from '@reduxjs/toolkit';
import { claimsOf } from '@/services/session/claims';
import { forgetOwner, serverCopies } from '@/services/storage/shelves';
import { readToken, writeToken } from '@/services/storage/token';
import type { RootState } from './index';
import { sessionEnded } from './session';

export function restoreState(): Partial<RootState> {
  const token = readToken();
  if (!token) return {};
  const account = serverCopies.read<RootState['account']>('account');
  // Someone else can have signed in during a run in which the keychain kept these files shut.
  if (account?.user && account.user.id !== claimsOf(token).sub) {
    forgetOwner();
    return { session: { token } };
  }
  const tags = serverCopies.read<RootState['tags']>('tags');
  return {
    session: { token },
    account,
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
    forgetOwner();
    return result;
  }
  if (account !== before.account) serverCopies.write('account', account);
  if (tags.byId !== before.tags.byId || tags.complete !== before.tags.complete) {
    serverCopies.write('tags', tags);
  }
  return result;
};
