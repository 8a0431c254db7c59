import { CHANNELS } from '@qr-tag/core/model';
import type { FinderPage } from '@qr-tag/core/model';
import { PAGE_WORDS } from '@qr-tag/core/page-words';
import { translatedPage } from '@qr-tag/core/suggestions';
import { View } from 'react-native';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { CHANNEL_ICONS } from '@/constants/items';
import { SIZE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import { currentLanguage, t } from '@/locales';
import { fillInOrder } from '@/locales/mixed-directions';
import { displayContact } from '@/utils/tag-form';

/** A picture of the finder page. It is given only what a finder may learn. */
export function FinderPreview({ page }: { page: FinderPage }) {
  const styles = useStyles();
  const words = PAGE_WORDS[currentLanguage()];
  const { name, lost, contact } = translatedPage(page, currentLanguage());
  const channels = CHANNELS.filter((channel) => contact[channel]);
  return (
    <View role="group" aria-label={t('editor.preview.label')} style={styles.page}>
      <View style={styles.mark}>
        <Icon name="tag-heart" size={16} color="accentText" />
        <Text variant="badge" color="accentText">
          {t('common.appName')}
        </Text>
      </View>
      <View>
        <Text variant="small" color="muted" centered>
          {words.thanks}
        </Text>
        <Text variant="heading" centered>
          {name.trim() || t('editor.unnamed')}
        </Text>
      </View>
      {lost && (
        <View style={styles.lost}>
          <View style={styles.line}>
            <Icon name="alert" size={18} color="onNotice" />
            <Text variant="strong" color="onNotice" style={styles.text}>
              {words.lost}
            </Text>
          </View>
          {lost.message ? <Text color="onNotice">{lost.message}</Text> : null}
          {lost.reward ? (
            <Text variant="strong" color="onNotice">
              {fillInOrder(`${words.reward} %{reward}`, lost)}
            </Text>
          ) : null}
        </View>
      )}
      <View style={styles.chat}>
        <Text variant="button" color="onAccent" centered>
          {words.messageOwner}
        </Text>
      </View>
      <Text variant="label" color="muted" centered>
        {words.anonymous}
      </Text>
      {channels.length > 0 && (
        <RowGroup>
          {channels.map((channel) => (
            <Row
              key={channel}
              icon={CHANNEL_ICONS[channel]}
              caption={words.channels[channel]}
              label={displayContact(channel, contact[channel]!)}
            />
          ))}
        </RowGroup>
      )}
      <RowGroup>
        <Row icon="numeric-1-circle-outline" label={words.sayWhere} />
        <Row icon="numeric-2-circle-outline" label={words.ownerAlerted} />
        <Row icon="numeric-3-circle-outline" label={words.noWait} detail={words.byEmail} />
      </RowGroup>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  page: {
    gap: 10,
    padding: 16,
    borderRadius: SIZE.radius,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.raised,
  },
  mark: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
  lost: { gap: 4, padding: 14, borderRadius: 12, backgroundColor: palette.notice },
  chat: {
    paddingHorizontal: 16,
    paddingVertical: 9,
    borderRadius: 20,
    backgroundColor: palette.accent,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
}));
