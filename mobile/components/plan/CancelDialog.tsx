import type { Plan } from '@qr-tag/core/model';
import type { LapseEffects } from '@qr-tag/core/plans';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { Banner } from '@/components/feedback/Banner';
import { useBilling } from '@/hooks/useBilling';
import { useCalendar } from '@/hooks/useCalendar';
import { useTapHold } from '@/hooks/useTapHold';
import { useTask } from '@/hooks/useTask';
import { t } from '@/locales';
import { failureOf } from '@/services/api/failure';
import { useGetLapseEffectsQuery } from '@/store/lapse-api';
import { tagNames } from '@/utils/tag-summary';
import { periodEndOf } from './plan-status';

/** Enough to name all the tags of a household. */
const MOST_NAMED = 20;

export type Ending = 'later' | 'now';

interface CancelDialogProps {
  plan: Plan;
  ending: Ending;
  onClose: () => void;
}

/** Premium cannot be ended until the dialog has said what that does to the owner's tags. */
export function CancelDialog({ plan, ending, onClose }: CancelDialogProps) {
  const billing = useBilling();
  const calendar = useCalendar();
  const task = useTask<'cancel'>();
  const { data: effects, error, isFetching, refetch } = useGetLapseEffectsQuery();
  useTapHold(effects !== undefined);
  const until = ending === 'later' && periodEndOf(plan);
  const cancel = (): void =>
    task.run('cancel', () => billing.cancel(ending === 'now').then(onClose));
  return (
    <ConfirmDialog
      danger
      icon="crown-outline"
      title={t(`plan.cancel.${ending}.title`)}
      body={
        until
          ? t('plan.cancel.later.body', { date: calendar.fullDate(until) })
          : t('plan.cancel.now.body')
      }
      confirmLabel={t(`plan.cancel.${ending}.label`)}
      // Once the request has left, closing the dialog may no longer keep Premium.
      cancelLabel={t(task.running || task.error ? 'common.close' : 'plan.cancel.keep')}
      busy={task.running !== null || isFetching}
      error={task.error ?? (error && failureOf(error).message)}
      onConfirm={effects ? cancel : refetch}
      onCancel={onClose}
    >
      {effects && <EffectsOnTags effects={effects} />}
    </ConfirmDialog>
  );
}

function EffectsOnTags({ effects }: { effects: LapseEffects }) {
  const editable = effects.editable?.name ?? '';
  return (['locked', 'private'] as const)
    .filter((kind) => effects[kind].length > 0)
    .map((kind) => (
      <Banner
        key={kind}
        icon={kind === 'locked' ? 'lock' : 'incognito-off'}
        text={t(`plan.cancel.${kind}`, { names: tagNames(effects[kind], MOST_NAMED), editable })}
      />
    ));
}
