import outlines from 'used-icons';
import type { GlyphProps } from './Glyph';

const PLAIN = { flexShrink: 0, position: 'relative' } as const;
const MIRRORED = { ...PLAIN, transform: 'scaleX(-1)' };

/** A browser gets the outlines of the icons in use, in place of a font that holds 7,000. */
export function Glyph({ name, size, color, mirrored }: GlyphProps) {
  return (
    <svg
      aria-hidden
      viewBox="0 0 24 24"
      width={size}
      height={size}
      style={mirrored ? MIRRORED : PLAIN}
    >
      <path d={outlines[name]} fill={color} />
    </svg>
  );
}
