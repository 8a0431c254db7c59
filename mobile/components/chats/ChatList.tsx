import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/feedback/EmptyState';
import { PagedList } from '@/components/lists/PagedList';
import { useChatList } from '@/hooks/useChatList';
import { t } from '@/locales';
import type { ChatFilter } from '@/store/chats-api';
import { ChatRow } from './ChatRow';
import { FullTagBanner } from './FullTagBanner';
import { ReconnectingBanner } from './ReconnectingBanner';

export function ChatList({ filter }: { filter: ChatFilter }) {
  const { query, chats, fullTags } = useChatList(filter);
  const kind = filter.archived ? 'archived' : 'active';
  return (
    <PagedList
      label={t('chats.title')}
      items={chats}
      query={query}
      renderRow={(chat) => <ChatRow chat={chat} />}
      header={
        <View style={styles.notices}>
          {!query.error && <ReconnectingBanner />}
          {fullTags.map((full) => (
            <FullTagBanner key={full.tagId} {...full} />
          ))}
        </View>
      }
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

const styles = StyleSheet.create({ notices: { gap: 8, paddingBottom: 6 } });
