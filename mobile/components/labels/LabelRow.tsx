import type { Tag } from '@qr-tag/core/model';
import { useState } from 'react';
import { LabelSheet } from '@/components/later';
import { Row } from '@/components/rows/Row';
import { t } from '@/locales';

export function LabelRow({ tag }: { tag: Tag }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row icon="printer" label={t('labels.title')} onPress={() => setOpen(true)} />
      {open && <LabelSheet tags={[tag]} onClose={() => setOpen(false)} />}
    </>
  );
}
