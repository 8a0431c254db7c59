import type { Chat, MessageContent } from '@qr-tag/core/model';
import { offeredReplies } from '@qr-tag/core/quick-replies';
import type { QuickReply } from '@qr-tag/core/quick-replies';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { KeyboardAvoidingView } from '@/components/layout/phone-views';
import { SIZE } from '@/constants/theme';
import type { OpenThread } from '@/hooks/useThread';
import { t } from '@/locales';
import { useAppSelector } from '@/store/hooks';
import { selectTag } from '@/store/tags';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import type { MessageListHandle } from './MessageList';
import { Note } from './Note';
import { ReturnPanel } from './ReturnPanel';

const NOT_FOR_PETS: QuickReply[] = ['canYouSendIt', 'pleaseLeaveIt'];
/** A small phone, or any with its keyboard open, has less height than this. */
const ROOM_FOR_FULL_PANEL = 560;

interface ConversationProps extends OpenThread {
  chatId: string;
  chat: Chat | undefined;
  onReopen: () => void;
}

export function Conversation({ chatId, chat, thread, state, onReopen }: ConversationProps) {
  const list = useRef<MessageListHandle>(null);
  const [isCramped, setCramped] = useState(false);
  const tag = useAppSelector((root) => chat && selectTag(root, chat.tagId));
  const { status, reconnecting, messages } = state;
  const replies = offeredReplies('owner', messages).filter(
    (reply) => chat?.itemType !== 'pet' || !NOT_FOR_PETS.includes(reply),
  );

  function send(content: Partial<MessageContent>): void {
    void thread.send(content);
    list.current?.showLatest();
  }

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
      <View
        style={styles.fill}
        onLayout={({ nativeEvent }) => setCramped(nativeEvent.layout.height < ROOM_FOR_FULL_PANEL)}
      >
        {reconnecting && (
          <View style={styles.inset}>
            <Banner icon="cloud-off-outline" text={t('chats.reconnecting')} />
          </View>
        )}
        {tag && status === 'open' && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.pinned}
            contentContainerStyle={styles.inset}
          >
            <ReturnPanel tag={tag} chat={chat} compact={isCramped || !chat?.whereabouts} />
          </ScrollView>
        )}
        <MessageList ref={list} chat={chat} thread={thread} state={state} />
        {status === 'closed' || status === 'blocked' ? (
          <View style={[styles.inset, styles.ended]}>
            <Banner
              icon={status === 'blocked' ? 'cancel' : 'check-circle-outline'}
              text={t(`chats.ended.${status}`)}
              actions={[{ label: t('chats.options.open.label'), onPress: onReopen }]}
            />
          </View>
        ) : (
          <>
            <Note centered icon="shield-alert-outline" text={t('chats.scamWarning')} />
            <Composer chatId={chatId} replies={replies} onSend={send} />
          </>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // With large text it scrolls, so that the messages keep some room.
  pinned: { flexGrow: 0, flexShrink: 1 },
  inset: { paddingHorizontal: SIZE.margin, paddingBottom: 4 },
  ended: { paddingTop: 4, paddingBottom: 12 },
});
