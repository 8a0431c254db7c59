import type { Tag } from '@qr-tag/core/model';
import { router } from 'expo-router';
import { useState } from 'react';
import { PillButton } from '@/components/buttons/PillButton';
import { LiveCard } from '@/components/cards/LiveCard';
import { DiscardDialog } from '@/components/dialogs/DiscardDialog';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { DeleteTagRow } from '@/components/tags/DeleteTagRow';
import { LockedNotice } from '@/components/tags/LockedNotice';
import { SUGGESTED_TYPES } from '@/constants/items';
import type { Suggestion } from '@/constants/items';
import { useToast } from '@/context/ToastProvider';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useTagForm } from '@/hooks/useTagForm';
import { t } from '@/locales';
import { ItemFields } from './ItemFields';
import { LivePreview } from './LivePreview';
import { LostFields } from './LostFields';
import { PrivateModeRow } from './PrivateModeRow';
import { SaveProblem } from './SaveProblem';
import { SuggestionChips } from './SuggestionChips';
import { VisibilityGrid } from './VisibilityGrid';

/** Edits `tag`, or makes a new one for null. */
export function TagEditor({ tag }: { tag: Tag | null }) {
  const showToast = useToast();
  const [picked, setPicked] = useState<Suggestion | null>(null);
  const form = useTagForm(tag);
  const guard = useLeaveGuard(form.edited);
  const leave = (saved: Tag): void => {
    guard.release();
    showToast({ text: t(tag ? 'editor.saved' : 'editor.created') });
    if (tag) router.dismissTo(`/tags/${saved.id}`);
    else router.replace(`/tags/${saved.id}`);
  };
  const { values, change } = form;
  const { itemType, mode } = values;
  const suggestion = picked && SUGGESTED_TYPES[picked] === itemType ? picked : null;

  return (
    <Screen
      title={t(tag ? 'editor.editTitle' : 'editor.newTitle')}
      footer={
        <>
          <SaveProblem form={form} />
          <PillButton
            label={t('common.save')}
            busy={form.saving}
            onPress={() => void form.save(leave)}
          />
        </>
      }
    >
      <LiveCard name={values.name} itemType={itemType} mode={mode} />
      {tag?.locked && <LockedNotice tag={tag} />}
      {!tag && <SuggestionChips selected={suggestion} onPick={setPicked} change={change} />}
      <ItemFields form={form} />
      <Section title={t('editor.lost.title')}>
        <LostFields form={form} offer={t(`editor.offer.${suggestion ?? itemType}`)} />
      </Section>
      <VisibilityGrid form={form} tagId={tag?.id} />
      <PrivateModeRow value={values.privateMode} change={change} />
      <LivePreview key={mode} form={form} />
      {tag && <DeleteTagRow tag={tag} onDeleted={guard.release} />}
      {guard.question && <DiscardDialog {...guard.question} />}
    </Screen>
  );
}
