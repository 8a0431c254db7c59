import { useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { followEnd } from './follow-end.web';
import type { Following } from './follow-end.web';
import { ROW, Scroller } from './Scroller.web';
import type { ThreadListProps } from './types';

/** Whether the last change to `items` gave them another oldest one. */
function useGrewAtTop<Item>(items: readonly Item[], keyOf: (item: Item) => string): boolean {
  const oldest = items.slice(-1).map(keyOf).join();
  const [last, setLast] = useState({ items, oldest, grewAtTop: false });
  if (last.items !== items) setLast({ items, oldest, grewAtTop: oldest !== last.oldest });
  return last.grewAtTop;
}

export function ThreadList<Item>({ ref, header, ...props }: ThreadListProps<Item>) {
  const { items, keyOf, renderRow, nearLatest, onAtLatest } = props;
  const frame = useRef<HTMLDivElement>(null);
  const following = useRef<Following>(null);
  useLayoutEffect(() => {
    following.current = followEnd(frame.current!, nearLatest, onAtLatest);
    return following.current.stop;
  }, [nearLatest, onAtLatest]);
  useImperativeHandle(ref, () => ({ showLatest: () => following.current?.resume() }));
  return (
    <Scroller
      {...props}
      frame={{ ref: frame, role: 'log' }}
      items={[...items].reverse()}
      // The list makes up for a row that changes its height, but not for a header.
      renderRow={(item, index) => (
        <>
          {index === 0 && header}
          {renderRow(item, items.length - 1 - index)}
        </>
      )}
      empty={<div style={ROW}>{header}</div>}
      rowHeight={60}
      growsAt="top"
      shift={useGrewAtTop(items, keyOf)}
    />
  );
}
