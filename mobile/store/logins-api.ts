import type { LoginList } from '@qr-tag/core/account';
import { claimsOf } from '@/services/session/claims';
import { api } from './api';
import { useAppSelector } from './hooks';
import { selectToken } from './session';

const loginsApi = api.injectEndpoints({
  endpoints: (build) => ({
    // Each sign-in has a list of its own, since the list says which one is asking.
    getLogins: build.query<LoginList, { sid?: string }>({
      query: () => '/me/logins',
      providesTags: ['Account'],
    }),
    /** Without an id, it signs out every device but this one. */
    endLogins: build.mutation<void, { id?: string }>({
      query: ({ id }) => ({
        url: id ? `/me/logins/${id}` : '/me/logins',
        method: 'DELETE',
        // A device that is not found is signed out already, which is what was asked for.
        validateStatus: (status) => status === 204 || status === 404,
      }),
      invalidatesTags: ['Account'],
    }),
  }),
});

export const { useEndLoginsMutation } = loginsApi;

export function useLogins() {
  const { sid } = claimsOf(useAppSelector(selectToken));
  const query = loginsApi.useGetLoginsQuery({ sid }, { refetchOnMountOrArgChange: true });
  return { logins: query.currentData?.logins, error: query.error, reread: query.refetch };
}
