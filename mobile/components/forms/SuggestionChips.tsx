import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/buttons/Chip';
import { Banner } from '@/components/feedback/Banner';
import { ITEM_ICONS, SUGGESTED_TYPES } from '@/constants/items';
import type { Suggestion } from '@/constants/items';
import type { ChangeForm } from '@/hooks/useTagForm';
import { t } from '@/locales';
import { feelSelection } from '@/services/display/haptics';

interface SuggestionChipsProps {
  selected: Suggestion | null;
  onPick: (suggestion: Suggestion) => void;
  change: ChangeForm;
}

const SUGGESTIONS = Object.keys(SUGGESTED_TYPES) as Suggestion[];

export const SuggestionChips = memo(function SuggestionChips(props: SuggestionChipsProps) {
  const { selected, onPick, change } = props;
  const suggestedName = useRef('');
  const pick = (suggestion: Suggestion): void => {
    const name = t(`editor.suggestion.${suggestion}`);
    const untouched = ['', suggestedName.current];
    suggestedName.current = name;
    feelSelection();
    onPick(suggestion);
    change((values) => ({
      itemType: SUGGESTED_TYPES[suggestion],
      name: untouched.includes(values.name.trim()) ? name : values.name,
    }));
  };
  return (
    <>
      <View role="radiogroup" aria-label={t('editor.suggestions')} style={styles.chips}>
        {SUGGESTIONS.map((suggestion) => (
          <Chip
            key={suggestion}
            icon={suggestion === 'child' ? 'human-child' : ITEM_ICONS[suggestion]}
            label={t(`editor.suggestion.${suggestion}`)}
            selected={suggestion === selected}
            onPress={() => pick(suggestion)}
          />
        ))}
      </View>
      {selected === 'child' && <Banner tone="warning" text={t('editor.childAdvice')} />}
    </>
  );
});

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -4 },
});
