import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import type { ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour from outside the palette, for icons on a gradient. */
  tint?: string;
}

/** Decoration only: the control around it carries the label. */
export const Icon = memo(function Icon({ name, size = 20, color = 'text', tint }: IconProps) {
  const palette = usePalette();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={tint ?? palette[color]}
      style={{ width: size, height: size, lineHeight: size }}
    />
  );
});
