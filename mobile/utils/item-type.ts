import type { ItemType } from '@qr-tag/core/model';
import { NAMES } from '@qr-tag/core/suggestions/names';
import { currentLanguage, t } from '@/locales';

/** A type is called what its suggestion is. The suggestion for a pet names its collar instead. */
export function itemTypeName(type: ItemType): string {
  return type === 'pet' || type === 'other'
    ? t(`tags.type.${type}`)
    : NAMES[currentLanguage()][type];
}
