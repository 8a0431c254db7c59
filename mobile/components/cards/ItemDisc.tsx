import type { ItemType } from '@qr-tag/core/model';
import { IconDisc } from '@/components/text/IconDisc';
import { ITEM_ICONS } from '@/constants/items';
import { GRADIENTS, ON_CARD } from '@/constants/theme';

interface ItemDiscProps {
  itemType: ItemType;
  size?: number;
  /** In the type's colour, for use away from a card. */
  filled?: boolean;
}

export function ItemDisc({ itemType, size, filled }: ItemDiscProps) {
  const [dark, bright] = GRADIENTS[itemType];
  return (
    <IconDisc
      name={ITEM_ICONS[itemType]}
      size={size}
      fill={filled ? bright : ON_CARD.white}
      tint={filled ? ON_CARD.white : dark}
    />
  );
}
