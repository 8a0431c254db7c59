import type { Tag } from '@qr-tag/core/model';
import { router } from 'expo-router';
import { createContext, use, useState } from 'react';
import type { ReactNode } from 'react';
import { PillButton } from '@/components/buttons/PillButton';
import { LiveCard } from '@/components/cards/LiveCard';
import { DiscardDialog } from '@/components/dialogs/DiscardDialog';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { DeleteTagRow } from '@/components/tags/DeleteTagRow';
import { LockedNotice } from '@/components/tags/LockedNotice';
import { SUGGESTED_TYPES } from '@/constants/items';
import type { Suggestion } from '@/constants/items';
import { TagFormContext, useOpenForm } from '@/context/TagFormContext';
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

/** Lets the screen be left without a question. */
const ReleaseContext = createContext<(() => void) | null>(null);
const useRelease = (): (() => void) => use(ReleaseContext)!;

/** Edits `tag`, or makes a new one for null. */
export function TagEditor({ tag }: { tag: Tag | null }) {
  return (
    <EditingProvider tag={tag}>
      <Screen
        title={t(tag ? 'editor.editTitle' : 'editor.newTitle')}
        footer={<Footer isNew={!tag} />}
      >
        <Fields tag={tag} />
      </Screen>
    </EditingProvider>
  );
}

/** Holds the form apart from the screen, so that a keystroke does not redraw the screen's frame. */
function EditingProvider({ tag, children }: { tag: Tag | null; children: ReactNode }) {
  const form = useTagForm(tag);
  const { question, release } = useLeaveGuard(form.edited);
  return (
    <TagFormContext value={form}>
      <ReleaseContext value={release}>{children}</ReleaseContext>
      {question && <DiscardDialog {...question} />}
    </TagFormContext>
  );
}

function Footer({ isNew }: { isNew: boolean }) {
  const showToast = useToast();
  const { save, saving } = useOpenForm();
  const release = useRelease();
  const leave = (saved: Tag): void => {
    release();
    showToast({ text: t(isNew ? 'editor.created' : 'editor.saved') });
    if (isNew) router.replace(`/tags/${saved.id}`);
    else router.dismissTo(`/tags/${saved.id}`);
  };
  return (
    <>
      <SaveProblem />
      <PillButton label={t('common.save')} busy={saving} onPress={() => void save(leave)} />
    </>
  );
}

function Fields({ tag }: { tag: Tag | null }) {
  const { values, change } = useOpenForm();
  const release = useRelease();
  const [picked, setPicked] = useState<Suggestion | null>(null);
  const { itemType, mode } = values;
  const suggestion = picked && SUGGESTED_TYPES[picked] === itemType ? picked : null;
  return (
    <>
      <LiveCard name={values.name} itemType={itemType} mode={mode} />
      {tag?.locked && <LockedNotice tag={tag} />}
      {!tag && <SuggestionChips selected={suggestion} onPick={setPicked} change={change} />}
      <ItemFields />
      <Section title={t('editor.lost.title')}>
        <LostFields offer={t(`editor.offer.${suggestion ?? itemType}`)} />
      </Section>
      <VisibilityGrid mode={mode} tagId={tag?.id} />
      <PrivateModeRow value={values.privateMode} change={change} />
      <LivePreview key={mode} />
      {tag && <DeleteTagRow tag={tag} onDeleted={release} />}
    </>
  );
}
