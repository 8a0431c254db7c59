import type { ChatStatus } from '@qr-tag/core/model';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '@/components/buttons/RoundButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { Skeleton } from '@/components/skeletons/Skeleton';
import { SIZE } from '@/constants/theme';
import { useToast } from '@/context/ToastProvider';
import { useScreenRouter } from '@/hooks/useScreenRouter';
import { useThread } from '@/hooks/useThread';
import { t } from '@/locales';
import { keptChat } from '@/services/offline/chats';
import { useGetChatQuery, useSetChatStatusMutation } from '@/store/chats-api';
import { ChatOptionsSheet } from './ChatOptionsSheet';
import { Conversation } from './Conversation';
import { FinderFacts } from './FinderFacts';
import { aliasOf } from './wording';

export function ChatView({ chatId }: { chatId: string }) {
  const router = useScreenRouter();
  const toast = useToast();
  const chat = useGetChatQuery(chatId).data ?? keptChat(chatId);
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
    const { data: saved, error } = await saveStatus({ id: chatId, status: next });
    if (error?.message) return toast({ text: error.message, icon: 'alert-circle' });
    open?.thread.catchUp();
    if (!saved || saved.id === chatId) return;
    toast({ text: t('chats.movedOn') });
    router.replace(`/chats/${saved.id}`);
  }

  return (
    <Screen
      back="/chats"
      scroll={false}
      title={chat ? aliasOf(chat) : t('chats.chat')}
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
      {chat && <FinderFacts chat={chat} />}
      {open ? (
        <Conversation chatId={chatId} chat={chat} {...open} onReopen={() => setStatus('open')} />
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
