import type { TagDetails } from '@qr-tag/core/model';
import { memo } from 'react';
import { t } from '@/locales';
import { CardHeading } from './CardHeading';
import { CardSurface } from './CardSurface';

type LiveCardProps = Pick<TagDetails, 'name' | 'itemType' | 'mode'>;

/** The card above the editor's fields, which follows them. */
export const LiveCard = memo(function LiveCard({ name, itemType, mode }: LiveCardProps) {
  return (
    <CardSurface itemType={itemType}>
      <CardHeading
        name={name.trim() || t('editor.unnamed')}
        itemType={itemType}
        mode={mode}
        lines={1}
      />
    </CardSurface>
  );
});
