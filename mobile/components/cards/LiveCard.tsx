import type { TagDetails } from '@qr-tag/core/model';
import { useDeferredValue } from 'react';
import { t } from '@/locales';
import { CardHeading } from './CardHeading';
import { CardSurface } from './CardSurface';

type LiveCardProps = Pick<TagDetails, 'name' | 'itemType' | 'mode'>;

/** The card above the editor's fields, which follows them. */
export function LiveCard({ name, itemType, mode }: LiveCardProps) {
  // The key is painted first, and the card right after it.
  const shownName = useDeferredValue(name);
  return (
    <CardSurface itemType={itemType}>
      <CardHeading
        name={shownName.trim() || t('editor.unnamed')}
        itemType={itemType}
        mode={mode}
        lines={1}
      />
    </CardSurface>
  );
}
