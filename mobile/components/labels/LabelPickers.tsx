import { LABEL_DIMENSIONS, LABEL_SIZES } from '@qr-tag/core/labels';
import type { LabelSize } from '@qr-tag/core/labels';
import { LANGUAGE_CODES, LANGUAGES } from '@qr-tag/core/languages';
import type { Language } from '@qr-tag/core/languages';
import { Picker } from '@/components/inputs/Picker';
import { t } from '@/locales';

interface Choice<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function LabelLanguagePicker(choice: Choice<Language>) {
  const namesOf = (second: Language): string =>
    [...new Set([LANGUAGES.en.name, LANGUAGES[second].name])].join(' + ');
  return (
    <Picker
      {...choice}
      label={t('labels.language')}
      options={LANGUAGE_CODES}
      describe={(language) => ({ label: namesOf(language) })}
    />
  );
}

export function LabelSizePicker({ value, onChange }: Choice<LabelSize | undefined>) {
  return (
    <Picker<LabelSize | 'suited'>
      label={t('labels.size')}
      value={value ?? 'suited'}
      options={['suited', ...LABEL_SIZES]}
      describe={(size) => ({
        label: t(`labels.sizes.${size}`),
        detail: size === 'suited' ? undefined : t('labels.dimensions', LABEL_DIMENSIONS[size]),
      })}
      onChange={(size) => onChange(size === 'suited' ? undefined : size)}
    />
  );
}
