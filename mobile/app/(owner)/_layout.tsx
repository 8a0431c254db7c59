import { Redirect, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { AlertFrame } from '@/components/alerts/AlertFrame';
import { LiveUpdates } from '@/components/alerts/LiveUpdates';
import { ScreenStack } from '@/components/layout/ScreenStack';
import { useDestination } from '@/hooks/useDestination';
import { useOfflineCopies } from '@/hooks/useOfflineCopies';
import { useOwnerData } from '@/hooks/useOwnerData';
import { rememberDestination } from '@/services/storage/destination';
import { useAppSelector } from '@/store/hooks';
import { selectToken } from '@/store/session';

/** A screen opened by a link or an alert still has the tag list behind it. */
export const unstable_settings = { anchor: 'index' };

export default function OwnerLayout() {
  return useAppSelector(selectToken) ? <OwnerScreens /> : <ToSignIn />;
}

function ToSignIn() {
  const path = usePathname();
  useEffect(() => rememberDestination(path), [path]);
  return <Redirect href="/sign-in" />;
}

function OwnerScreens() {
  useOwnerData();
  useOfflineCopies();
  useDestination();
  return (
    <AlertFrame>
      <ScreenStack />
      <LiveUpdates />
    </AlertFrame>
  );
}
