import type { ScanList } from '@qr-tag/core/wire';
import { api } from './api';
import { BY_CURSOR } from './paging';

export const { useListScansInfiniteQuery, useMarkTagSeenMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    listScans: build.infiniteQuery<ScanList, string, string | null>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg: tagId, pageParam: cursor }) => ({
        url: `/tags/${encodeURIComponent(tagId)}/scans`,
        params: { cursor },
      }),
      providesTags: (_scans, _error, id) => [{ type: 'Scan', id }],
    }),
    markTagSeen: build.mutation<void, string>({
      query: (tagId) => ({ url: `/tags/${encodeURIComponent(tagId)}/seen`, method: 'POST' }),
    }),
  }),
});
