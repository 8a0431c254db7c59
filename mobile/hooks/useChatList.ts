import type { Chat } from '@qr-tag/core/model';
import type { ChatList } from '@qr-tag/core/wire';
import { keptChats } from '@/services/offline/chats';
import { useListChatsInfiniteQuery } from '@/store/chats-api';
import type { ChatFilter } from '@/store/chats-api';

/** A chat that moves between two reads can be on two pages. */
const eachOnce = (pages: ChatList[]): Chat[] => [
  ...new Map(pages.flatMap((page) => page.chats).map((chat) => [chat.id, chat])).values(),
];

/** The server's list, or the device's copy of it until the server answers. */
export function useChatList(filter: ChatFilter) {
  const query = useListChatsInfiniteQuery(filter, { refetchOnMountOrArgChange: true });
  const pages = query.currentData?.pages;
  return {
    query,
    chats: pages ? eachOnce(pages) : keptChats(filter),
    fullTags: pages?.[0]?.fullTags ?? [],
  };
}
