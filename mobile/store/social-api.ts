import type { SignedIn } from '@qr-tag/core/wire';
import { askProviderForIdToken } from '@/services/social/openid';
import type { SocialProvider } from '@/services/social/openid';
import { api } from './api';
import { startSession } from './auth';
import type { AppThunk } from './index';

const { createNonce, verifyIdToken } = api.injectEndpoints({
  endpoints: (build) => ({
    createNonce: build.mutation<{ nonce: string }, void>({
      query: () => ({ url: '/auth/nonce', method: 'POST' }),
    }),
    verifyIdToken: build.mutation<SignedIn, string>({
      query: (idToken) => ({ url: '/auth/social', method: 'POST', data: { idToken } }),
    }),
  }),
}).endpoints;

export const signInWith =
  (provider: SocialProvider): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const { nonce } = await dispatch(createNonce.initiate()).unwrap();
    const idToken = await askProviderForIdToken(provider, nonce);
    if (idToken) dispatch(startSession(await dispatch(verifyIdToken.initiate(idToken)).unwrap()));
  };
