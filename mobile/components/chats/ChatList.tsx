import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { PagedList } from '@/components/lists/PagedList';
import { t } from '@/locales';
import { readDraft, readUnsent } from '@/services/chat/unsent-store';
import { useListChatsInfiniteQuery } from '@/store/chats-api';
import type { ChatFilter } from '@/store/chats-api';
import { ChatRow } from './ChatRow';

export function ChatList({ filter }: { filter: ChatFilter }) {
  const query = useListChatsInfiniteQuery(filter, { refetchOnMountOrArgChange: true });
  // Drafts change in the chat on top of this screen, so coming back draws the rows again.
  useIsFocused();
  const pages = query.currentData?.pages;
  // A chat that moves between two reads can be on two pages.
  const chats = useMemo(
    () => pages && [...new Map(pages.flatMap((page) => page.chats).map((c) => [c.id, c])).values()],
    [pages],
  );
  const kind = filter.archived ? 'archived' : 'active';
  return (
    <PagedList
      label={t('chats.title')}
      items={chats}
      query={query}
      renderRow={(chat) => (
        <ChatRow
          chat={chat}
          draft={readDraft(chat.id)}
          hasFailed={readUnsent(chat.id).length > 0}
        />
      )}
      empty={
        <EmptyState
          icon={filter.archived ? 'archive-outline' : 'message-text-outline'}
          title={t(`chats.empty.${kind}.title`)}
          body={t(`chats.empty.${kind}.body`)}
        />
      }
    />
  );
}
