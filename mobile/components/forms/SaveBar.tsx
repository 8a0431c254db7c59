import { PillButton } from '@/components/buttons/PillButton';
import { DiscardDialog } from '@/components/dialogs/DiscardDialog';
import { useOpenForm } from '@/context/TagFormContext';
import { NumberDialog } from './NumberDialog';
import { SaveProblem } from './SaveProblem';

/** The form's one button, with what went wrong above it and the questions that it can raise. */
export function SaveBar({ label }: { label: string }) {
  const { save, saving, mayBeSaved, guard } = useOpenForm();
  return (
    <>
      <SaveProblem />
      <PillButton label={label} busy={saving} onPress={() => void save()} />
      <NumberDialog />
      {guard.question && <DiscardDialog {...guard.question} mayBeSaved={mayBeSaved} />}
    </>
  );
}
