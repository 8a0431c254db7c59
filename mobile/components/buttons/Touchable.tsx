import type { KeyboardEvent } from 'react';
import { Platform, Pressable } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { PRESSED } from '@/constants/theme';
import { singleTap } from '@/services/taps/second-taps';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

// In a browser only buttons answer to Space by themselves. Switches and radios should too.
const spaceClicks = Platform.OS === 'web' && {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) event.currentTarget.click();
  },
};

/** Anything that can be tapped: a button unless `role` says otherwise, dimmed while pressed. */
export function Touchable({ style, role = 'button', onPress, ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      {...(role !== 'button' && spaceClicks)}
      {...props}
      onPress={onPress && singleTap(onPress)}
      style={({ pressed }) => [style, pressed && PRESSED]}
    />
  );
}
