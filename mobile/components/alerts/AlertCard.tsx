import { SECOND } from '@qr-tag/core/limits';
import type { Alert } from '@qr-tag/core/model';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/text/Icon';
import { ToastMessage } from '@/components/toasts/ToastMessage';
import { SIZE } from '@/constants/theme';
import { useOpenAlert } from '@/hooks/useOpenAlert';
import { paletteStyles } from '@/hooks/usePalette';
import { t } from '@/locales';
import { alertQueue } from '@/services/push/alert-queue';
import { onceAppInUse } from '@/services/push/attention';
import { localPush } from '@/services/push/local-push';
import { wordsOfAlert } from '@/utils/alerts';

const SHOWN_FOR = 8 * SECOND;

/** It stays, unacknowledged, for as long as nobody is there to read it. */
export function AlertCard({ alert }: { alert: Alert }) {
  const styles = useStyles();
  const open = useOpenAlert();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = onceAppInUse(() => {
      localPush.acknowledge(alert);
      AccessibilityInfo.announceForAccessibility(t(alert.phrase));
      timer = setTimeout(() => alertQueue.remove(alert), SHOWN_FOR);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [alert]);
  return (
    <View style={styles.card}>
      <Touchable onPress={() => open(alert)} style={styles.message}>
        <ToastMessage
          {...wordsOfAlert(alert)}
          icon={alert.sessionId ? 'message-text' : 'qrcode-scan'}
        />
      </Touchable>
      <Touchable
        aria-label={t('alerts.dismiss')}
        onPress={() => alertQueue.remove(alert)}
        style={styles.dismiss}
      >
        <Icon name="close" color="onSelected" />
      </Touchable>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  card: { flexDirection: 'row', borderRadius: SIZE.radius, backgroundColor: palette.selected },
  message: { flex: 1, marginEnd: -SIZE.margin },
  dismiss: { width: SIZE.touch + 4, alignItems: 'center', justifyContent: 'center' },
}));
