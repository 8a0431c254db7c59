import type { CallFailure } from '@qr-tag/core/chat/delivery';
import type { Thread, UnsentMessage } from '@qr-tag/core/chat/thread';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/buttons/Chip';
import { t } from '@/locales';
import { Bubble } from './Bubble';

interface UnsentBubbleProps {
  message: UnsentMessage;
  thread: Thread;
  canRetry: boolean;
}

function reasonOf(failure: CallFailure): string {
  if (failure.code === 'offline') return t('common.offline');
  if (failure.code === 'chat_ended') return t('chats.notSent');
  if (failure.code === 'rate_limited' && failure.retryAfter) {
    return t('chats.tooFast', { count: failure.retryAfter });
  }
  return failure.message;
}

export function UnsentBubble({ message, thread, canRetry }: UnsentBubbleProps) {
  const { body, clientId, failure } = message;
  if (!failure) return <Bubble mine body={body} caption={t('chats.sending')} />;
  return (
    <Bubble mine failed body={body} caption={canRetry ? reasonOf(failure) : t('chats.notSent')}>
      <View style={styles.actions}>
        <Chip
          icon="trash-can-outline"
          label={t('chats.discard')}
          onPress={() => thread.discard(clientId)}
        />
        {canRetry && (
          <Chip icon="refresh" label={t('chats.retry')} onPress={() => thread.retry()} />
        )}
      </View>
    </Bubble>
  );
}

const styles = StyleSheet.create({
  actions: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 8,
    marginTop: -4,
  },
});
