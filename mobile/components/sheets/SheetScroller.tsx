import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef } from 'react';
import { TextInput, View } from 'react-native';
import type { LayoutChangeEvent, ViewProps } from 'react-native';
import { KeyboardController } from '@/components/layout/phone-views';
import { BottomSheetScrollView } from './bottom-sheet';

const ROOM_FOR_ERROR = 28;

/** A sheet's content. The field being typed in stays in view when the keyboard shrinks it. */
export function SheetScroller(props: ViewProps) {
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const content = useRef<View>(null);
  const showField = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (!KeyboardController.isVisible() || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, top, _w, height) =>
      scroller.current?.scrollTo({
        y: Math.max(0, top + height + ROOM_FOR_ERROR - layout.height),
        animated: false,
      }),
    );
  };
  return (
    <BottomSheetScrollView ref={scroller} keyboardShouldPersistTaps="handled" onLayout={showField}>
      <View ref={content} collapsable={false} {...props} />
    </BottomSheetScrollView>
  );
}
