import { Animated, useWindowDimensions } from 'react-native';
import type { FlatList } from 'react-native';
import { SIZE } from '@/constants/theme';
import type { ListProps } from './types';

/** Only this kind of list can drive an animation from the phone's own thread. */
const AnimatedList = Animated.FlatList as unknown as typeof FlatList;

/** Draws only the rows that are in view or near it. */
export function List<Item extends { id: string }>(props: ListProps<Item>) {
  const { label, renderRow } = props;
  const rowsInView = Math.ceil(useWindowDimensions().height / props.rowHeight);
  return (
    <AnimatedList
      {...(label && { role: 'group', 'aria-label': label, tabIndex: 0 })}
      {...props.onPhone}
      data={props.items}
      renderItem={({ item, index }) => renderRow(item, index)}
      initialNumToRender={rowsInView}
      maxToRenderPerBatch={rowsInView}
      windowSize={7}
      onEndReached={props.onNearLast}
      onEndReachedThreshold={2}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={props.header}
      ListEmptyComponent={props.empty}
      ListFooterComponent={props.footer}
      contentContainerStyle={{
        flexGrow: 1,
        paddingHorizontal: SIZE.margin,
        paddingBottom: props.roomBelow,
      }}
    />
  );
}
