import { accountApi } from '@/store/account';
import { tagsApi } from '@/store/tags-api';
import { useMailLanguage } from './useMailLanguage';

/** Keeps the user, the contact details and the tags read for as long as the owner is signed in. */
export function useOwnerData(): void {
  accountApi.endpoints.getUser.useQuerySubscription();
  accountApi.endpoints.getContact.useQuerySubscription();
  tagsApi.endpoints.syncTags.useQuerySubscription();
  useMailLanguage();
}
