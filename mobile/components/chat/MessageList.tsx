import { useFocusEffect } from 'expo-router';
import { useCallback, useImperativeHandle, useMemo, useRef, useState } from 'react';
import type { ReactNode, Ref } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { ListRenderItemInfo } from 'react-native';
import { PillButton } from '@/components/buttons/PillButton';
import { RoundButton } from '@/components/buttons/RoundButton';
import { WINDOWING } from '@/components/lists/windowing';
import { Text } from '@/components/text/Text';
import { SIZE } from '@/constants/theme';
import { useTask } from '@/hooks/useTask';
import type { OpenThread } from '@/hooks/useThread';
import { t } from '@/locales';
import { SCROLLER } from '@/services/display/scrolling';
import { isAppInUse, onAppUse } from '@/services/push/presence';
import { isStored, keyOf, linesOf } from './lines';
import type { Line } from './lines';
import { StoredBubble } from './StoredBubble';
import { UnsentBubble } from './UnsentBubble';

/** How far from the newest message the reader still counts as looking at it. */
const NEAR_LATEST = 120;
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_LATEST };

export interface MessageListHandle {
  showLatest(): void;
}

interface MessageListProps extends OpenThread {
  /** Shown under the newest message, where it cannot be missed. */
  note: ReactNode;
  ref: Ref<MessageListHandle>;
}

export function MessageList({ thread, state, note, ref }: MessageListProps) {
  const { messages, unsent, seen, status } = state;
  const list = useRef<FlatList<Line>>(null);
  const lines = useMemo(() => linesOf({ messages, unsent }), [messages, unsent]);
  const [atLatest, setAtLatest] = useState(true);
  const earlier = useTask<'page'>();
  const loadEarlier = (): void => earlier.run('page', thread.loadEarlier);
  const showLatest = (): void => list.current?.scrollToOffset({ offset: 0, animated: false });
  useImperativeHandle(ref, () => ({ showLatest }));

  const hasUnseen = messages.some(({ sender, seq }) => sender === 'finder' && seq > seen.owner);
  useFocusEffect(
    useCallback(() => {
      if (!atLatest || !hasUnseen || messages.length === 0) return;
      const markSeen = (): void => void (isAppInUse() && thread.markSeen(Infinity));
      markSeen();
      return onAppUse(markSeen);
    }, [thread, messages, atLatest, hasUnseen]),
  );

  function renderLine({ item, index }: ListRenderItemInfo<Line>) {
    if (!isStored(item)) {
      return <UnsentBubble message={item} thread={thread} canRetry={status === 'open'} />;
    }
    return (
      <StoredBubble
        message={item}
        earlier={lines[index + 1]}
        later={lines[index - 1]}
        seenByFinder={seen.finder}
      />
    );
  }

  const beginning = state.hasEarlier ? (
    <PillButton
      tone="link"
      label={t('chats.earlier')}
      busy={earlier.running !== null}
      onPress={loadEarlier}
    />
  ) : (
    <Text variant="label" color="muted" centered>
      {t(state.loaded ? 'chats.anonymous' : 'chats.notLoaded')}
    </Text>
  );
  return (
    <View style={styles.fill}>
      <FlatList
        ref={list}
        inverted
        role="log"
        aria-label={t('chats.messages')}
        tabIndex={0}
        data={lines}
        keyExtractor={keyOf}
        renderItem={renderLine}
        initialNumToRender={15}
        {...WINDOWING}
        maintainVisibleContentPosition={KEEP_PLACE}
        onEndReached={loadEarlier}
        onEndReachedThreshold={1.5}
        onScroll={({ nativeEvent }) => setAtLatest(nativeEvent.contentOffset.y < NEAR_LATEST)}
        scrollEventThrottle={50}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={note ? <View style={styles.note}>{note}</View> : null}
        ListFooterComponent={beginning}
        style={SCROLLER.frame}
        contentContainerStyle={styles.content}
      />
      {!atLatest && (
        <View style={styles.jump}>
          <RoundButton
            icon="chevron-down"
            label={t(hasUnseen ? 'chats.toNew' : 'chats.toLatest')}
            dot={hasUnseen}
            onPress={showLatest}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Inverted, so a short chat starts from the top of the screen.
  content: {
    ...SCROLLER.content,
    justifyContent: 'flex-end',
    paddingHorizontal: SIZE.margin,
    paddingVertical: 4,
  },
  note: { paddingVertical: 6 },
  jump: { position: 'absolute', right: SIZE.margin, bottom: 8 },
});
