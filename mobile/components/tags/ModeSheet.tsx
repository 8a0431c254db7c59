import { CHANNELS, MODES } from '@qr-tag/core/model';
import type { FinderPage, Tag } from '@qr-tag/core/model';
import { useState } from 'react';
import { PillButton } from '@/components/buttons/PillButton';
import { DiscardDialog } from '@/components/dialogs/DiscardDialog';
import { Banner } from '@/components/feedback/Banner';
import { LostFields } from '@/components/forms/LostFields';
import { SaveProblem } from '@/components/forms/SaveProblem';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { Sheet } from '@/components/sheets/Sheet';
import { SheetInput } from '@/components/sheets/SheetInput';
import { IconDisc } from '@/components/text/IconDisc';
import { MODE_ICONS } from '@/constants/items';
import { TagFormContext } from '@/context/TagFormContext';
import { useToast } from '@/context/ToastProvider';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useTagForm } from '@/hooks/useTagForm';
import { t } from '@/locales';
import { displayContact, previewOf } from '@/utils/tag-form';
import { wordList } from '@/utils/word-list';

function contactShown({ contact }: FinderPage): string {
  const shown = CHANNELS.flatMap((channel) => {
    const value = contact[channel];
    return value ? `${t(`tags.channelInText.${channel}`)} ${displayContact(channel, value)}` : [];
  });
  return shown.length > 0
    ? t('tags.switch.shows', { list: wordList(shown) })
    : t('tags.switch.noContact');
}

/** One tap on a mode switches to it, so each says first what it would show. */
export function ModeSheet({ tag, onClose }: { tag: Tag; onClose: () => void }) {
  const showToast = useToast();
  const [asking, setAsking] = useState(false);
  const form = useTagForm(tag);
  const finish = ({ mode }: Tag): void => {
    showToast({ text: t('tags.switch.done', { mode: t(`tags.mode.${mode}`) }) });
    onClose();
  };
  const { values, contact } = form;
  const title = t('tags.detail.mode');
  const guard = useLeaveGuard(form.edited);
  const closing = asking && { onDiscard: onClose, onKeep: () => setAsking(false) };
  const question = guard.question ?? closing;
  const isLost = tag.mode === 'lost';
  return (
    <Sheet
      title={title}
      holdOpen={form.edited}
      onClose={form.edited ? () => setAsking(true) : onClose}
    >
      {values.privateMode && <Banner icon="eye-off" text={t('tags.switch.privateOn')} />}
      <RowGroup role="radiogroup" aria-label={title}>
        {MODES.map((mode) => (
          <Row
            key={mode}
            leading={<IconDisc name={MODE_ICONS[mode]} />}
            label={t(`tags.mode.${mode}`)}
            detail={t(`tags.modeHelp.${mode}`)}
            emphasis={contactShown(previewOf({ ...values, mode }, contact))}
            selected={mode === tag.mode}
            onPress={() => void form.save(finish, mode)}
          />
        ))}
      </RowGroup>
      <TagFormContext value={form}>
        <LostFields offer={t(`editor.offer.${tag.itemType}`)} input={SheetInput} />
        <SaveProblem />
      </TagFormContext>
      <PillButton
        label={t(isLost ? 'tags.switch.saveText' : 'tags.switch.toLost')}
        busy={form.saving}
        onPress={() => void form.save(finish, 'lost')}
      />
      {question && <DiscardDialog {...question} />}
    </Sheet>
  );
}
