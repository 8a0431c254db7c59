import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { usePalette } from '@/hooks/usePalette';
import { useTask } from '@/hooks/useTask';
import { t } from '@/locales';
import { deleteAccount } from '@/services/session/deletion';
import type { DeletionOutcome } from '@/services/session/deletion';
import { selectUser } from '@/store/account';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { heedRefusal, selectToken } from '@/store/session';
import { DeletionQuestion } from './DeletionQuestion';

const leave = (): void => router.dismissTo('/');

/** Asks, deletes, and then says what happened. It outlasts the session that it ends. */
export function DeleteAccount() {
  const store = useAppStore();
  const palette = usePalette();
  const token = useAppSelector(selectToken);
  const user = useAppSelector(selectUser);
  const [tried, setTried] = useState<{ token: string; outcome: DeletionOutcome } | null>(null);
  const task = useTask<'delete'>();
  useLeaveGuard(task.running !== null);

  const hasNothingToShow = !user && !tried && !task.running;
  useEffect(() => {
    if (hasNothingToShow) leave();
  }, [hasNothingToShow]);

  const deleteWith = (held: string): void =>
    task.run('delete', async () => {
      const outcome = await deleteAccount(held);
      setTried({ token: held, outcome });
      if (outcome === 'deleted' || outcome === 'signedOut') heedRefusal(store, held);
    });

  if (task.running) {
    const spinner = <ActivityIndicator aria-hidden size="large" color={palette.accentText} />;
    return (
      <Screen back={false}>
        <EmptyState
          art={spinner}
          title={t('settings.deletion.running.title')}
          body={t('settings.deletion.running.body')}
        />
      </Screen>
    );
  }
  if (tried) {
    const steps = {
      deleted: { label: t('common.done'), onPress: leave },
      signedOut: { label: t('auth.signIn'), onPress: leave },
      notFresh: { label: t('settings.fresh.title'), onPress: () => setTried(null) },
      unknown: { label: t('common.retry'), onPress: () => deleteWith(tried.token) },
    };
    return (
      <Screen back={token ? '/settings' : false}>
        <EmptyState
          icon={tried.outcome === 'deleted' ? 'check' : 'alert-circle-outline'}
          title={t(`settings.deletion.${tried.outcome}.title`)}
          body={t(`settings.deletion.${tried.outcome}.body`)}
          action={steps[tried.outcome]}
        />
      </Screen>
    );
  }
  return user && token && <DeletionQuestion user={user} onDelete={() => deleteWith(token)} />;
}
