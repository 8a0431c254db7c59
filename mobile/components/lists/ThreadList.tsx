import { useImperativeHandle, useRef } from 'react';
import { FlatList } from 'react-native';
import { SIZE } from '@/constants/theme';
import type { ThreadListProps } from './types';

// The list is inverted, so this makes a short chat start from the top of the screen.
const FROM_TOP = { flexGrow: 1, justifyContent: 'flex-end' } as const;

export function ThreadList<Item>({ ref, ...props }: ThreadListProps<Item>) {
  const { renderRow, nearLatest, onAtLatest } = props;
  const list = useRef<FlatList<Item>>(null);
  useImperativeHandle(ref, () => ({
    showLatest: () => list.current?.scrollToOffset({ offset: 0, animated: false }),
  }));
  return (
    <FlatList
      ref={list}
      inverted
      role="log"
      aria-label={props.label}
      tabIndex={0}
      data={props.items}
      keyExtractor={props.keyOf}
      renderItem={({ item, index }) => renderRow(item, index)}
      initialNumToRender={15}
      windowSize={7}
      maintainVisibleContentPosition={{
        minIndexForVisible: 0,
        autoscrollToTopThreshold: nearLatest,
      }}
      onEndReached={props.onNearLast}
      onEndReachedThreshold={1.5}
      onScroll={({ nativeEvent }) => onAtLatest(nativeEvent.contentOffset.y < nearLatest)}
      scrollEventThrottle={50}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={props.footer}
      ListFooterComponent={props.header}
      contentContainerStyle={{ ...FROM_TOP, paddingHorizontal: SIZE.margin }}
    />
  );
}
