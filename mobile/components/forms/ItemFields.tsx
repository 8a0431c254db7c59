import { ITEM_TYPES, MODES } from '@qr-tag/core/model';
import type { ItemType, Mode } from '@qr-tag/core/model';
import { memo } from 'react';
import { ItemDisc } from '@/components/cards/ItemDisc';
import { Picker } from '@/components/inputs/Picker';
import { RowGroup } from '@/components/rows/RowGroup';
import { IconDisc } from '@/components/text/IconDisc';
import { MODE_ICONS } from '@/constants/items';
import { useOpenForm } from '@/context/TagFormContext';
import type { ChangeForm } from '@/hooks/useTagForm';
import { t } from '@/locales';
import { TagTextField } from './TagTextField';

export const ItemFields = memo(function ItemFields() {
  return (
    <RowGroup>
      <TagTextField
        field="name"
        label={t('editor.name')}
        aside={t('editor.public')}
        placeholder={t('editor.namePlaceholder')}
        enterKeyHint="done"
      />
      <TypeField />
      <TagTextField
        field="description"
        label={t('editor.description')}
        aside={t('editor.private')}
        placeholder={t('editor.descriptionPlaceholder')}
        multiline
      />
      <ModeField />
    </RowGroup>
  );
});

function TypeField() {
  const { values, change } = useOpenForm();
  return <TypePicker value={values.itemType} change={change} />;
}

function ModeField() {
  const { values, change } = useOpenForm();
  return <ModePicker value={values.mode} change={change} />;
}

const TypePicker = memo(function TypePicker(props: { value: ItemType; change: ChangeForm }) {
  return (
    <Picker
      label={t('editor.itemType')}
      value={props.value}
      options={ITEM_TYPES}
      describe={(type) => ({
        label: t(`tags.type.${type}`),
        leading: <ItemDisc filled itemType={type} size={32} />,
      })}
      onChange={(itemType) => props.change({ itemType })}
    />
  );
});

const ModePicker = memo(function ModePicker(props: { value: Mode; change: ChangeForm }) {
  return (
    <Picker
      label={t('editor.mode')}
      value={props.value}
      options={MODES}
      describe={(mode) => ({
        label: t(`tags.mode.${mode}`),
        detail: t(`tags.modeHelp.${mode}`),
        leading: <IconDisc name={MODE_ICONS[mode]} />,
      })}
      onChange={(mode) => props.change({ mode })}
    />
  );
});
