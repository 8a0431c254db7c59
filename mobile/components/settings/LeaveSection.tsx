import { useState } from 'react';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { useTask } from '@/hooks/useTask';
import { t } from '@/locales';
import { signOut } from '@/store/auth';
import { useAppDispatch } from '@/store/hooks';
import { useDeleteAccountMutation } from '@/store/profile-api';
import { sessionEnded } from '@/store/session';

type Way = 'signOut' | 'deleteAccount';

const ICONS = { signOut: 'logout', deleteAccount: 'trash-can-outline' } as const;

export function LeaveSection() {
  const [asking, setAsking] = useState<Way | null>(null);
  return (
    <>
      <RowGroup>
        {(['signOut', 'deleteAccount'] as const).map((way) => (
          <Row
            key={way}
            icon={ICONS[way]}
            label={t(`settings.${way}.label`)}
            danger={way === 'deleteAccount'}
            onPress={() => setAsking(way)}
          />
        ))}
      </RowGroup>
      {asking && <LeaveDialog way={asking} onCancel={() => setAsking(null)} />}
    </>
  );
}

function LeaveDialog({ way, onCancel }: { way: Way; onCancel: () => void }) {
  const dispatch = useAppDispatch();
  const [deleteAccount] = useDeleteAccountMutation();
  const task = useTask<Way>();

  async function leave(): Promise<void> {
    if (way === 'signOut') return dispatch(signOut());
    await deleteAccount().unwrap();
    dispatch(sessionEnded());
  }

  return (
    <ConfirmDialog
      icon={ICONS[way]}
      danger={way === 'deleteAccount'}
      title={t(`settings.${way}.title`)}
      body={t(`settings.${way}.body`)}
      confirmLabel={t(`settings.${way}.label`)}
      busy={task.running !== null}
      error={task.error}
      onConfirm={() => task.run(way, leave)}
      onCancel={onCancel}
    />
  );
}
