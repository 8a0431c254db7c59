import { MODES } from '@qr-tag/core/model';
import type { Contact, Tag } from '@qr-tag/core/model';
import { finderPage } from '@qr-tag/core/visibility';
import { useState } from 'react';
import { DiscardDialog } from '@/components/dialogs/DiscardDialog';
import { ErrorState } from '@/components/feedback/ErrorState';
import { SaveBar } from '@/components/forms/SaveBar';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { Sheet } from '@/components/sheets/Sheet';
import { Skeleton } from '@/components/skeletons/Skeleton';
import { MODE_ICONS } from '@/constants/items';
import { TagFormContext } from '@/context/TagFormContext';
import { useGuardedTagForm } from '@/hooks/useGuardedTagForm';
import { t } from '@/locales';
import { accountApi, selectContact } from '@/store/account';
import { useAppSelector } from '@/store/hooks';
import { describeShown } from '@/utils/tag-summary';
import { ModeSwitches } from './ModeSwitches';

interface ModeSheetProps {
  tag: Tag;
  onClose: () => void;
}

/** The owner chooses a mode, sees what it shows, and only then confirms it. */
export function ModeSheet(props: ModeSheetProps) {
  const contact = useAppSelector(selectContact);
  return contact ? <ModeForm {...props} contact={contact} /> : <UnreadContact {...props} />;
}

/** Without the contact details, the sheet would promise less than a finder sees. */
function UnreadContact({ onClose }: ModeSheetProps) {
  const { error, refetch } = accountApi.useGetContactQuery();
  return (
    <Sheet title={t('editor.mode')} onClose={onClose}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton heights={[180]} />}
    </Sheet>
  );
}

function ModeForm({ tag, contact, onClose }: ModeSheetProps & { contact: Contact }) {
  const [asking, setAsking] = useState(false);
  const form = useGuardedTagForm(tag, contact, {
    savedText: ({ mode }) => t('editor.switch.done', { mode: t(`tags.mode.${mode}`) }),
    leave: onClose,
  });
  const { draft, editing, hasInput, mayBeSaved, change } = form;
  const title = t('editor.mode');
  const mustAsk = hasInput || editing.unanswered.length > 0;
  const stay = hasInput ? 'editor.switch.saveAndStay' : 'editor.switch.stay';
  const action = t(draft.mode === tag.mode ? stay : 'editor.switch.confirm', {
    mode: t(`tags.mode.${draft.mode}`),
  });
  return (
    <TagFormContext value={form}>
      <Sheet
        title={title}
        holdOpen={mustAsk}
        onClose={mustAsk ? () => setAsking(true) : onClose}
        footer={<SaveBar label={action} />}
      >
        <RowGroup role="radiogroup" aria-label={title}>
          {MODES.map((mode) => {
            const name = t(`tags.mode.${mode}`);
            return (
              <Row
                key={mode}
                icon={MODE_ICONS[mode]}
                label={mode === tag.mode ? t('editor.switch.current', { mode: name }) : name}
                detail={describeShown(finderPage({ ...draft, mode }, draft.contact))}
                selected={mode === draft.mode}
                onPress={() => change(() => ({ mode }))}
              />
            );
          })}
        </RowGroup>
        <ModeSwitches />
        {asking && (
          <DiscardDialog
            mayBeSaved={mayBeSaved}
            onDiscard={onClose}
            onKeep={() => setAsking(false)}
          />
        )}
      </Sheet>
    </TagFormContext>
  );
}
