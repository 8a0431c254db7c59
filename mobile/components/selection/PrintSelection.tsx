import type { Tag } from '@qr-tag/core/model';
import { useState } from 'react';
import { Banner } from '@/components/feedback/Banner';
import { LabelSheet } from '@/components/labels/LabelSheet';
import { t } from '@/locales';
import { tagNames } from '@/utils/tag-summary';

interface PrintSelectionProps {
  tags: Tag[];
  /** The Lost tags that "Select all" left out. Printing them does no harm, so one tap adds them. */
  passedOver: Tag[];
  onClose: () => void;
}

export function PrintSelection({ tags, passedOver, onClose }: PrintSelectionProps) {
  const [withLost, setWithLost] = useState(false);
  return (
    <LabelSheet tags={withLost ? [...passedOver, ...tags] : tags} onClose={onClose}>
      {passedOver.length > 0 && !withLost && (
        <Banner
          text={t('tags.select.lostLeftOut', { names: tagNames(passedOver) })}
          actions={[{ label: t('tags.select.printLost'), onPress: () => setWithLost(true) }]}
        />
      )}
    </LabelSheet>
  );
}
