import { MAX_TAGS_PER_SWITCH } from '@qr-tag/core/mode-switch';
import { MODES } from '@qr-tag/core/model';
import type { Contact, Mode, Tag } from '@qr-tag/core/model';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { PillButton } from '@/components/buttons/PillButton';
import { Banner } from '@/components/feedback/Banner';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { Sheet } from '@/components/sheets/Sheet';
import { MODE_ICONS } from '@/constants/items';
import { useToast } from '@/context/ToastProvider';
import { useTask } from '@/hooks/useTask';
import { t } from '@/locales';
import { failureOf } from '@/services/api/failure';
import { useAppStore } from '@/store/hooks';
import { switchModes } from '@/store/switch-modes';
import { tagNames } from '@/utils/tag-summary';
import { SwitchEffects } from './SwitchEffects';

interface SwitchModesSheetProps {
  tags: Tag[];
  contact: Contact;
  onClose: () => void;
  onDone: () => void;
}

export function SwitchModesSheet({ tags, contact, onClose, onDone }: SwitchModesSheetProps) {
  const store = useAppStore();
  const showToast = useToast();
  const task = useTask<'switch'>();
  const { height } = useWindowDimensions();
  const [mode, setMode] = useState<Mode>();
  // The owner confirms the tags as they read about them, so a later change elsewhere is a conflict.
  const [reviewed, setReviewed] = useState<Tag[] | null>(tags);
  if (reviewed === null) setReviewed(tags);
  const isOpen = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  const locked = (reviewed ?? tags).filter((tag) => tag.locked);
  const changing = (reviewed ?? tags).filter((tag) => !tag.locked);
  const count = changing.length;
  const tooMany = count > MAX_TAGS_PER_SWITCH;
  const canSwitch = count > 0 && !tooMany;

  function finish(chosen: Mode): void {
    showToast({ text: t('tags.several.done', { count, mode: t(`tags.mode.${chosen}`) }) });
    if (!isOpen.current) return;
    onClose();
    onDone();
  }
  function report(error: unknown): never {
    const { code, message } = failureOf(error);
    if (code === 'stale_edit') setReviewed(null);
    if (!isOpen.current) showToast({ text: message, icon: 'alert-circle' });
    throw error;
  }
  const confirm = (chosen: Mode): void =>
    task.run('switch', () =>
      switchModes(store, changing, chosen).then(() => finish(chosen), report),
    );

  // What will show stays beside the button, so that it cannot be confirmed unseen.
  const footer = canSwitch && (
    <>
      <ScrollView
        tabIndex={0}
        style={{ maxHeight: height / 4 }}
        contentContainerStyle={styles.effects}
      >
        {mode && <SwitchEffects tags={changing} mode={mode} contact={contact} />}
      </ScrollView>
      <PillButton
        label={
          mode
            ? t('tags.several.confirm', { count, mode: t(`tags.mode.${mode}`) })
            : t('tags.several.choose')
        }
        disabled={!mode}
        busy={task.running !== null}
        onPress={() => mode && confirm(mode)}
      />
    </>
  );
  return (
    <Sheet title={t('tags.select.setMode')} footer={footer} error={task.error} onClose={onClose}>
      {tooMany && (
        <Banner tone="warning" text={t('tags.several.tooMany', { max: MAX_TAGS_PER_SWITCH })} />
      )}
      {canSwitch && (
        <RowGroup role="radiogroup" aria-label={t('tags.detail.mode')}>
          {MODES.map((option) => (
            <Row
              key={option}
              icon={MODE_ICONS[option]}
              label={t(`tags.mode.${option}`)}
              detail={t(`editor.modeHelp.${option}`)}
              selected={option === mode}
              onPress={() => task.running || setMode(option)}
            />
          ))}
        </RowGroup>
      )}
      {locked.length > 0 && (
        <Banner icon="lock" text={t('tags.several.locked', { names: tagNames(locked) })} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ effects: { gap: 8 } });
