import type { Thread, UnsentMessage } from '@qr-tag/core/chat/thread';
import { SECOND } from '@qr-tag/core/limits';
import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/buttons/Chip';
import { t } from '@/locales';
import { Bubble } from './Bubble';

interface UnsentBubbleProps {
  message: UnsentMessage;
  thread: Thread;
  isChatOpen: boolean;
  /** Retry sends all that failed, so only the last of them has the reason and the button. */
  isLast: boolean;
}

function eachSecond(listener: () => void): () => void {
  const timer = setInterval(listener, SECOND);
  return () => clearInterval(timer);
}

function reasonOf({ code }: NonNullable<UnsentMessage['failure']>, secondsLeft: number): string {
  if (secondsLeft > 0) {
    return t('errors.retryIn.seconds', { reason: t('errors.tooManyMessages'), count: secondsLeft });
  }
  if (code === 'offline') return t('common.offline');
  // The wait is over or the chat was reopened, so those reasons no longer hold.
  if (code === 'rate_limited' || code === 'chat_ended') return t('chats.notSent');
  return t(`errors.code.${code}`);
}

export function UnsentBubble({ message, thread, isChatOpen, isLast }: UnsentBubbleProps) {
  const { clientId, failure } = message;
  const secondsLeft = useSyncExternalStore(eachSecond, () =>
    Math.max(0, Math.ceil(((failure?.retryAt ?? 0) - Date.now()) / SECOND)),
  );
  if (!failure) return <Bubble mine content={message} caption={t('chats.sending')} />;
  const canRetry = isChatOpen && isLast;
  return (
    <Bubble
      mine
      failed
      content={message}
      caption={canRetry ? reasonOf(failure, secondsLeft) : t('chats.notSent')}
    >
      <View style={styles.actions}>
        <Chip
          icon="trash-can-outline"
          label={t('chats.discard')}
          onPress={() => thread.discard(clientId)}
        />
        {canRetry && <Chip icon="refresh" label={t('chats.retry')} onPress={thread.retry} />}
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
