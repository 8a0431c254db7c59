import type { ItemType, Tag } from './model';

export const LABEL_SIZES = ['luggage', 'sticker', 'keys'] as const;
export type LabelSize = (typeof LABEL_SIZES)[number];

/** In millimetres, once cut out and folded. */
export const LABEL_DIMENSIONS: Record<LabelSize, { width: number; height: number }> = {
  luggage: { width: 54, height: 86 },
  sticker: { width: 38, height: 56 },
  keys: { width: 22, height: 33 },
};

export const SIZE_FOR_ITEM: Record<ItemType, LabelSize> = {
  luggage: 'luggage',
  backpack: 'sticker',
  keys: 'keys',
  wallet: 'sticker',
  laptop: 'sticker',
  camera: 'keys',
  pet: 'keys',
  other: 'sticker',
};

export const MAX_TAGS_PER_SHEET = 50;

/** At four bytes a character, this keeps a file's name within the 255 bytes that disks allow. */
const NAME_LENGTH_IN_FILE = 40;

/** Only letters and digits are taken from the item's name, so it cannot form a path or a header. */
export function labelFileName(
  { name, shortCode }: Pick<Tag, 'name' | 'shortCode'>,
  extension: string,
): string {
  const start = [...name].slice(0, NAME_LENGTH_IN_FILE).join('');
  const words = start.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? [];
  return `${['tag', ...words, shortCode].join('-')}.${extension}`;
}

export const sheetFileName = (tagCount: number): string => `tags-${tagCount}.pdf`;
