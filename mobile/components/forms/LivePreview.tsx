import { MODES } from '@qr-tag/core/model';
import type { Mode } from '@qr-tag/core/model';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { Segments } from '@/components/inputs/Segments';
import { Section } from '@/components/layout/Section';
import { FinderPreview } from '@/components/tags/FinderPreview';
import { useOpenForm } from '@/context/TagFormContext';
import { t } from '@/locales';
import { previewOf } from '@/utils/tag-form';

const modeName = (mode: Mode): string => t(`tags.mode.${mode}`);

const ModeSegments = memo(Segments<Mode>);

/** Opens on the tag's mode, and can look at the others without changing it. */
export function LivePreview() {
  const { values, contact } = useOpenForm();
  const [lookedAt, lookAt] = useState(values.mode);
  // The key or switch is painted first, and the preview right after it.
  const page = useDeferredValue(
    useMemo(() => previewOf({ ...values, mode: lookedAt }, contact), [values, lookedAt, contact]),
  );
  const title = t('tags.preview.title');
  return (
    <Section
      title={title}
      note={
        lookedAt === values.mode
          ? undefined
          : t('tags.preview.otherMode', { mode: modeName(values.mode) })
      }
    >
      <ModeSegments
        label={title}
        value={lookedAt}
        options={MODES}
        nameOf={modeName}
        onChange={lookAt}
      />
      <FinderPreview page={page} />
    </Section>
  );
}
