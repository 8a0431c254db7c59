import type { ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { currentDirection } from '@/locales';
import { Glyph } from './Glyph';
import type { GlyphProps } from './Glyph';

export type IconName = GlyphProps['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour from outside the palette, for icons on a gradient. */
  tint?: string;
}

/** These point along the line of text, so they turn round with it. */
const DIRECTED = /\b(?:left|right)\b|^(?:send|reply|undo|redo|login|logout|open-in-new)/;

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'text', tint }: IconProps) {
  const palette = usePalette();
  const mirrored = currentDirection() === 'rtl' && DIRECTED.test(name);
  return <Glyph name={name} size={size} color={tint ?? palette[color]} mirrored={mirrored} />;
}
