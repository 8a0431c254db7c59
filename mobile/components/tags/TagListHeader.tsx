import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { RoundButton } from '@/components/buttons/RoundButton';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SIZE } from '@/constants/theme';
import { t } from '@/locales';
import { useAppSelector } from '@/store/hooks';
import { selectTags } from '@/store/tags';

interface TagListHeaderProps {
  opacity: Animated.AnimatedInterpolation<number>;
  /** Given when there are several tags to choose from. */
  onSelect?: () => void;
  /** Keeps a banner that comes or goes from moving the cards. */
  keepsHeight: boolean;
  children: ReactNode;
}

export function TagListHeader({ opacity, onSelect, keepsHeight, children }: TagListHeaderProps) {
  const [height, setHeight] = useState<number>();
  const count = useAppSelector((state) =>
    selectTags(state).reduce((sum, tag) => sum + tag.unreadChats, 0),
  );
  const actions = (
    <>
      {onSelect && (
        <RoundButton
          icon="checkbox-multiple-marked-outline"
          label={t('tags.select.title')}
          onPress={onSelect}
        />
      )}
      <RoundButton
        icon="message-text"
        label={count > 0 ? t('tags.list.chatsUnread', { count }) : t('tags.list.chats')}
        dot={count > 0}
        onPress={() => router.navigate('/chats')}
      />
      <RoundButton
        icon="cog"
        label={t('tags.list.settings')}
        onPress={() => router.navigate('/settings')}
      />
    </>
  );
  return (
    <View
      // A screen under another has no size.
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || undefined)}
      style={[styles.header, keepsHeight && { height, overflow: 'hidden' }]}
    >
      <Animated.View style={[styles.title, { opacity }]}>
        <ScreenHeader title={t('tags.list.title')} back={false} actions={actions} />
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingBottom: SIZE.gap },
  title: { marginHorizontal: -SIZE.margin, marginBottom: -10 },
});
