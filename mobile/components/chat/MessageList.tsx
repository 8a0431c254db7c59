import type { Chat } from '@qr-tag/core/model';
import { useFocusEffect } from 'expo-router';
import { useCallback, useImperativeHandle, useRef, useState } from 'react';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '@/components/buttons/PillButton';
import { RoundButton } from '@/components/buttons/RoundButton';
import { ThreadList } from '@/components/lists/ThreadList';
import type { ThreadListHandle } from '@/components/lists/types';
import { CityCredit } from '@/components/scans/CityCredit';
import { Text } from '@/components/text/Text';
import { SIZE } from '@/constants/theme';
import { useIsFrontWindow } from '@/context/WindowContext';
import { useTask } from '@/hooks/useTask';
import type { OpenThread } from '@/hooks/useThread';
import { t } from '@/locales';
import { isAppInUse, onAppUse } from '@/services/push/presence';
import { isStored, keyOf, linesOf } from './lines';
import type { Line } from './lines';
import { ReplyOutlook } from './ReplyOutlook';
import { StoredBubble } from './StoredBubble';
import { UnsentBubble } from './UnsentBubble';

/** Scrolled no further than the height of a caption, the newest message is still on screen. */
const NEAR_LATEST = 28;

export type MessageListHandle = ThreadListHandle;

interface MessageListProps extends OpenThread {
  chat: Chat | undefined;
  ref: Ref<MessageListHandle>;
}

export function MessageList({ chat, thread, state, ref }: MessageListProps) {
  const { messages, unsent, seen, status, loaded, reconnecting } = state;
  const byEmail = chat?.replyEmail ?? false;
  const list = useRef<ThreadListHandle>(null);
  const lines = linesOf({ messages, unsent });
  const [atLatest, setAtLatest] = useState(true);
  const earlier = useTask<'page'>();
  const loadEarlier = (): void => earlier.run('page', thread.loadEarlier);
  const showLatest = (): void => list.current?.showLatest();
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

  function renderLine(item: Line, index: number) {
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
      <ThreadList
        ref={list}
        label={t('chats.messages')}
        items={lines}
        keyOf={keyOf}
        renderRow={renderLine}
        onNearLast={loadEarlier}
        nearLatest={NEAR_LATEST}
        onAtLatest={setAtLatest}
        footer={chat && <ReplyOutlook state={state} byEmail={byEmail} />}
        header={
          <View style={styles.beginning}>
            {chat?.city ? <CityCredit /> : null}
            {beginning}
          </View>
        }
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
  beginning: { gap: 6, paddingTop: 6 },
  jump: { position: 'absolute', end: SIZE.margin, bottom: 8 },
});
