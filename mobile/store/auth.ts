import type { ServerInfo, SignedIn } from '@qr-tag/core/wire';
import { selectUser, userReceived } from './account';
import { api } from './api';
import type { AppThunk } from './index';
import { selectToken, sessionEnded, tokenReceived } from './session';

const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    getServerInfo: build.query<ServerInfo, void>({ query: () => '/info' }),
    requestLink: build.mutation<void, { email: string }>({
      query: (data) => ({ url: '/auth/email-link', method: 'POST', data }),
    }),
    verifyLink: build.mutation<SignedIn, { token: string }>({
      query: (data) => ({ url: '/auth/verify', method: 'POST', data }),
    }),
    refreshSession: build.mutation<SignedIn, void>({
      query: () => ({ url: '/auth/refresh', method: 'POST' }),
    }),
    revokeSession: build.mutation<void, void>({
      query: () => ({ url: '/auth/sign-out', method: 'POST' }),
    }),
  }),
});

export const { useGetServerInfoQuery, useRequestLinkMutation, useVerifyLinkMutation } = authApi;

/** Takes the answer of any sign-in route. Another owner's cache goes first. */
export const startSession =
  ({ token, user }: SignedIn): AppThunk =>
  (dispatch, getState) => {
    const previous = selectUser(getState());
    if (previous && previous.id !== user.id) dispatch(sessionEnded());
    dispatch(userReceived(user));
    dispatch(tokenReceived(token));
  };

export const renewSession = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const token = selectToken(getState());
  const { data } = await dispatch(authApi.endpoints.refreshSession.initiate());
  if (data && token === selectToken(getState())) dispatch(startSession(data));
};

/** The device forgets the owner even when the server cannot be told. */
export const signOut = (): AppThunk<Promise<void>> => async (dispatch) => {
  await dispatch(authApi.endpoints.revokeSession.initiate());
  dispatch(sessionEnded());
};
