import { APP_SCHEME } from '@qr-tag/core/account';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { PillButton } from '@/components/buttons/PillButton';
import { t } from '@/locales';

/** Hands a screen over from the browser, where mailed links open, to the phone app. */
export function OpenInApp({ path }: { path: string | null }) {
  if (!path || Platform.OS !== 'web') return null;
  return (
    <PillButton
      tone="quiet"
      icon="cellphone"
      label={t('auth.openInApp')}
      onPress={() => void openURL(`${APP_SCHEME}:/${path}`)}
    />
  );
}
