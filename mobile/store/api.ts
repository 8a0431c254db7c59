import { createApi } from '@reduxjs/toolkit/query/react';
import type { BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { isAxiosError } from 'axios';
import type { AxiosRequestConfig } from 'axios';
import { failureOf } from '@/services/api/failure';
import type { Failure } from '@/services/api/failure';
import { bearer, http } from '@/services/api/http';
import { sessionEnded } from './session';
import type { SessionState } from './session';

/** A path to GET, or an axios request such as `{url, method: 'PATCH', data}`. */
type Request = string | Omit<AxiosRequestConfig, 'headers'>;

const baseQuery: BaseQueryFn<Request, unknown, Failure> = async (request, store) => {
  const session = (): SessionState => (store.getState() as { session: SessionState }).session;
  const { token } = session();
  try {
    const { data } = await http.request({
      ...(typeof request === 'string' ? { url: request } : request),
      headers: bearer(token),
      signal: store.signal,
    });
    return { data };
  } catch (error) {
    // A late refusal of an earlier token says nothing about the current one.
    const refused = isAxiosError(error) && error.response?.status === 401;
    if (refused && token && token === session().token) store.dispatch(sessionEnded());
    return { error: failureOf(error) };
  }
};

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
