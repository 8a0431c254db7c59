import type { ItemType } from '@qr-tag/core/model';
import type { TextStyle } from 'react-native';
import { textSize } from '@/services/display/text-size';

const light = {
  background: '#F2F2F7',
  /** Grouped rows. */
  surface: '#F6F0ED',
  /** Sheets, dialogs and the finder preview. */
  raised: '#FFFFFF',
  /** Round buttons, chips and quiet pills. */
  control: '#EAE2DA',
  border: '#DDD4CD',
  text: '#4D4239',
  muted: '#6F635A',
  accent: '#FF7B50',
  onAccent: '#2B1A12',
  accentText: '#B4441C',
  error: '#B3261E',
  errorSurface: '#FBE4E1',
  /** The Lost panel and warnings. */
  notice: '#FFE8DE',
  onNotice: '#5A1F0A',
  /** A chosen chip or segment, and toasts. */
  selected: '#4D4239',
  onSelected: '#FFFFFF',
  switchOff: '#8F847B',
  scrim: 'rgba(20, 14, 10, 0.5)',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  background: '#121212',
  surface: '#222022',
  raised: '#1B1A1B',
  control: '#332B2C',
  border: '#3D3A3C',
  text: '#FFFFFF',
  muted: '#A8A29E',
  accent: '#FFA726',
  onAccent: '#2B1A12',
  accentText: '#FFA726',
  error: '#FF6E6B',
  errorSurface: '#3A1D1C',
  notice: '#3B2616',
  onNotice: '#FFDDBD',
  selected: '#F1E9E2',
  onSelected: '#2B1A12',
  switchOff: '#77716E',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const PALETTES = { light, dark };

export const GRADIENTS: Record<ItemType, readonly [string, string]> = {
  luggage: ['#2F5296', '#3F74B8'],
  backpack: ['#1F6260', '#2E7F7C'],
  keys: ['#7A5416', '#96691C'],
  wallet: ['#6B4636', '#8F6248'],
  laptop: ['#3F4A5E', '#62708A'],
  camera: ['#4B3A86', '#7A5BB0'],
  pet: ['#9A3F46', '#B9535A'],
  other: ['#4F5F3A', '#66794A'],
};

/** What sits on a gradient is the same in light and dark. */
export const ON_CARD = {
  white: '#FFFFFF',
  ink: '#2B1A12',
  rim: 'rgba(255, 255, 255, 0.25)',
  badge: 'rgba(0, 0, 0, 0.28)',
  lostBadge: '#FFDDD0',
  lostText: '#8C1D10',
};

export const SIZE = {
  margin: 14,
  padding: 18,
  gap: 14,
  radius: 16,
  pill: 999,
  touch: 44,
  column: 560,
  cardRatio: 1.65,
};

export const SHADOW = '0 4px 10px rgba(0, 0, 0, 0.16)';
export const PRESSED = { opacity: 0.7 };
export const DISABLED = { opacity: 0.5 };

const FONT = {
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
  bold: 'Roboto_700Bold',
};

export const TYPE = {
  title: textSize(FONT.bold, 28, 34),
  heading: textSize(FONT.bold, 20, 26),
  strong: textSize(FONT.bold, 16, 22),
  button: textSize(FONT.medium, 16, 22),
  body: textSize(FONT.regular, 16, 22),
  small: textSize(FONT.regular, 14, 20),
  label: textSize(FONT.regular, 12, 16),
  badge: textSize(FONT.medium, 12, 16),
} satisfies Record<string, TextStyle>;
