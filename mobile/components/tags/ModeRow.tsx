import type { Tag } from '@qr-tag/core/model';
import { router } from 'expo-router';
import { useState } from 'react';
import { ModeSheet } from '@/components/later';
import { Row } from '@/components/rows/Row';
import { t } from '@/locales';

export function ModeRow({ tag }: { tag: Tag }) {
  const [open, setOpen] = useState(false);
  if (open && tag.locked) setOpen(false);
  return (
    <>
      <Row
        icon={tag.locked ? 'lock' : 'swap-horizontal'}
        label={t('tags.detail.mode')}
        value={t(`tags.mode.${tag.mode}`)}
        onPress={() => (tag.locked ? router.navigate('/paywall') : setOpen(true))}
      />
      {open && <ModeSheet tag={tag} onClose={() => setOpen(false)} />}
    </>
  );
}
