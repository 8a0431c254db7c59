import { ScrollView, useWindowDimensions } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { useOpenForm } from '@/context/TagFormContext';
import { useTapHold } from '@/hooks/useTapHold';
import { t } from '@/locales';
import { failureOf } from '@/services/api/failure';
import { selectUser } from '@/store/account';
import { useAppSelector } from '@/store/hooks';
import { describeConflict } from '@/utils/tag-conflicts';

/** Why the last save did not go through. */
export function SaveProblem() {
  const { outcome, editing } = useOpenForm();
  const premium = useAppSelector(selectUser)?.plan === 'premium';
  const { height } = useWindowDimensions();
  // An impatient second tap on the button must not confirm a conflict that was never read.
  useTapHold(outcome !== undefined && 'conflicts' in outcome);
  if (!outcome || 'saved' in outcome) return null;
  if ('error' in outcome) {
    const { code, message, fields = {} } = failureOf(outcome.error);
    if (code === 'plan_limit' && premium) return null;
    return <Banner tone="error" text={Object.values(fields).join('\n') || message} />;
  }
  const lines = [
    t('editor.stale.title'),
    ...outcome.conflicts.map((part) => `• ${describeConflict(part, editing.base)}`),
    t('editor.stale.advice'),
  ];
  return (
    <ScrollView tabIndex={0} style={{ maxHeight: height / 3 }}>
      <Banner tone="warning" icon="sync-alert" text={lines.join('\n')} />
    </ScrollView>
  );
}
