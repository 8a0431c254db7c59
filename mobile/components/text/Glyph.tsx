import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export interface GlyphProps {
  /** Write each name whole. The web build takes only the icons that it finds quoted in the source. */
  name: keyof typeof MaterialCommunityIcons.glyphMap;
  size: number;
  color: string;
  mirrored: boolean;
}

const MIRRORED = { transform: [{ scaleX: -1 }] };

export function Glyph({ mirrored, ...props }: GlyphProps) {
  const { size } = props;
  return (
    <MaterialCommunityIcons
      aria-hidden
      {...props}
      style={[{ width: size, height: size, lineHeight: size }, mirrored && MIRRORED]}
    />
  );
}
