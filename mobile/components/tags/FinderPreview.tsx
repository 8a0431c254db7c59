import { CHANNELS } from '@qr-tag/core/model';
import type { Channel, FinderPage } from '@qr-tag/core/model';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { CHANNEL_ICONS } from '@/constants/items';
import { SIZE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import { t } from '@/locales';
import { displayContact } from '@/utils/tag-form';

/** A picture of the finder page. It is given only what a finder may learn. */
export const FinderPreview = memo(function FinderPreview({
  page: { name, lost, contact },
}: {
  page: FinderPage;
}) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={t('tags.preview.label')} style={styles.page}>
      <View>
        <Text variant="label" color="muted">
          {t('tags.preview.thanks')}
        </Text>
        <Text variant="heading">{name || t('editor.unnamed')}</Text>
      </View>
      {lost && (
        <View style={styles.lost}>
          <View style={styles.line}>
            <Icon name="alert" size={18} color="onNotice" />
            <Text variant="strong" color="onNotice" style={styles.text}>
              {t('tags.preview.lost')}
            </Text>
          </View>
          {lost.message ? <Text color="onNotice">{lost.message}</Text> : null}
          {lost.reward ? (
            <Text variant="strong" color="onNotice">
              {t('tags.preview.reward', { reward: lost.reward })}
            </Text>
          ) : null}
        </View>
      )}
      <View style={styles.chat}>
        <Text variant="button" color="onAccent" centered>
          {t('tags.preview.message')}
        </Text>
      </View>
      {CHANNELS.map((channel) => {
        const value = contact[channel];
        return value ? <ContactLine key={channel} channel={channel} value={value} /> : null;
      })}
    </View>
  );
});

const ContactLine = memo(function ContactLine(props: { channel: Channel; value: string }) {
  const styles = useStyles();
  const value = displayContact(props.channel, props.value);
  return (
    <View
      accessible
      accessibilityLabel={`${t(`tags.channel.${props.channel}`)} ${value}`}
      role="group"
      style={styles.line}
    >
      <Icon name={CHANNEL_ICONS[props.channel]} />
      <Text style={styles.text}>{value}</Text>
    </View>
  );
});

const useStyles = paletteStyles((palette) => ({
  page: {
    gap: 12,
    padding: 16,
    borderRadius: SIZE.radius,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.raised,
  },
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
