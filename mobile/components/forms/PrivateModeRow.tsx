import { memo } from 'react';
import { Toggle } from '@/components/inputs/Toggle';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import type { ChangeForm } from '@/hooks/useTagForm';
import { t } from '@/locales';
import { selectUser } from '@/store/account';
import { useAppSelector } from '@/store/hooks';

interface PrivateModeRowProps {
  value: boolean;
  change: ChangeForm;
}

export const PrivateModeRow = memo(function PrivateModeRow({ value, change }: PrivateModeRowProps) {
  const premium = useAppSelector(selectUser)?.plan === 'premium';
  // If the plan lapses with the switch on, it stays, so that it can be switched off.
  if (!premium && !value) return null;
  const label = t('editor.privateMode');
  return (
    <RowGroup>
      <Row
        icon="eye-off"
        label={label}
        detail={t('editor.privateModeHelp')}
        trailing={
          <Toggle label={label} value={value} onChange={(privateMode) => change({ privateMode })} />
        }
      />
    </RowGroup>
  );
});
