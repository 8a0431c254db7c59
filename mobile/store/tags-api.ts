import type { Tag } from '@qr-tag/core/model';
import type { NewTag, TagEdit } from '@qr-tag/core/schemas';
import type { TagList } from '@qr-tag/core/wire';
import type { Dispatch } from '@reduxjs/toolkit';
import { failureOf } from '@/services/api/failure';
import { serverCopies } from '@/services/storage/shelves';
import { api } from './api';
import { listCompleted, selectTag, tagRemoved, tagsReceived } from './tags';
import type { TagsState } from './tags';

let lastTurn = 0;

export const nextTurn = (): number => ++lastTurn;

interface Lifecycle {
  dispatch: Dispatch;
  getState(): unknown;
  queryFulfilled: Promise<{ data: Tag }>;
}

/**
 * Stores the tag that a request answers with, or drops the one that the server no longer has.
 * A write takes its turn when it is answered: reads asked until then may have missed it.
 */
async function storeAnswer(lifecycle: Lifecycle, id?: string, readTurn?: number): Promise<void> {
  const { dispatch, queryFulfilled } = lifecycle;
  try {
    const { data } = await queryFulfilled;
    const known = selectTag(lifecycle.getState() as { tags: TagsState }, data.id);
    // A write's answer that was slow to come must not hide a change made elsewhere after it.
    if (readTurn === undefined && known && known.version > data.version) return;
    dispatch(tagsReceived({ tags: [data], turn: readTurn ?? nextTurn() }));
  } catch (rejection) {
    const { code } = failureOf((rejection as { error: unknown }).error);
    if (id && code === 'not_found') dispatch(tagRemoved(id));
  }
}

const tagPath = (id: string): string => `/tags/${encodeURIComponent(id)}`;

export const tagsApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Reads every page, so that every tag is there offline. Each shows as it arrives. */
    syncTags: build.query<null, void>({
      async queryFn(_none, { dispatch, signal }, _options, request) {
        const turn = nextTurn();
        let cursor: string | null = null;
        do {
          const { data, error } = await request({ url: '/tags', params: { cursor } });
          if (error) return { error };
          if (signal.aborted) return { data: null };
          const page = data as TagList;
          dispatch(tagsReceived({ tags: page.tags, turn }));
          cursor = page.next;
        } while (cursor);
        dispatch(listCompleted(turn));
        return { data: null };
      },
      providesTags: ['Tag'],
    }),
    // A query would join a request already under way, which may predate the change.
    rereadTag: build.mutation<Tag, string>({
      query: tagPath,
      onQueryStarted: (id, lifecycle) => storeAnswer(lifecycle, id, nextTurn()),
    }),
    createTag: build.mutation<Tag, NewTag>({
      query: (data) => ({ url: '/tags', method: 'POST', data }),
      onQueryStarted: (_tag, lifecycle) => storeAnswer(lifecycle),
    }),
    editTag: build.mutation<Tag, TagEdit & { id: string }>({
      query: ({ id, ...data }) => ({ url: tagPath(id), method: 'PATCH', data }),
      onQueryStarted: ({ id }, lifecycle) => storeAnswer(lifecycle, id),
    }),
    deleteTag: build.mutation<void, string>({
      query: (id) => ({ url: tagPath(id), method: 'DELETE' }),
      // Deleting one tag can unlock another.
      invalidatesTags: ['Tag', 'Chat'],
    }),
    /** The server's QR as a data URI. It never changes for a URL, so it is fetched once. */
    getQrImage: build.query<string, Pick<Tag, 'id' | 'url'>>({
      async queryFn({ id, url }, _store, _options, request) {
        const kept = serverCopies.read<string>(`qr:${url}`);
        if (kept) return { data: kept };
        const { data, error } = await request({
          url: `${tagPath(id)}/qr.png`,
          params: { bare: true },
          responseType: 'arraybuffer',
        });
        if (error) return { error };
        const bytes = String.fromCharCode(...new Uint8Array(data as ArrayBuffer));
        const uri = `data:image/png;base64,${btoa(bytes)}`;
        serverCopies.write(`qr:${url}`, uri);
        return { data: uri };
      },
    }),
  }),
});

export const { useSyncTagsQuery, useEditTagMutation, useDeleteTagMutation, useGetQrImageQuery } =
  tagsApi;

/** Dispatch it when a tag may have changed: an edit elsewhere, a scan, a message, a read chat. */
export const refreshTag = (id: string) =>
  tagsApi.endpoints.rereadTag.initiate(id, { track: false });
