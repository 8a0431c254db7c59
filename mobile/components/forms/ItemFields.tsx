import { ITEM_TYPES, MODES } from '@qr-tag/core/model';
import { ItemDisc } from '@/components/cards/ItemDisc';
import { Picker } from '@/components/inputs/Picker';
import { Section } from '@/components/layout/Section';
import { RowGroup } from '@/components/rows/RowGroup';
import { IconDisc } from '@/components/text/IconDisc';
import { MODE_ICONS } from '@/constants/items';
import { useOpenForm } from '@/context/TagFormContext';
import { t } from '@/locales';
import { itemTypeName } from '@/utils/item-type';
import { TagTextField } from './TagTextField';

/** The two fields that shape every finder's page, which is why they stand above the grid. */
export function NameAndMode() {
  const { values, change } = useOpenForm();
  return (
    <RowGroup>
      <TagTextField
        field="name"
        label={t('editor.name')}
        aside={t('editor.public')}
        placeholder={t('editor.namePlaceholder')}
        enterKeyHint="done"
      />
      <Picker
        label={t('editor.mode')}
        value={values.mode}
        options={MODES}
        describe={(mode) => ({
          label: t(`tags.mode.${mode}`),
          detail: t(`editor.modeHelp.${mode}`),
          leading: <IconDisc name={MODE_ICONS[mode]} />,
        })}
        onChange={(mode) => change(() => ({ mode }))}
      />
    </RowGroup>
  );
}

export function OwnerOnlyFields() {
  const { values, change } = useOpenForm();
  return (
    <Section title={t('editor.ownerOnly')}>
      <RowGroup>
        <Picker
          label={t('editor.itemType')}
          value={values.itemType}
          options={ITEM_TYPES}
          describe={(type) => ({
            label: itemTypeName(type),
            leading: <ItemDisc filled itemType={type} size={32} />,
          })}
          onChange={(itemType) => change(() => ({ itemType }))}
        />
        <TagTextField
          field="description"
          label={t('editor.description')}
          placeholder={t('editor.descriptionPlaceholder')}
          multiline
        />
      </RowGroup>
    </Section>
  );
}
