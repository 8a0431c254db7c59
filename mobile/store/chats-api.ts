import type { Chat, ChatStatus } from '@qr-tag/core/model';
import type { ChatList } from '@qr-tag/core/wire';
import { api } from './api';
import type { RootState } from './index';
import { BY_CURSOR } from './paging';

export interface ChatFilter {
  tagId?: string;
  archived: boolean;
}

const chatPath = (id: string): string => `/chats/${encodeURIComponent(id)}`;

const chatsApi = api.injectEndpoints({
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
      invalidatesTags: (chat) => (chat ? ['Chat'] : []),
    }),
  }),
});

export const { useListChatsInfiniteQuery, useGetChatQuery, useSetChatStatusMutation } = chatsApi;

export function tagOfChat(state: RootState, chatId: string): string | undefined {
  return chatsApi.endpoints.getChat.select(chatId)(state).data?.tagId;
}
