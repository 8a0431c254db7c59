import { memo } from 'react';
import { Text as NativeText } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';
import { TYPE } from '@/constants/theme';
import type { ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  centered?: boolean;
  /** Makes the text a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  centered,
  level,
  style,
  ...props
}: TextProps) {
  const palette = usePalette();
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      style={[
        TYPE[variant],
        // Without a minimum, a browser lets one long word push its row past the screen.
        { minWidth: 0, color: palette[color], textAlign: centered ? 'center' : 'left' },
        style,
      ]}
    />
  );
});
