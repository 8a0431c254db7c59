import { LegendList } from '@legendapp/list/react-native';
import type { LegendListRef } from '@legendapp/list/react-native';
import { useImperativeHandle, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { RECYCLING, ROW } from './recycling.web';
import type { ThreadListProps } from './types';

export function ThreadList<Item>({ ref, ...props }: ThreadListProps<Item>) {
  const { renderRow, nearLatest, onAtLatest } = props;
  const { height } = useWindowDimensions();
  const list = useRef<LegendListRef>(null);
  useImperativeHandle(ref, () => ({
    showLatest: () => void list.current?.scrollToEnd({ animated: false }),
  }));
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
      initialScrollAtEnd
      maintainScrollAtEnd
      maintainScrollAtEndThreshold={nearLatest / height}
      maintainVisibleContentPosition
      onStartReached={props.onNearLast}
      onStartReachedThreshold={1.5}
      onScroll={({ nativeEvent: { contentSize, contentOffset, layoutMeasurement } }) =>
        onAtLatest(contentSize.height - contentOffset.y - layoutMeasurement.height < nearLatest)
      }
      ListHeaderComponent={props.header}
      ListFooterComponent={props.footer}
    />
  );
}
