import type { Contact, Tag } from '@qr-tag/core/model';
import { SUGGESTED_TYPES } from '@qr-tag/core/suggestions';
import type { Suggestion } from '@qr-tag/core/suggestions';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { LiveCard } from '@/components/cards/LiveCard';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { DeleteTagRow } from '@/components/tags/DeleteTagRow';
import { LockedNotice } from '@/components/tags/LockedNotice';
import { TagFormContext, useOpenForm } from '@/context/TagFormContext';
import { useGuardedTagForm } from '@/hooks/useGuardedTagForm';
import { t } from '@/locales';
import { CopyVisibility } from './CopyVisibility';
import { NameAndMode, OwnerOnlyFields } from './ItemFields';
import { LivePreview } from './LivePreview';
import { LostFields } from './LostFields';
import { PrivateModeRow } from './PrivateModeRow';
import { SaveBar } from './SaveBar';
import { SuggestionChips } from './SuggestionChips';
import { VisibilityGrid } from './VisibilityGrid';

interface TagEditorProps {
  /** Null makes a new tag. */
  tag: Tag | null;
  contact: Contact;
}

export function TagEditor({ tag, contact }: TagEditorProps) {
  return (
    <EditingProvider tag={tag} contact={contact}>
      <Screen
        title={t(tag ? 'editor.editTitle' : 'editor.newTitle')}
        footer={<SaveBar label={t('common.save')} />}
      >
        <Fields tag={tag} />
      </Screen>
    </EditingProvider>
  );
}

/** Holds the form apart from the screen, so that a keystroke does not redraw the screen's frame. */
function EditingProvider({ tag, contact, children }: TagEditorProps & { children: ReactNode }) {
  const form = useGuardedTagForm(tag, contact, {
    savedText: () => t(tag ? 'editor.saved' : 'editor.created'),
    leave: ({ id }) => (tag ? router.dismissTo(`/tags/${id}`) : router.replace(`/tags/${id}`)),
  });
  return <TagFormContext value={form}>{children}</TagFormContext>;
}

function Fields({ tag }: { tag: Tag | null }) {
  const { values, guard } = useOpenForm();
  const [picked, setPicked] = useState<Suggestion | null>(null);
  const { name, itemType, mode, privateMode } = values;
  const suggestion = picked && SUGGESTED_TYPES[picked] === itemType ? picked : null;
  return (
    <>
      <LiveCard name={name} itemType={itemType} mode={mode} />
      {tag?.locked && <LockedNotice tag={tag} />}
      {!tag && <SuggestionChips selected={suggestion} onPick={setPicked} />}
      <NameAndMode />
      <VisibilityGrid mode={mode} privateMode={privateMode} />
      <CopyVisibility />
      <PrivateModeRow />
      <Section title={t('editor.lost.title')}>
        <LostFields item={suggestion ?? itemType} />
      </Section>
      <LivePreview key={mode} />
      <OwnerOnlyFields />
      {tag && <DeleteTagRow tag={tag} onDeleted={guard.release} />}
    </>
  );
}
