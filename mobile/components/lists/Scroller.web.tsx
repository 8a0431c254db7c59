import { useRef, useState } from 'react';
import type { HTMLAttributes, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { Virtualizer } from 'virtua';
import type { VirtualizerHandle } from 'virtua';
import { SIZE } from '@/constants/theme';
import type { SharedProps } from './types';

const COLUMN = { display: 'flex', flexDirection: 'column' } as const;
const FRAME = { ...COLUMN, flex: 1, minHeight: 0, overflow: 'hidden auto' } as const;
// The list turns pointer events off until a moment after it scrolls, which would lose a quick tap.
export const ROW = { ...COLUMN, paddingInline: SIZE.margin, pointerEvents: 'auto' } as const;
const INSET = { paddingHorizontal: SIZE.margin };
const NEAR_IN_SCREENS = 2;

interface ScrollerProps<Item> extends SharedProps<Item> {
  keyOf: (item: Item) => string;
  rowHeight: number;
  /** The end at which `onNearLast` adds rows. */
  growsAt: 'top' | 'bottom';
  /** Set when the last change of `items` was at the top. */
  shift?: boolean;
  empty?: ReactNode;
  frame: HTMLAttributes<HTMLDivElement> & { ref?: Ref<HTMLDivElement> };
}

/** Draws the rows that are in view or near it, from top to bottom, between a header and a footer. */
export function Scroller<Item>({ items, keyOf, renderRow, ...props }: ScrollerProps<Item>) {
  const rows = useRef<VirtualizerHandle>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  // On a bad line, each pixel of scrolling would otherwise ask again.
  const askedWith = useRef<readonly Item[]>(null);

  function askIfNear(): void {
    const { scrollOffset, scrollSize, viewportSize } = rows.current!;
    const left = props.growsAt === 'top' ? scrollOffset : scrollSize - viewportSize - scrollOffset;
    const isNear = left < NEAR_IN_SCREENS * viewportSize;
    if (isNear && askedWith.current !== items) props.onNearLast?.();
    askedWith.current = isNear ? items : null;
  }

  return (
    <div
      {...(props.label && { role: 'group', 'aria-label': props.label, tabIndex: 0 })}
      {...props.frame}
      style={FRAME}
    >
      <View
        onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
        style={INSET}
      >
        {props.header}
      </View>
      <Virtualizer
        ref={rows}
        data={items}
        itemSize={props.rowHeight}
        bufferSize={400}
        startMargin={headerHeight}
        shift={props.shift}
        onScroll={askIfNear}
        onResize={askIfNear}
      >
        {(item, index) => <Row key={keyOf(item)} item={item} index={index} draw={renderRow} />}
      </Virtualizer>
      {items.length === 0 && props.empty}
      <View style={INSET}>{props.footer}</View>
    </div>
  );
}

interface RowProps<Item> {
  item: Item;
  index: number;
  draw: SharedProps<Item>['renderRow'];
}

/** The list asks for every row at each step of a scroll, and the compiler then reuses this one. */
function Row<Item>({ item, index, draw }: RowProps<Item>) {
  return <div style={ROW}>{draw(item, index)}</div>;
}
