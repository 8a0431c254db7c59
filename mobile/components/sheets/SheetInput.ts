import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Platform, TextInput } from 'react-native';

/** Lifts its sheet above a phone's keyboard. The sheet's own input throws in a browser. */
export const SheetInput = (
  Platform.OS === 'web' ? TextInput : BottomSheetTextInput
) as typeof TextInput;
