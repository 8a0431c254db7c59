import { createApi } from '@reduxjs/toolkit/query/react';
import type { BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { isAxiosError } from 'axios';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import { failureOf } from '@/services/api/failure';
import type { Setback } from '@/services/api/failure';
import { bearer, http } from '@/services/api/http';
import { sessionEnded } from './session';
import type { SessionState } from './session';

/** A path to GET, or an axios request such as `{url, method: 'PATCH', data}`. */
type Request = string | Omit<AxiosRequestConfig, 'headers'>;

interface Store {
  getState(): unknown;
  dispatch(action: ReturnType<typeof sessionEnded>): unknown;
}

/** Sends a request with the owner's token. A refusal of that token signs the owner out. */
export async function requestAsOwner<Data>(
  store: Store,
  request: Exclude<Request, string>,
): Promise<AxiosResponse<Data>> {
  const session = (): SessionState => (store.getState() as { session: SessionState }).session;
  const { token } = session();
  try {
    return await http.request<Data>({ ...request, headers: bearer(token) });
  } catch (error) {
    // A late refusal of an earlier token says nothing about the current one.
    const refused = isAxiosError(error) && error.response?.status === 401;
    if (refused && token && token === session().token) store.dispatch(sessionEnded());
    throw error;
  }
}

const baseQuery: BaseQueryFn<Request, unknown, Setback> = (request, store) =>
  requestAsOwner(store, {
    ...(typeof request === 'string' ? { url: request } : request),
    signal: store.signal,
  }).then(
    ({ data }) => ({ data }),
    (error: unknown) => ({ error: failureOf(error) }),
  );

/**
 * Each feature adds its routes with `injectEndpoints`. Invalidating `Account` re-reads the user
 * and the contact details, and `Tag` the whole tag list.
 */
export const api = createApi({
  baseQuery,
  tagTypes: ['Account', 'Tag', 'Scan', 'Chat'],
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
