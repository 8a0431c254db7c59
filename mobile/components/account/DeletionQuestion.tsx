import type { User } from '@qr-tag/core/model';
import { useState } from 'react';
import { PillButton } from '@/components/buttons/PillButton';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { Banner } from '@/components/feedback/Banner';
import { Screen } from '@/components/layout/Screen';
import { t } from '@/locales';
import { FreshSignIn } from './FreshSignIn';
import { SignedInAs } from './SignedInAs';

export function DeletionQuestion({ user, onDelete }: { user: User; onDelete: () => void }) {
  const [asking, setAsking] = useState(false);
  const label = t('settings.deletion.label');
  return (
    <Screen title={label} back="/settings">
      <SignedInAs user={user} />
      <Banner tone="warning" text={t('settings.deletion.effect')} />
      <FreshSignIn user={user}>
        <PillButton
          tone="danger"
          icon="trash-can-outline"
          label={label}
          onPress={() => setAsking(true)}
        />
      </FreshSignIn>
      {asking && (
        <ConfirmDialog
          danger
          icon="trash-can-outline"
          title={t('settings.deletion.question')}
          body={t('settings.deletion.final')}
          confirmLabel={label}
          onConfirm={onDelete}
          onCancel={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
