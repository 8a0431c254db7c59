import type { Contact, Tag } from '@qr-tag/core/model';
import { router, useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useToast } from '@/context/ToastProvider';
import { t } from '@/locales';
import { failureOf } from '@/services/api/failure';
import { feelSuccess } from '@/services/display/haptics';
import { useLeaveGuard } from './useLeaveGuard';
import { useTagForm } from './useTagForm';

export type TagForm = ReturnType<typeof useGuardedTagForm>;

interface Ending {
  savedText(tag: Tag): string;
  leave(tag: Tag): void;
}

/**
 * A tag form that asks before it is left, and tells the owner how a save ended. A slow save can
 * outlast its sheet or screen. It then still reports, by a toast, but it moves no screen.
 */
export function useGuardedTagForm(tag: Tag | null, contact: Contact, ending: Ending) {
  const { submit, ...form } = useTagForm(tag, contact);
  const guard = useLeaveGuard(form.unsaved);
  const showToast = useToast();
  const navigation = useNavigation();
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
    };
  }, []);

  const save = async (confirmedNumber?: string): Promise<void> => {
    const result = await submit(confirmedNumber);
    if (!result) return;
    const { outcome, editing } = result;
    const isOnScreen = mounted.current && navigation.isFocused();
    if ('saved' in outcome) {
      feelSuccess();
      showToast({ text: ending.savedText(outcome.saved) });
      if (!isOnScreen) return;
      guard.release();
      return ending.leave(outcome.saved);
    }
    const failure = 'error' in outcome ? failureOf(outcome.error) : null;
    if (!isOnScreen) {
      const text = t(editing.unanswered.length > 0 ? 'editor.late.unsure' : 'editor.late.failed', {
        name: form.draft.name,
        reason: failure?.message ?? t('editor.stale.title'),
      });
      showToast({ icon: 'alert-circle-outline', text });
    } else if (failure?.code === 'plan_limit') {
      router.navigate('/paywall');
    }
  };

  return { ...form, guard, save };
}
