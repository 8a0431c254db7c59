import type { TypedCode } from '@qr-tag/core/account';
import type { ServerInfo, SignedIn } from '@qr-tag/core/wire';
import { currentLanguage } from '@/locales';
import { forgetAwaitedCode } from '@/services/session/awaited-code';
import { claimsOf } from '@/services/session/claims';
import { giveUpToken } from '@/services/session/revocation';
import { userReceived } from './account';
import { api } from './api';
import type { AppThunk } from './index';
import { selectToken, sessionEnded, tokenReceived } from './session';

const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    getServerInfo: build.query<ServerInfo, void>({ query: () => '/info' }),
    verifyMail: build.mutation<SignedIn, { token: string } | TypedCode>({
      query: (proof) => ({
        url: '/auth/verify',
        method: 'POST',
        data: { ...proof, language: currentLanguage() },
      }),
    }),
    refreshSession: build.mutation<SignedIn, void>({
      query: () => ({ url: '/auth/refresh', method: 'POST' }),
    }),
  }),
});

export const { useGetServerInfoQuery, useVerifyMailMutation } = authApi;

/** Takes the answer of any sign-in route, and ends the sign-in that it replaces. */
export const startSession =
  ({ token, user }: SignedIn): AppThunk =>
  (dispatch, getState) => {
    const previousToken = selectToken(getState());
    const previous = claimsOf(previousToken);
    if (previousToken && previous.sub !== user.id) dispatch(sessionEnded());
    dispatch(userReceived(user));
    dispatch(tokenReceived(token));
    if (previous.sid === claimsOf(token).sid) return;
    giveUpToken(previousToken);
    forgetAwaitedCode('signIn');
  };

export const renewSession = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const token = selectToken(getState());
  const { data } = await dispatch(authApi.endpoints.refreshSession.initiate());
  if (data && token === selectToken(getState())) dispatch(startSession(data));
};

/** The device forgets the owner at once, without waiting for the network. */
export const signOut = (): AppThunk => (dispatch, getState) => {
  const token = selectToken(getState());
  dispatch(sessionEnded());
  giveUpToken(token);
};
