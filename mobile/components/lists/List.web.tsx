import { LegendList } from '@legendapp/list/react-native';
import { COLUMN, RECYCLING, ROW } from './recycling.web';
import type { ListProps } from './types';

const idOf = ({ id }: { id: string }): string => id;

export function List<Item extends { id: string }>(props: ListProps<Item>) {
  const { label, items, renderRow } = props;
  return (
    <LegendList
      {...RECYCLING}
      {...(label && { role: 'group', 'aria-label': label, tabIndex: 0 })}
      data={items}
      keyExtractor={idOf}
      renderItem={({ item, index }) => <div style={ROW}>{renderRow(item, index)}</div>}
      extraData={renderRow}
      estimatedItemSize={props.rowHeight}
      onEndReached={props.onNearLast}
      onEndReachedThreshold={2}
      onScroll={props.onScroll}
      ListHeaderComponent={props.header}
      ListEmptyComponent={<div style={{ ...ROW, flexGrow: 1 }}>{props.empty}</div>}
      ListFooterComponent={props.footer}
      contentContainerStyle={{
        boxSizing: 'border-box',
        ...(items.length === 0 && COLUMN),
        paddingBottom: props.roomBelow,
      }}
    />
  );
}
