import type { QuickReply } from '@qr-tag/core/quick-replies';
import { useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { KeyboardAvoidingView } from '@/components/layout/phone-views';
import { SIZE } from '@/constants/theme';
import { useDismissal } from '@/hooks/useDismissal';
import type { OpenThread } from '@/hooks/useThread';
import { t } from '@/locales';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import type { MessageListHandle } from './MessageList';

interface ConversationProps extends OpenThread {
  chatId: string;
  onReopen: () => void;
}

export function Conversation({ chatId, thread, state, onReopen }: ConversationProps) {
  const list = useRef<MessageListHandle>(null);
  const [warned, dismissWarning] = useDismissal('reward-warning');
  const { status, reconnecting } = state;

  const send = useCallback(
    (body: string, quickReply?: QuickReply): void => {
      void thread.send({ body, quickReply });
      list.current?.showLatest();
    },
    [thread],
  );

  const warning = status === 'open' && !warned && (
    <Banner
      tone="warning"
      icon="shield-alert-outline"
      text={t('chats.rewardWarning')}
      actions={[{ label: t('chats.gotIt'), onPress: dismissWarning }]}
    />
  );
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
      {reconnecting && (
        <View style={styles.inset}>
          <Banner icon="cloud-off-outline" text={t('chats.reconnecting')} />
        </View>
      )}
      <MessageList ref={list} thread={thread} state={state} note={warning} />
      {status === 'closed' || status === 'blocked' ? (
        <View style={[styles.inset, styles.ended]}>
          <Banner
            icon={status === 'blocked' ? 'cancel' : 'check-circle-outline'}
            text={t(`chats.ended.${status}`)}
            actions={[{ label: t('chats.options.open.label'), onPress: onReopen }]}
          />
        </View>
      ) : (
        <Composer chatId={chatId} onSend={send} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inset: { paddingHorizontal: SIZE.margin, paddingBottom: 4 },
  ended: { paddingTop: 4, paddingBottom: 12 },
});
