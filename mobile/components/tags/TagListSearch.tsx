import { TextInput, View } from 'react-native';
import { Icon } from '@/components/text/Icon';
import { SIZE, TYPE } from '@/constants/theme';
import { paletteStyles, usePalette } from '@/hooks/usePalette';
import { t } from '@/locales';

export function TagListSearch({
  value,
  onChange,
}: {
  value: string;
  onChange: (typed: string) => void;
}) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.frame}>
      <TextInput
        role="searchbox"
        aria-label={t('tags.list.search')}
        placeholder={t('tags.list.search')}
        placeholderTextColor={palette.muted}
        cursorColor={palette.accentText}
        value={value}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        onChangeText={onChange}
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="magnify" color="muted" />
      </View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  frame: { justifyContent: 'center' },
  input: {
    ...TYPE.body,
    minHeight: SIZE.touch,
    // Typed text runs in its own direction, so either end may meet the icon.
    paddingHorizontal: 40,
    borderRadius: SIZE.pill,
    borderWidth: 1,
    borderColor: palette.border,
    color: palette.text,
    backgroundColor: palette.surface,
  },
  icon: { position: 'absolute', start: SIZE.margin, pointerEvents: 'none' },
}));
