import { Redirect } from 'expo-router';
import { LiveUpdates } from '@/components/alerts/LiveUpdates';
import { ScreenStack } from '@/components/layout/ScreenStack';
import { useOwnerData } from '@/hooks/useOwnerData';
import { useAppSelector } from '@/store/hooks';
import { selectToken } from '@/store/session';

/** A screen opened by a link or an alert still has the tag list behind it. */
export const unstable_settings = { anchor: 'index' };

export default function OwnerLayout() {
  return useAppSelector(selectToken) ? <OwnerScreens /> : <Redirect href="/sign-in" />;
}

function OwnerScreens() {
  useOwnerData();
  return (
    <>
      <ScreenStack />
      <LiveUpdates />
    </>
  );
}
