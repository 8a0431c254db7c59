import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import type { ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { currentDirection } from '@/locales';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour from outside the palette, for icons on a gradient. */
  tint?: string;
}

/** These point along the line of text, so they turn round with it. */
const DIRECTED = /left|right|^(?:send|reply|undo|redo|login|logout|open-in-new)/;
const MIRRORED = { transform: [{ scaleX: -1 }] };

/** Decoration only: the control around it carries the label. */
export const Icon = memo(function Icon({ name, size = 20, color = 'text', tint }: IconProps) {
  const palette = usePalette();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={tint ?? palette[color]}
      style={[
        { width: size, height: size, lineHeight: size },
        currentDirection() === 'rtl' && DIRECTED.test(name) && MIRRORED,
      ]}
    />
  );
});
