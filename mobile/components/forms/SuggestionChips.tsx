import { SUGGESTED_TYPES, suggestedName } from '@qr-tag/core/suggestions';
import type { Suggestion } from '@qr-tag/core/suggestions';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/buttons/Chip';
import { Banner } from '@/components/feedback/Banner';
import { ITEM_ICONS } from '@/constants/items';
import { useOpenForm } from '@/context/TagFormContext';
import { currentLanguage, t } from '@/locales';
import { feelSelection } from '@/services/display/haptics';

interface SuggestionChipsProps {
  selected: Suggestion | null;
  onPick: (suggestion: Suggestion) => void;
}

const SUGGESTIONS = Object.keys(SUGGESTED_TYPES) as Suggestion[];

const nameOf = (suggestion: Suggestion): string => suggestedName(suggestion, currentLanguage());

export function SuggestionChips({ selected, onPick }: SuggestionChipsProps) {
  const { change } = useOpenForm();
  const pick = (suggestion: Suggestion): void => {
    const untouched = ['', ...SUGGESTIONS.map(nameOf)];
    feelSelection();
    onPick(suggestion);
    change(({ name }) => ({
      itemType: SUGGESTED_TYPES[suggestion],
      name: untouched.includes(name.trim()) ? nameOf(suggestion) : name,
    }));
  };
  return (
    <>
      <View role="radiogroup" aria-label={t('editor.suggestions')} style={styles.chips}>
        {SUGGESTIONS.map((suggestion) => (
          <Chip
            key={suggestion}
            icon={suggestion === 'child' ? 'human-child' : ITEM_ICONS[suggestion]}
            label={nameOf(suggestion)}
            selected={suggestion === selected}
            onPress={() => pick(suggestion)}
          />
        ))}
      </View>
      {selected === 'child' && <Banner tone="warning" text={t('editor.childAdvice')} />}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -4 },
});
