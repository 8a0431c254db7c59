import type { Contact } from '@qr-tag/core/model';
import type { ReactNode } from 'react';
import { accountApi, selectContact } from '@/store/account';
import { useAppSelector } from '@/store/hooks';
import { PendingScreen } from './PendingScreen';

/** Without the contact details, a preview would show less than a finder sees. */
export function WithContact({ children }: { children: (contact: Contact) => ReactNode }) {
  const contact = useAppSelector(selectContact);
  return contact ? children(contact) : <UnreadContact />;
}

function UnreadContact() {
  const { error, refetch } = accountApi.useGetContactQuery();
  return <PendingScreen error={error} onRetry={refetch} />;
}
