import type { ViewStyle } from 'react-native';

/** For a scroll view and its content container, which is at least as tall as the view. */
export const SCROLLER: Record<'frame' | 'content', ViewStyle> = {
  frame: {},
  content: { flexGrow: 1 },
};
