import { useRouter } from 'expo-router';
import { Section } from '@/components/layout/Section';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { Skeleton } from '@/components/skeletons/Skeleton';
import { useMarkTagSeen } from '@/hooks/useMarkTagSeen';
import { t } from '@/locales';
import { failureOf } from '@/services/api/failure';
import { keptScans } from '@/services/offline/scans';
import { useListScansInfiniteQuery } from '@/store/scans-api';
import { CityCredit } from './CityCredit';
import { ScanRow } from './ScanRow';

const SHOWN = 3;

/** The last few scans of a tag. They are kept on the device, like the rest of its details. */
export function RecentScans({ tagId }: { tagId: string }) {
  const router = useRouter();
  useMarkTagSeen(tagId);
  const { currentData, error, refetch } = useListScansInfiniteQuery(tagId);
  const scans = (currentData?.pages[0]?.scans ?? keptScans(tagId))?.slice(0, SHOWN);

  if (scans?.length) {
    return (
      <Section title={t('scans.recent')}>
        <RowGroup>
          {scans.map((scan) => (
            <ScanRow key={scan.id} scan={scan} />
          ))}
          <Row
            icon="history"
            label={t('scans.title')}
            onPress={() => router.push(`/tags/${tagId}/scans`)}
          />
        </RowGroup>
        <CityCredit />
      </Section>
    );
  }
  return (
    <Section title={t('scans.recent')}>
      {scans || error ? (
        <RowGroup>
          {scans ? (
            <Row label={t('scans.empty.title')} detail={t('scans.empty.body')} />
          ) : (
            <Row label={failureOf(error).message} onPress={() => void refetch()} />
          )}
        </RowGroup>
      ) : (
        <Skeleton heights={[62]} />
      )}
    </Section>
  );
}
