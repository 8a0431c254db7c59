import type { Chat } from '@qr-tag/core/model';
import { useRouter } from 'expo-router';
import { memo, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { aliasOf, textOf } from '@/components/chat/wording';
import { IconDisc } from '@/components/text/IconDisc';
import { Text } from '@/components/text/Text';
import { ITEM_ICONS } from '@/constants/items';
import { GRADIENTS, ON_CARD, SIZE } from '@/constants/theme';
import { useCalendar } from '@/hooks/useCalendar';
import { paletteStyles } from '@/hooks/usePalette';
import { t } from '@/locales';
import { isSending } from '@/services/chat/owner-thread';
import { onUnsentChange, readDraft, readUnsent } from '@/services/chat/unsent-store';

function previewOf({ id, lastMessage, unread }: Chat): string {
  // Nothing of the owner's own may hide a message that they have not read.
  if (unread === 0) {
    if (isSending(id)) return t('chats.sending');
    const draft = readDraft(id);
    if (draft.trim()) return t('chats.list.draft', { body: draft });
  }
  if (!lastMessage) return t('chats.list.noMessages');
  const body = textOf(lastMessage);
  return lastMessage.sender === 'owner' ? t('chats.fromYou', { body }) : body;
}

export const ChatRow = memo(function ChatRow({ chat }: { chat: Chat }) {
  const { id, tagName, itemType, status, unread, lastMessageAt } = chat;
  const styles = useStyles();
  const router = useRouter();
  const alias = aliasOf(chat);
  const preview = useSyncExternalStore(onUnsentChange, () => previewOf(chat)).replace(/\s+/g, ' ');
  const hasFailed = useSyncExternalStore(
    onUnsentChange,
    () => readUnsent(id).length > 0 && !isSending(id),
  );
  const failure = hasFailed && t('chats.list.notSent');
  const time = useCalendar().timeOrDay(lastMessageAt);
  const ended = status !== 'open' && t(`chats.status.${status}`);
  const spoken = [alias, tagName, ended, unread > 0 && t('chats.list.unread', { count: unread })];
  return (
    <Touchable
      aria-label={[...spoken, preview, failure, time].filter(Boolean).join(', ')}
      onPress={() => router.push(`/chats/${id}`)}
      style={styles.row}
    >
      <IconDisc
        name={ITEM_ICONS[itemType]}
        size={44}
        fill={GRADIENTS[itemType][1]}
        tint={ON_CARD.white}
      />
      <View style={styles.texts}>
        <View style={[styles.line, styles.wrapping]}>
          <Text variant="strong" style={styles.alias}>
            {alias}
          </Text>
          <Text variant="label" color={unread > 0 ? 'accentText' : 'muted'}>
            {ended ? `${ended} · ${time}` : time}
          </Text>
        </View>
        <Text variant="label" color="muted" numberOfLines={1}>
          {tagName}
        </Text>
        <View style={styles.line}>
          <Text
            variant="small"
            color={unread > 0 ? 'text' : 'muted'}
            numberOfLines={1}
            style={styles.preview}
          >
            {preview}
          </Text>
          {unread > 0 && (
            <View style={styles.count}>
              <Text variant="badge" color="onAccent" centered>
                {unread > 99 ? '99+' : unread}
              </Text>
            </View>
          )}
        </View>
        {failure ? (
          <Text variant="label" color="error">
            {failure}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
});

const useStyles = paletteStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SIZE.margin,
    paddingVertical: 12,
    outlineOffset: -2,
  },
  texts: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: 8 },
  wrapping: { flexWrap: 'wrap' },
  alias: { flexGrow: 1 },
  preview: { flex: 1 },
  count: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: SIZE.pill,
    backgroundColor: palette.accent,
  },
}));
