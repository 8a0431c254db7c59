import type { Scan } from '@qr-tag/core/model';
import { useRouter } from 'expo-router';
import { memo } from 'react';
import { Row } from '@/components/rows/Row';
import { useCalendar } from '@/hooks/useCalendar';
import { t } from '@/locales';

export const ScanRow = memo(function ScanRow({
  scan: { at, city, again, sessionId },
}: {
  scan: Scan;
}) {
  const router = useRouter();
  const { clockTime, dayName } = useCalendar();
  return (
    <Row
      caption={`${dayName(at)} ${clockTime(at)}`}
      label={city ? t('scans.near', { city }) : t('common.unknownCity')}
      detail={again ? t('scans.again') : undefined}
      value={t(sessionId ? 'scans.chatStarted' : 'scans.noChat')}
      onPress={sessionId ? () => router.push(`/chats/${sessionId}`) : undefined}
    />
  );
});
