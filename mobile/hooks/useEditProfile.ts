import type { ProfileEdit } from '@qr-tag/core/account';
import { useToast } from '@/context/ToastProvider';
import { useEditProfileMutation } from '@/store/profile-api';

/** For a change made with one tap, which has no form to show its failure in. */
export function useEditProfile(): (edit: ProfileEdit) => Promise<void> {
  const [save] = useEditProfileMutation();
  const toast = useToast();
  return async (edit) => {
    const { error } = await save(edit);
    if (error?.message) toast({ text: error.message, icon: 'alert-circle' });
  };
}
