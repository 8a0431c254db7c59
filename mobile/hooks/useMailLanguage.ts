import { useEffect } from 'react';
import { languageChoice, languageOf } from '@/services/language/choice';
import { drafts } from '@/services/storage/shelves';
import { selectUser } from '@/store/account';
import { useAppSelector } from '@/store/hooks';
import { useEditProfileMutation } from '@/store/profile-api';

const TOLD = 'language-told';

/**
 * Tells the server this device's language, once for each sign-in and each change of language.
 * Mails then follow the latest of those, and two devices that differ do not take turns for ever.
 */
export function useMailLanguage(): void {
  const user = useAppSelector(selectUser);
  const [editProfile] = useEditProfileMutation();
  useEffect(() => {
    const language = languageOf(languageChoice());
    if (!user || drafts.read(TOLD) === language) return;
    // A request that fails is made again when the account is next read.
    if (user.language === language) drafts.write(TOLD, language);
    else void editProfile({ language });
  }, [user, editProfile]);
}
