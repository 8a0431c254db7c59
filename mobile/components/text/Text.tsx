import { Text as NativeText, StyleSheet } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';
import { TYPE } from '@/constants/theme';
import type { ColorName } from '@/constants/theme';
import { useInks } from '@/hooks/usePalette';
import { LINE_START } from '@/services/language/platform';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  centered?: boolean;
  /** Makes the text a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  level,
  style,
  ...props
}: TextProps) {
  const inks = useInks();
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      style={[styles.text, styles[variant], inks[color], centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  // Without a minimum, a browser lets one long word push its row past the screen.
  text: { minWidth: 0, textAlign: LINE_START },
  centered: { textAlign: 'center' },
});
