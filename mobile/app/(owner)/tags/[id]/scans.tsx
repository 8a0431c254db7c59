import { useLocalSearchParams } from 'expo-router';
import { Screen } from '@/components/layout/Screen';
import { ScanHistory } from '@/components/scans/ScanHistory';
import { t } from '@/locales';
import { useAppSelector } from '@/store/hooks';
import { selectTag } from '@/store/tags';

export default function ScanHistoryScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const name = useAppSelector((state) => selectTag(state, id)?.name);
  return (
    <Screen title={t('scans.title')} subtitle={name} back={`/tags/${id}`} scroll={false}>
      <ScanHistory tagId={id} />
    </Screen>
  );
}
