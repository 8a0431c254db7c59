import { SECOND } from '@qr-tag/core/limits';
import { offeredReplies, QUICK_REPLY_TEXT } from '@qr-tag/core/quick-replies';
import type { QuickReply } from '@qr-tag/core/quick-replies';
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/buttons/Chip';
import { SIZE } from '@/constants/theme';
import { t } from '@/locales';

export function QuickReplies({ onSend }: { onSend: (body: string, reply: QuickReply) => void }) {
  const justSent = useRef<QuickReply | null>(null);

  function send(reply: QuickReply): void {
    // A double tap sends one.
    if (justSent.current === reply) return;
    justSent.current = reply;
    setTimeout(() => (justSent.current = null), SECOND);
    onSend(QUICK_REPLY_TEXT[reply], reply);
  }

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('chats.quickReplies')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {offeredReplies('owner', []).map((reply) => (
        <Chip key={reply} label={QUICK_REPLY_TEXT[reply]} onPress={() => send(reply)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  chips: { gap: 8, paddingHorizontal: SIZE.margin },
});
