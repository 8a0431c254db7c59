import { useSyncExternalStore } from 'react';
import { Banner } from '@/components/feedback/Banner';
import { t } from '@/locales';
import { ownerSocket } from '@/services/realtime/owner-socket';

/** For a list that is kept current by polling, because the network lets no socket through. */
export function ReconnectingBanner() {
  const state = useSyncExternalStore(ownerSocket.onState, ownerSocket.state);
  return state === 'down' && <Banner icon="cloud-off-outline" text={t('chats.list.lagging')} />;
}
