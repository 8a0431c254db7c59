import type { Mode } from '@qr-tag/core/model';
import { finderPage } from '@qr-tag/core/visibility';
import { Banner } from '@/components/feedback/Banner';
import { useOpenForm } from '@/context/TagFormContext';
import { t } from '@/locales';
import { modeList } from '@/utils/tag-summary';

/** Points out where, among `modes`, a shown WhatsApp number gives a hidden phone number away. */
export function SameNumberNote({ modes }: { modes: readonly Mode[] }) {
  const { draft } = useOpenForm();
  const leaking = modes.filter((mode) => {
    const shown = finderPage({ ...draft, mode }, draft.contact).contact;
    return !shown.phone && shown.whatsapp === draft.contact.phone;
  });
  if (leaking.length === 0) return null;
  return <Banner tone="warning" text={t('editor.grid.sameNumber', { modes: modeList(leaking) })} />;
}
