import { Toggle } from '@/components/inputs/Toggle';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { useOpenForm } from '@/context/TagFormContext';
import { t } from '@/locales';
import { selectUser } from '@/store/account';
import { useAppSelector } from '@/store/hooks';

export function PrivateModeRow() {
  const { values, saving, change } = useOpenForm();
  const premium = useAppSelector(selectUser)?.plan === 'premium';
  // If the plan lapses with the switch on, it stays, so that it can be switched off.
  if (!premium && !values.privateMode) return null;
  const label = t('editor.privateMode');
  return (
    <RowGroup>
      <Row
        icon="eye-off"
        label={label}
        detail={t('editor.privateModeHelp')}
        trailing={
          <Toggle
            label={label}
            value={values.privateMode}
            disabled={saving}
            onChange={(privateMode) => change(() => ({ privateMode }))}
          />
        }
      />
    </RowGroup>
  );
}
