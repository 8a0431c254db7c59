import { createApi } from '@reduxjs/toolkit/query/react';
import type { BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { isAxiosError } from 'axios';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import { failureOf } from '@/services/api/failure';
import type { Setback } from '@/services/api/failure';
import { bearer, http } from '@/services/api/http';
import { heedRefusal, tokenIn } from './session';
import type { SessionStore } from './session';

/** A path to GET, or an axios request such as `{url, method: 'PATCH', data}`. */
type Request = string | Omit<AxiosRequestConfig, 'headers'>;

/** Sends a request with the owner's token. A refusal of that token signs the owner out. */
export async function requestAsOwner<Data>(
  store: SessionStore,
  request: Exclude<Request, string>,
): Promise<AxiosResponse<Data>> {
  const token = tokenIn(store);
  try {
    return await http.request<Data>({ ...request, headers: bearer(token) });
  } catch (error) {
    if (isAxiosError(error) && error.response?.status === 401) heedRefusal(store, token);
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
