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
import { useToast } from '@/context/ToastProvider';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useTagForm } from '@/hooks/useTagForm';
import type { TagForm } from '@/hooks/useTagForm';
import { t } from '@/locales';
import { ItemFields } from './ItemFields';
import { LivePreview } from './LivePreview';
import { LostFields } from './LostFields';
import { PrivateModeRow } from './PrivateModeRow';
import { SaveProblem } from './SaveProblem';
import { SuggestionChips } from './SuggestionChips';
import { VisibilityGrid } from './VisibilityGrid';

interface Editing {
  form: TagForm;
  save: () => void;
  /** Lets the screen be left without a question. */
  release: () => void;
}

const EditingContext = createContext<Editing | null>(null);
const useEditing = (): Editing => use(EditingContext)!;

/** Edits `tag`, or makes a new one for null. */
export function TagEditor({ tag }: { tag: Tag | null }) {
  return (
    <EditingProvider tag={tag}>
      <Screen title={t(tag ? 'editor.editTitle' : 'editor.newTitle')} footer={<Footer />}>
        <Fields tag={tag} />
      </Screen>
    </EditingProvider>
  );
}

/** Holds the form apart from the screen, so that a keystroke does not redraw the screen's frame. */
function EditingProvider({ tag, children }: { tag: Tag | null; children: ReactNode }) {
  const showToast = useToast();
  const form = useTagForm(tag);
  const { question, release } = useLeaveGuard(form.edited);
  const leave = (saved: Tag): void => {
    release();
    showToast({ text: t(tag ? 'editor.saved' : 'editor.created') });
    if (tag) router.dismissTo(`/tags/${saved.id}`);
    else router.replace(`/tags/${saved.id}`);
  };
  return (
    <EditingContext value={{ form, release, save: () => void form.save(leave) }}>
      {children}
      {question && <DiscardDialog {...question} />}
    </EditingContext>
  );
}

function Footer() {
  const { form, save } = useEditing();
  return (
    <>
      <SaveProblem form={form} />
      <PillButton label={t('common.save')} busy={form.saving} onPress={save} />
    </>
  );
}

function Fields({ tag }: { tag: Tag | null }) {
  const { form, release } = useEditing();
  const [picked, setPicked] = useState<Suggestion | null>(null);
  const { values, change } = form;
  const { itemType, mode } = values;
  const suggestion = picked && SUGGESTED_TYPES[picked] === itemType ? picked : null;
  return (
    <>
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
      {tag && <DeleteTagRow tag={tag} onDeleted={release} />}
    </>
  );
}
