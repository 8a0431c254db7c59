import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView, KeyboardProvider } from '@/components/layout/phone-views';
import { ScreenStack } from '@/components/layout/ScreenStack';
import { TapShield } from '@/components/layout/TapShield';
import { LanguageProvider } from '@/context/LanguageProvider';
import { StoreProvider } from '@/context/StoreProvider';
import { ToastProvider } from '@/context/ToastProvider';
import { useSessionUpkeep } from '@/hooks/useSessionUpkeep';
import { useReadyToDraw } from '@/services/display/fonts';
// Loaded here so that it hears the browser's Back button before the router does.
import '@/services/navigation/browser-exit';

export { CrashScreen as ErrorBoundary } from '@/components/feedback/CrashScreen';

export default function RootLayout() {
  if (!useReadyToDraw()) return null;
  return (
    <GestureHandlerRootView>
      <LanguageProvider>
        <KeyboardProvider>
          <StoreProvider>
            <ToastProvider>
              <StatusBar style="auto" />
              <Screens />
              <TapShield />
            </ToastProvider>
          </StoreProvider>
        </KeyboardProvider>
      </LanguageProvider>
    </GestureHandlerRootView>
  );
}

function Screens() {
  useSessionUpkeep();
  return <ScreenStack />;
}
