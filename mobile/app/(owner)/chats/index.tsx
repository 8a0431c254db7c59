import { useLocalSearchParams, useRouter } from 'expo-router';
import { ChatFilters } from '@/components/chats/ChatFilters';
import { ChatList } from '@/components/chats/ChatList';
import { Screen } from '@/components/layout/Screen';
import { t } from '@/locales';

export default function ChatsScreen() {
  const router = useRouter();
  const params = useLocalSearchParams<{ tagId?: string; archived?: string }>();
  const filter = { tagId: params.tagId || undefined, archived: params.archived === 'true' };
  return (
    <Screen title={t('chats.title')} scroll={false}>
      <ChatFilters
        filter={filter}
        onChange={({ tagId, archived }) =>
          router.setParams({ tagId, archived: archived ? 'true' : undefined })
        }
      />
      <ChatList filter={filter} />
    </Screen>
  );
}
