import type { ProfileEdit, TypedCode } from '@qr-tag/core/account';
import type { User } from '@qr-tag/core/model';
import type { Dispatch } from '@reduxjs/toolkit';
import { userReceived } from './account';
import { api } from './api';

async function keepAnswer(
  _sent: unknown,
  request: { dispatch: Dispatch; queryFulfilled: Promise<{ data: User }> },
): Promise<void> {
  const answer = await request.queryFulfilled.catch(() => null);
  if (answer) request.dispatch(userReceived(answer.data));
}

export const profileApi = api.injectEndpoints({
  endpoints: (build) => ({
    editProfile: build.mutation<User, ProfileEdit>({
      query: (data) => ({ url: '/me', method: 'PATCH', data }),
      onQueryStarted: keepAnswer,
    }),
    confirmEmail: build.mutation<User, TypedCode>({
      query: (data) => ({ url: '/me/email/verify', method: 'POST', data }),
      onQueryStarted: keepAnswer,
      // After a lost answer, only reading the account again shows whether the address changed.
      invalidatesTags: ['Account'],
    }),
  }),
});

export const { useEditProfileMutation, useConfirmEmailMutation } = profileApi;
