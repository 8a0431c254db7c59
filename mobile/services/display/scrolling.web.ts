import type { ViewStyle } from 'react-native';

// As a flex item the content would be laid out twice at each change, with all that is in it.
export const SCROLLER: Record<'frame' | 'content', ViewStyle> = {
  frame: { display: 'block' as ViewStyle['display'], height: '100%' },
  content: { minHeight: '100%' },
};
