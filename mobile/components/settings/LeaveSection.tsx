import { router } from 'expo-router';
import { useState } from 'react';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { t } from '@/locales';
import { signOut } from '@/store/auth';
import { useAppDispatch } from '@/store/hooks';

export function LeaveSection() {
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <RowGroup>
        <Row icon="logout" label={t('settings.signOut.label')} onPress={() => setAsking(true)} />
        <Row
          danger
          icon="trash-can-outline"
          label={t('settings.deletion.label')}
          onPress={() => router.push('/delete-account')}
        />
      </RowGroup>
      {asking && (
        <ConfirmDialog
          icon="logout"
          title={t('settings.signOut.title')}
          body={t('settings.signOut.body')}
          confirmLabel={t('settings.signOut.label')}
          onConfirm={() => dispatch(signOut())}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
