import type { Chat, ChatStatus, Tag } from '@qr-tag/core/model';
import type { ChatList } from '@qr-tag/core/wire';
import { api } from './api';
import type { RootState } from './index';
import { BY_CURSOR } from './paging';
import { refreshTag } from './tags-api';

export interface ChatFilter {
  tagId?: string;
  archived: boolean;
}

const chatPath = (id: string): string => `/chats/${encodeURIComponent(id)}`;

export const chatsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listChats: build.infiniteQuery<ChatList, ChatFilter, string | null>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg: { tagId, archived }, pageParam: cursor }) => ({
        url: '/chats',
        params: { tagId, archived: archived || undefined, cursor },
      }),
      providesTags: ['Chat'],
    }),
    getChat: build.query<Chat, string>({ query: chatPath, providesTags: ['Chat'] }),
    setChatStatus: build.mutation<Chat, { id: string; status: ChatStatus }>({
      query: ({ id, status }) => ({ url: chatPath(id), method: 'PATCH', data: { status } }),
      invalidatesTags: ['Chat'],
    }),
    // Whatever the outcome, the tag and its chats are read again: the answer may have been lost.
    recoverTag: build.mutation<Tag, Pick<Tag, 'id' | 'version' | 'mode'>>({
      query: ({ id, ...data }) => ({
        url: `/tags/${encodeURIComponent(id)}/recovered`,
        method: 'POST',
        data,
      }),
      async onQueryStarted({ id }, { dispatch, queryFulfilled }) {
        await Promise.allSettled([queryFulfilled]);
        await dispatch(refreshTag(id));
      },
      invalidatesTags: ['Chat'],
    }),
  }),
});

export const {
  useListChatsInfiniteQuery,
  useGetChatQuery,
  useSetChatStatusMutation,
  useRecoverTagMutation,
} = chatsApi;

export function tagOfChat(state: RootState, chatId: string): string | undefined {
  return chatsApi.endpoints.getChat.select(chatId)(state).data?.tagId;
}
