import { LegendList } from '@legendapp/list/react-native';
import type { LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { followEnd } from './follow-end.web';
import type { Following } from './follow-end.web';
import { RECYCLING, ROW } from './recycling.web';
import type { ThreadListProps } from './types';

export function ThreadList<Item>({ ref, ...props }: ThreadListProps<Item>) {
  const { renderRow, nearLatest, onAtLatest } = props;
  const list = useRef<LegendListRef>(null);
  const following = useRef<Following>(null);
  useEffect(() => {
    const scroller: Element = list.current!.getScrollableNode();
    following.current = followEnd(scroller, nearLatest, onAtLatest);
    return following.current.stop;
  }, [nearLatest, onAtLatest]);
  useImperativeHandle(ref, () => ({ showLatest: () => following.current?.resume() }));
  return (
    <LegendList
      {...RECYCLING}
      ref={list}
      role="log"
      aria-label={props.label}
      tabIndex={0}
      data={[...props.items].reverse()}
      keyExtractor={props.keyOf}
      renderItem={({ item, index, data }) => (
        <div style={ROW}>{renderRow(item, data.length - 1 - index)}</div>
      )}
      extraData={renderRow}
      estimatedItemSize={60}
      // `initialScrollAtEnd` would go back to the end whenever an alert makes the list shorter.
      initialScrollIndex={Math.max(0, props.items.length - 1)}
      maintainVisibleContentPosition
      onStartReached={props.onNearLast}
      onStartReachedThreshold={1.5}
      ListHeaderComponent={props.header}
      ListFooterComponent={props.footer}
    />
  );
}
