import type { Chat } from '@qr-tag/core/model';
import { useFocusEffect } from 'expo-router';
import { useCallback, useImperativeHandle, useRef, useState } from 'react';
import type { Ref } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { ListRenderItemInfo } from 'react-native';
import { PillButton } from '@/components/buttons/PillButton';
import { RoundButton } from '@/components/buttons/RoundButton';
import { WINDOWING } from '@/components/lists/windowing';
import { CityCredit } from '@/components/scans/CityCredit';
import { Text } from '@/components/text/Text';
import { SIZE } from '@/constants/theme';
import { useIsFrontWindow } from '@/context/WindowContext';
import { useTask } from '@/hooks/useTask';
import type { OpenThread } from '@/hooks/useThread';
import { t } from '@/locales';
import { SCROLLER } from '@/services/display/scrolling';
import { isAppInUse, onAppUse } from '@/services/push/presence';
import { isStored, keyOf, linesOf } from './lines';
import type { Line } from './lines';
import { ReplyOutlook } from './ReplyOutlook';
import { StoredBubble } from './StoredBubble';
import { UnsentBubble } from './UnsentBubble';

/** Scrolled no further than the height of a caption, the newest message is still on screen. */
const NEAR_LATEST = 28;
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_LATEST };

export interface MessageListHandle {
  showLatest(): void;
}

interface MessageListProps extends OpenThread {
  chat: Chat | undefined;
  ref: Ref<MessageListHandle>;
}

export function MessageList({ chat, thread, state, ref }: MessageListProps) {
  const { messages, unsent, seen, status, loaded, reconnecting } = state;
  const byEmail = chat?.replyEmail ?? false;
  const list = useRef<FlatList<Line>>(null);
  const lines = linesOf({ messages, unsent });
  const [atLatest, setAtLatest] = useState(true);
  const earlier = useTask<'page'>();
  const loadEarlier = (): void => earlier.run('page', thread.loadEarlier);
  const showLatest = (): void => list.current?.scrollToOffset({ offset: 0, animated: false });
  useImperativeHandle(ref, () => ({ showLatest }));

  const newestFromFinder = messages.findLast(({ sender }) => sender === 'finder')?.seq ?? 0;
  const hasUnseen = newestFromFinder > seen.owner;
  const isOnScreen = useIsFrontWindow() && atLatest;
  useFocusEffect(
    useCallback(() => {
      // Offline the server cannot be told, so this runs again when the connection is back.
      if (!isOnScreen || !hasUnseen || !loaded || reconnecting) return;
      const markSeen = (): void => void (isAppInUse() && thread.markSeen(newestFromFinder));
      markSeen();
      return onAppUse(markSeen);
    }, [thread, newestFromFinder, isOnScreen, hasUnseen, loaded, reconnecting]),
  );

  function renderLine({ item, index }: ListRenderItemInfo<Line>) {
    if (!isStored(item)) {
      return (
        <UnsentBubble
          message={item}
          thread={thread}
          isChatOpen={status === 'open'}
          isLast={index === 0}
        />
      );
    }
    return (
      <StoredBubble
        message={item}
        earlier={lines[index + 1]}
        later={lines[index - 1]}
        seenByFinder={seen.finder}
        byEmail={byEmail}
      />
    );
  }

  const beginning = !loaded ? (
    reconnecting &&
    (state.hasEarlier || messages.length === 0) && (
      <Text variant="label" color="muted" centered>
        {t('chats.notLoaded')}
      </Text>
    )
  ) : state.hasEarlier ? (
    <PillButton
      tone="link"
      label={t('chats.earlier')}
      busy={earlier.running !== null}
      onPress={loadEarlier}
    />
  ) : (
    <Text variant="label" color="muted" centered>
      {t('chats.anonymous')}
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
        ListHeaderComponent={chat && <ReplyOutlook state={state} byEmail={byEmail} />}
        ListFooterComponent={
          <View style={styles.beginning}>
            {chat?.city ? <CityCredit /> : null}
            {beginning}
          </View>
        }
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
  fill: { flex: 1, minHeight: 96 },
  // Inverted, so a short chat starts from the top of the screen.
  content: {
    ...SCROLLER.content,
    justifyContent: 'flex-end',
    paddingHorizontal: SIZE.margin,
    paddingVertical: 4,
  },
  beginning: { gap: 6, paddingTop: 6 },
  jump: { position: 'absolute', end: SIZE.margin, bottom: 8 },
});
