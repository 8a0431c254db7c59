import { LANGUAGES } from '@qr-tag/core/languages';
import type { Language } from '@qr-tag/core/languages';
import { spacedShortCode } from '@qr-tag/core/short-code';
import type { Whereabouts } from '@qr-tag/core/whereabouts';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PillButton } from '@/components/buttons/PillButton';
import { Overlay } from '@/components/layout/Overlay';
import { Text } from '@/components/text/Text';
import { SIZE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import { currentLanguage, t } from '@/locales';
import { DESK_WORDS } from '@/locales/desk';

interface DeskCardProps {
  /** The finder's, as the best guess at what the people at the desk read. */
  language: Language;
  shortCode: string;
  whereabouts: Whereabouts;
  onClose: () => void;
}

export function DeskCard({ language, shortCode, whereabouts, onClose }: DeskCardProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [theirs, ours] = [DESK_WORDS[language], DESK_WORDS[currentLanguage()]];
  const isForeign = language !== currentLanguage();
  // The language picks the voice of a screen reader, and Japanese or Chinese forms of a character.
  const inTheirs = {
    lang: language,
    accessibilityLanguage: language,
    style: { writingDirection: LANGUAGES[language].direction },
  };
  const facts = [
    ['code', spacedShortCode(shortCode)],
    ['reference', whereabouts.reference],
    ['place', whereabouts.place],
  ] as const;
  return (
    <Overlay label={t('chats.desk.show')} onClose={onClose}>
      <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
        <ScrollView tabIndex={0} contentContainerStyle={[styles.column, styles.content]}>
          <View style={styles.request}>
            <Text variant="title" level={2} centered {...inTheirs}>
              {theirs.request}
            </Text>
            {isForeign && (
              <Text color="muted" centered>
                {ours.request}
              </Text>
            )}
          </View>
          {facts.map(([name, value]) =>
            value ? (
              <View key={name} style={styles.fact}>
                <Text variant="strong" color="accentText" centered {...inTheirs}>
                  {theirs[name]}
                </Text>
                {isForeign && (
                  <Text variant="label" color="muted" centered>
                    {ours[name]}
                  </Text>
                )}
                <Text variant={name === 'place' ? 'heading' : 'title'} selectable centered>
                  {value}
                </Text>
              </View>
            ) : null,
          )}
        </ScrollView>
        <View style={styles.column}>
          <PillButton tone="quiet" label={t('chats.desk.done')} onPress={onClose} />
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = paletteStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.raised },
  column: { width: '100%', maxWidth: SIZE.column, alignSelf: 'center', padding: SIZE.margin },
  content: { flexGrow: 1, justifyContent: 'center', gap: 10 },
  request: { gap: 6, paddingBottom: SIZE.gap },
  fact: {
    gap: 2,
    overflow: 'hidden',
    padding: SIZE.margin,
    borderRadius: SIZE.radius,
    backgroundColor: palette.surface,
  },
}));
