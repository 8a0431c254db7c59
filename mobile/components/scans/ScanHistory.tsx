import { EmptyState } from '@/components/feedback/EmptyState';
import { PagedList } from '@/components/lists/PagedList';
import { t } from '@/locales';
import { keptScans } from '@/services/offline/scans';
import { useListScansInfiniteQuery } from '@/store/scans-api';
import { CityCredit } from './CityCredit';
import { ScanRow } from './ScanRow';

export function ScanHistory({ tagId }: { tagId: string }) {
  const query = useListScansInfiniteQuery(tagId);
  const scans = query.currentData?.pages.flatMap((page) => page.scans) ?? keptScans(tagId);
  return (
    <PagedList
      label={t('scans.title')}
      items={scans}
      query={query}
      renderRow={(scan) => <ScanRow scan={scan} />}
      header={scans?.length ? <CityCredit /> : undefined}
      empty={
        <EmptyState
          icon="qrcode-scan"
          title={t('scans.empty.title')}
          body={t('scans.empty.body')}
        />
      }
    />
  );
}
