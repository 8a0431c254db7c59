import type { LapseEffects } from '@qr-tag/core/plans';
import { api } from './api';

export const { useGetLapseEffectsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    // Any save changes which tag stays editable, so the answer is not kept.
    getLapseEffects: build.query<LapseEffects, void>({
      query: () => '/billing/lapse',
      keepUnusedDataFor: 0,
    }),
  }),
});
