import type { Scan } from '@qr-tag/core/model';
import { useRouter } from 'expo-router';
import { memo } from 'react';
import { Row } from '@/components/rows/Row';
import { t } from '@/locales';
import { clockTime, dayName } from '@/utils/dates';

export const ScanRow = memo(function ScanRow({ scan: { at, city, sessionId } }: { scan: Scan }) {
  const router = useRouter();
  return (
    <Row
      caption={`${dayName(at)} ${clockTime(at)}`}
      label={city ?? t('common.unknownCity')}
      value={t(sessionId ? 'scans.chatStarted' : 'scans.noChat')}
      onPress={sessionId ? () => router.push(`/chats/${sessionId}`) : undefined}
    />
  );
});
