import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { localPush } from '@/services/push/local-push';
import type { PushPermission } from '@/services/push/types';
import { onForeground } from '@/services/realtime/foreground';
import { selectUser } from '@/store/account';
import { useAppStore } from '@/store/hooks';
import { profileApi } from '@/store/profile-api';

/** Null until it is known. It is read again whenever the owner may be back from the settings. */
export function usePushPermission(): [PushPermission | null, request: () => void] {
  const store = useAppStore();
  const [permission, setPermission] = useState<PushPermission | null>(null);
  const learn = useCallback(
    (status: PushPermission) => {
      setPermission(status);
      const pushEnabled = status === 'granted';
      const isAnswered = pushEnabled || status === 'denied';
      if (isAnswered && selectUser(store.getState())?.pushEnabled === !pushEnabled) {
        void store.dispatch(profileApi.endpoints.editProfile.initiate({ pushEnabled }));
      }
    },
    [store],
  );
  useFocusEffect(
    useCallback(() => {
      const read = (): void => void localPush.permissionStatus().then(learn);
      read();
      return onForeground(read);
    }, [learn]),
  );
  return [permission, () => void localPush.register().then(learn)];
}
