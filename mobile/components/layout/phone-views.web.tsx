import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';

// A browser makes room for its keyboard by itself.
export { Fragment as KeyboardProvider } from 'react';
export {
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardAvoidingView,
  View as KeyboardStickyView,
} from 'react-native';
export const KeyboardController = { isVisible: (): boolean => false };

export function GestureHandlerRootView(props: ViewProps) {
  return <View style={styles.fill} {...props} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
