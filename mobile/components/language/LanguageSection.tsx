import { LANGUAGE_CODES, LANGUAGES } from '@qr-tag/core/languages';
import { Banner } from '@/components/feedback/Banner';
import { Picker } from '@/components/inputs/Picker';
import { Section } from '@/components/layout/Section';
import { RowGroup } from '@/components/rows/RowGroup';
import { useTask } from '@/hooks/useTask';
import { t } from '@/locales';
import { chooseLanguage, languageChoice, languageOf } from '@/services/language/choice';
import type { LanguageChoice } from '@/services/language/choice';

const CHOICES: LanguageChoice[] = ['device', ...LANGUAGE_CODES];

function describe(choice: LanguageChoice) {
  const { name } = LANGUAGES[languageOf(choice)];
  return {
    label: choice === 'device' ? t('common.language.device', { name }) : name,
    leading: null,
  };
}

export function LanguageSection() {
  const { error, run } = useTask(() => t('common.language.notLoaded'));
  return (
    <Section note={t('common.language.note')}>
      <RowGroup>
        <Picker
          label={t('common.language.title')}
          value={languageChoice()}
          options={CHOICES}
          describe={describe}
          onChange={(choice) => {
            if (choice !== languageChoice()) run('choose', () => chooseLanguage(choice));
          }}
        />
      </RowGroup>
      {error && <Banner tone="error" text={error} />}
    </Section>
  );
}
