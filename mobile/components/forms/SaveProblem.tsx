import { ScrollView, useWindowDimensions } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { useOpenForm } from '@/context/TagFormContext';
import { t } from '@/locales';

/** Why the last save did not go through. */
export function SaveProblem() {
  const { failure, changedElsewhere } = useOpenForm();
  const { height } = useWindowDimensions();
  if (failure) {
    const causes = Object.values(failure.fields ?? {});
    return <Banner tone="error" text={causes.length > 0 ? causes.join('\n') : failure.message} />;
  }
  if (changedElsewhere.length === 0) return null;
  const lines = [
    t('editor.stale.intro'),
    ...changedElsewhere.map((change) => `• ${change}`),
    t('editor.stale.outro'),
  ];
  return (
    <ScrollView tabIndex={0} style={{ maxHeight: height / 3 }}>
      <Banner tone="warning" icon="sync-alert" text={lines.join('\n')} />
    </ScrollView>
  );
}
