import type { ChatStatus } from '@qr-tag/core/model';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '@/components/buttons/RoundButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { Skeleton } from '@/components/skeletons/Skeleton';
import { SIZE } from '@/constants/theme';
import { useToast } from '@/context/ToastProvider';
import { useThread } from '@/hooks/useThread';
import { t } from '@/locales';
import { useGetChatQuery, useSetChatStatusMutation } from '@/store/chats-api';
import { ChatOptionsSheet } from './ChatOptionsSheet';
import { Conversation } from './Conversation';

export function ChatView({ chatId }: { chatId: string }) {
  const router = useRouter();
  const toast = useToast();
  const { data: chat } = useGetChatQuery(chatId);
  const [saveStatus] = useSetChatStatusMutation();
  const open = useThread(chatId);
  const [choosing, setChoosing] = useState(false);
  const status = open?.state.status;

  if (status === 'gone') {
    return (
      <Screen back="/chats" title={t('chats.chat')}>
        <EmptyState
          icon="message-off-outline"
          title={t('chats.gone.title')}
          body={t('chats.gone.body')}
          action={{ label: t('chats.gone.action'), onPress: () => router.dismissTo('/chats') }}
        />
      </Screen>
    );
  }

  async function setStatus(next: ChatStatus): Promise<void> {
    setChoosing(false);
    const { error } = await saveStatus({ id: chatId, status: next });
    if (error?.message) toast({ text: error.message, icon: 'alert-circle' });
    else open?.thread.catchUp();
  }

  return (
    <Screen
      back="/chats"
      scroll={false}
      title={chat?.alias ?? t('chats.chat')}
      subtitle={chat?.tagName ?? ' '}
      actions={
        <RoundButton
          icon="dots-horizontal"
          label={t('chats.options.title')}
          disabled={!chat}
          onPress={() => setChoosing(true)}
        />
      }
    >
      {open ? (
        <Conversation chatId={chatId} {...open} onReopen={() => setStatus('open')} />
      ) : (
        <View style={styles.loading}>
          <Skeleton heights={[44, 44, 44]} />
        </View>
      )}
      {choosing && chat && (
        <ChatOptionsSheet
          chat={chat}
          status={open?.state.loaded && status ? status : chat.status}
          onStatus={setStatus}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ loading: { padding: SIZE.margin } });
