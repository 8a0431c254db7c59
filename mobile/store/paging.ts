/** How every long list of the API pages, for `build.infiniteQuery`. */
export const BY_CURSOR = {
  initialPageParam: null as string | null,
  getNextPageParam: ({ next }: { next: string | null }): string | null => next,
};
