import type { User } from '@qr-tag/core/model';
import type { ProfileEdit } from '@qr-tag/core/schemas';
import { userReceived } from './account';
import { api } from './api';

export const profileApi = api.injectEndpoints({
  endpoints: (build) => ({
    editProfile: build.mutation<User, ProfileEdit>({
      query: (data) => ({ url: '/me', method: 'PATCH', data }),
      async onQueryStarted(_edit, { dispatch, queryFulfilled }) {
        const answer = await queryFulfilled.catch(() => null);
        if (answer) dispatch(userReceived(answer.data));
      },
    }),
    deleteAccount: build.mutation<void, void>({ query: () => ({ url: '/me', method: 'DELETE' }) }),
  }),
});

export const { useEditProfileMutation, useDeleteAccountMutation } = profileApi;
