import type { Href } from 'expo-router';
import { router } from 'expo-router';
import { useState } from 'react';
import { LabelSheet, ModeSheet } from '@/components/later';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { Sheet } from '@/components/sheets/Sheet';
import { LockedNotice } from '@/components/tags/LockedNotice';
import { t } from '@/locales';
import { selectContact } from '@/store/account';
import { useAppSelector } from '@/store/hooks';
import { selectTag } from '@/store/tags';

export function CardMenu({ tagId, onClose }: { tagId: string; onClose: () => void }) {
  const tag = useAppSelector((state) => selectTag(state, tagId));
  const knowsContact = useAppSelector((state) => selectContact(state) !== null);
  const [opened, setOpened] = useState<'mode' | 'print'>();
  if (!tag) return null;
  if (opened === 'print') return <LabelSheet tags={[tag]} onClose={onClose} />;
  if (opened === 'mode' && !tag.locked) return <ModeSheet tag={tag} onClose={onClose} />;

  const leaveFor = (href: Href): void => {
    onClose();
    router.navigate(href);
  };
  return (
    <Sheet title={tag.name} onClose={onClose}>
      {tag.locked && <LockedNotice tag={tag} onUpgrade={() => leaveFor('/paywall')} />}
      <RowGroup>
        {!tag.locked && (
          <Row
            icon="swap-horizontal"
            label={t('tags.detail.mode')}
            value={t(`tags.mode.${tag.mode}`)}
            // The sheet cannot say what a mode shows without the contact details. Tag detail waits for them.
            onPress={() => (knowsContact ? setOpened('mode') : leaveFor(`/tags/${tagId}`))}
          />
        )}
        <Row icon="printer" label={t('labels.print')} onPress={() => setOpened('print')} />
        {!tag.locked && (
          <Row
            icon="pencil"
            label={t('tags.detail.edit')}
            onPress={() => leaveFor(`/tags/${tagId}/edit`)}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
