/** Only a phone needs these, and both libraries would add Reanimated to a browser's first load. */
export { GestureHandlerRootView } from 'react-native-gesture-handler';
export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardController,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
