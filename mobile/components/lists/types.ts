import type { ReactElement, Ref } from 'react';
import type { FlatListProps } from 'react-native';

export interface SharedProps<Item> {
  /** With a label, a keyboard can reach the list to scroll it. */
  label?: string;
  items: readonly Item[];
  renderRow: (item: Item, index: number) => ReactElement;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  /** This is called a screen or two before the reader comes to the last of `items`. */
  onNearLast?: () => void;
}

type PhoneProps = 'refreshing' | 'onRefresh' | 'onScroll' | 'onScrollBeginDrag' | 'onScrollEndDrag';

export interface ListProps<Item> extends SharedProps<Item> {
  /** It need not be exact. */
  rowHeight: number;
  /** Room under the last row, for a button that floats over the list. */
  roomBelow?: number;
  empty: ReactElement;
  /** A browser reports its offset here, and a phone to `onPhone.onScroll`. */
  onScrolled?: (offset: number) => void;
  onPhone?: Pick<FlatListProps<Item>, PhoneProps>;
}

export interface ThreadListHandle {
  showLatest(): void;
}

/** The first of `items` is the newest, and is drawn at the bottom. */
export interface ThreadListProps<Item> extends SharedProps<Item> {
  keyOf: (item: Item) => string;
  /** Within this many pixels of the newest item, the list follows new ones. */
  nearLatest: number;
  onAtLatest: (isAtLatest: boolean) => void;
  ref: Ref<ThreadListHandle>;
}
