import { useCallback } from 'react';
import type { CSSProperties } from 'react';
import { InteractionManager, StyleSheet } from 'react-native';
import type { CellRendererProps, LayoutChangeEvent } from 'react-native';

// Without a deadline a list draws more rows only when the browser is idle, and one that is
// being scrolled may never be.
InteractionManager.setDeadline(8);

// With containment, a row that comes or goes does not make the browser paint the others again.
const CELL: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  flexShrink: 0,
  contain: 'layout style',
};

/**
 * A list draws each of its cells again whenever a row comes or goes, which a `View` makes slow.
 * A `View` also reports only a change of size, so a row that was pushed along kept its old place.
 */
function Cell({ index, style, onLayout, onFocusCapture, children }: CellRendererProps<unknown>) {
  const measure = useCallback(
    (cell: HTMLDivElement) => {
      const observer = new ResizeObserver(() => {
        const { offsetLeft: x, offsetTop: y, offsetWidth: width, offsetHeight: height } = cell;
        // A screen under another has no size.
        if (width > 0)
          onLayout?.({ nativeEvent: { layout: { x, y, width, height } } } as LayoutChangeEvent);
      });
      observer.observe(cell);
      return () => observer.disconnect();
    },
    // eslint-disable-next-line react-hooks/exhaustive-deps -- a new index is a new place
    [onLayout, index],
  );
  return (
    <div
      ref={measure}
      style={{ ...CELL, ...(StyleSheet.flatten(style) as CSSProperties) }}
      onFocusCapture={onFocusCapture as () => void}
    >
      {children}
    </div>
  );
}

export const WINDOWING = { windowSize: 5, CellRendererComponent: Cell };
