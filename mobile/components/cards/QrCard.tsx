import type { Tag } from '@qr-tag/core/model';
import { spacedShortCode } from '@qr-tag/core/short-code';
import { setStringAsync } from 'expo-clipboard';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { ON_CARD, SIZE } from '@/constants/theme';
import { useToast } from '@/context/ToastProvider';
import { t } from '@/locales';
import { useGetQrImageQuery } from '@/store/tags-api';
import { CardHeading } from './CardHeading';
import { CardSurface } from './CardSurface';
import { DrawnQr } from './DrawnQr';

const QR_SIZE = 204;

export function QrCard({ tag }: { tag: Tag }) {
  const { id, url, name, itemType, mode, shortCode } = tag;
  const { currentData: image, isError } = useGetQrImageQuery({ id, url });
  const showToast = useToast();
  const code = spacedShortCode(shortCode);
  const label = t('tags.detail.qr', { name });
  const copy = async (): Promise<void> =>
    showToast(
      (await setStringAsync(shortCode))
        ? { text: t('tags.detail.copied') }
        : { text: t('tags.detail.copyFailed', { code }), icon: 'alert-circle' },
    );
  return (
    <CardSurface itemType={itemType} style={styles.card}>
      <CardHeading name={name} itemType={itemType} mode={mode} />
      <View style={styles.plate}>
        {image && (
          <Image accessible accessibilityLabel={label} source={image} style={styles.image} />
        )}
        {/* A tag never opened on this device has no image to show offline. */}
        {!image && isError && (
          <View accessible role="img" aria-label={label}>
            <DrawnQr url={url} size={QR_SIZE - 36} />
          </View>
        )}
      </View>
      <Touchable
        aria-label={t('tags.detail.copy', { code })}
        onPress={() => void copy()}
        style={styles.copy}
      >
        <Text variant="heading" centered style={styles.code}>
          {code}
        </Text>
        <Icon name="content-copy" size={18} tint={ON_CARD.white} />
      </Touchable>
    </CardSurface>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 6 },
  plate: {
    width: QR_SIZE,
    height: QR_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: SIZE.radius,
    backgroundColor: ON_CARD.white,
  },
  image: { width: QR_SIZE, height: QR_SIZE },
  copy: {
    minHeight: SIZE.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    gap: 8,
    marginTop: -8,
  },
  code: { flexShrink: 1, color: ON_CARD.white, letterSpacing: 2 },
});
