import { MODES } from '@qr-tag/core/model';
import type { Mode } from '@qr-tag/core/model';
import { finderPage } from '@qr-tag/core/visibility';
import { useDeferredValue, useState } from 'react';
import { Segments } from '@/components/inputs/Segments';
import { Section } from '@/components/layout/Section';
import { FinderPreview } from '@/components/tags/FinderPreview';
import { useOpenForm } from '@/context/TagFormContext';
import { t } from '@/locales';

const modeName = (mode: Mode): string => t(`tags.mode.${mode}`);

/** Opens on the tag's mode, and can look at the others without changing it. */
export function LivePreview() {
  const { draft } = useOpenForm();
  const [lookedAt, lookAt] = useState(draft.mode);
  // The key or switch is painted first, and the preview right after it.
  const shown = useDeferredValue(draft);
  const title = t('editor.preview.title');
  return (
    <Section
      title={title}
      note={
        lookedAt === draft.mode
          ? undefined
          : t('editor.preview.otherMode', { mode: modeName(draft.mode) })
      }
    >
      <Segments
        label={title}
        value={lookedAt}
        options={MODES}
        nameOf={modeName}
        onChange={lookAt}
      />
      <FinderPreview page={finderPage({ ...shown, mode: lookedAt }, shown.contact)} />
    </Section>
  );
}
