import type { QuickReply } from '@qr-tag/core/quick-replies';
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/buttons/Chip';
import { SIZE } from '@/constants/theme';
import { useTapHold } from '@/hooks/useTapHold';
import { t } from '@/locales';
import { textOf } from './wording';

type SendReply = (content: { quickReply: QuickReply }) => void;

interface QuickRepliesProps {
  replies: QuickReply[];
  onSend: SendReply;
}

export function QuickReplies({ replies, onSend }: QuickRepliesProps) {
  const strip = useRef<ScrollView>(null);
  const [first] = replies;
  // A question puts its answers first, which must bring them into view and not under a finger.
  useTapHold(String(first));
  useEffect(() => {
    strip.current?.scrollTo({ x: 0, animated: false });
  }, [first]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      role="group"
      aria-label={t('chats.quickReplies')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {replies.map((quickReply) => (
        <ReplyChip key={quickReply} quickReply={quickReply} onSend={onSend} />
      ))}
    </ScrollView>
  );
}

/** The compiler memoises a component, but not what a loop makes. */
function ReplyChip({ quickReply, onSend }: { quickReply: QuickReply; onSend: SendReply }) {
  return <Chip label={textOf({ quickReply })} onPress={() => onSend({ quickReply })} />;
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  chips: { gap: 8, paddingHorizontal: SIZE.margin },
});
