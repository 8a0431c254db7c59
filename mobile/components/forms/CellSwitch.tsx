import { isCellLocked, isTicked } from '@qr-tag/core/visibility';
import type { Cell } from '@qr-tag/core/visibility';
import { useState } from 'react';
import { Toggle } from '@/components/inputs/Toggle';
import { useOpenForm } from '@/context/TagFormContext';
import { t } from '@/locales';
import { withCell } from '@/utils/tag-form';
import { AddressDialog } from './AddressDialog';

/** Shows or hides one channel in one mode. */
export function CellSwitch({ mode, channel }: Cell) {
  const { values, saving, change } = useOpenForm();
  const [asking, setAsking] = useState(false);
  const locked = isCellLocked(mode, channel);
  const flip = (ticked: boolean): void =>
    ticked && channel === 'address' ? setAsking(true) : change(withCell({ mode, channel }, ticked));
  return (
    <>
      <Toggle
        label={t('editor.grid.cell', {
          channel: t(`editor.shown.${channel}`),
          mode: t(`tags.mode.${mode}`),
        })}
        value={isTicked(values.visibility, { mode, channel })}
        locked={locked}
        disabled={saving}
        hint={locked ? t('editor.grid.lockedReason') : undefined}
        onChange={flip}
      />
      {asking && <AddressDialog mode={mode} onClose={() => setAsking(false)} />}
    </>
  );
}
