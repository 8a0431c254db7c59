export { BottomSheet, BottomSheetScrollView } from './sheet-library';
