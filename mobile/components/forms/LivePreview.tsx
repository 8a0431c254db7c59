import { MODES } from '@qr-tag/core/model';
import type { Mode } from '@qr-tag/core/model';
import { useState } from 'react';
import { Segments } from '@/components/inputs/Segments';
import { Section } from '@/components/layout/Section';
import { FinderPreview } from '@/components/tags/FinderPreview';
import type { TagForm } from '@/hooks/useTagForm';
import { t } from '@/locales';
import { previewOf } from '@/utils/tag-form';

const modeName = (mode: Mode): string => t(`tags.mode.${mode}`);

/** Opens on the tag's mode and follows it, but can look at the others without changing it. */
export function LivePreview({ form: { values, contact } }: { form: TagForm }) {
  const [look, setLook] = useState({ from: values.mode, at: values.mode });
  if (look.from !== values.mode) setLook({ from: values.mode, at: values.mode });
  const title = t('tags.preview.title');
  return (
    <Section
      title={title}
      note={
        look.at === values.mode
          ? undefined
          : t('tags.preview.otherMode', { mode: modeName(values.mode) })
      }
    >
      <Segments
        label={title}
        value={look.at}
        options={MODES}
        nameOf={modeName}
        onChange={(at) => setLook({ ...look, at })}
      />
      <FinderPreview page={previewOf({ ...values, mode: look.at }, contact)} />
    </Section>
  );
}
