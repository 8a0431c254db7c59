import { View } from 'react-native';
import { ROW, Scroller } from './Scroller.web';
import type { ListProps } from './types';

const idOf = ({ id }: { id: string }): string => id;

export function List<Item extends { id: string }>(props: ListProps<Item>) {
  const { onScrolled, empty, footer, roomBelow } = props;
  return (
    <Scroller
      {...props}
      keyOf={idOf}
      growsAt="bottom"
      empty={<div style={{ ...ROW, flexGrow: 1 }}>{empty}</div>}
      footer={<View style={{ paddingBottom: roomBelow }}>{footer}</View>}
      frame={{ onScroll: ({ currentTarget }) => onScrolled?.(currentTarget.scrollTop) }}
    />
  );
}
