import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AlertFrame } from '@/components/alerts/AlertFrame';
import { WindowProvider } from '@/context/WindowContext';
import { usePalette } from '@/hooks/usePalette';
import { TapShield } from './TapShield';
import { GestureHandlerRootView, KeyboardAvoidingView } from './phone-views';

interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * What sheets and dialogs stand on. The platform's modal brings the dialog role, the focus trap,
 * Escape and Android's Back. iOS shows one at a time, unless the second is a child of the first.
 */
export function Overlay({ label, onClose, children }: OverlayProps) {
  const { scrim } = usePalette();
  const { bottom } = useSafeAreaInsets();
  // An alert can open another screen, which the modal would go on covering.
  if (!useIsFocused()) return null;
  return (
    <WindowProvider>
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        aria-label={label}
        onRequestClose={onClose}
      >
        <GestureHandlerRootView style={styles.fill} onAccessibilityEscape={onClose}>
          {/* Android does not resize a modal for the keyboard while keyboard-controller runs. */}
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-bottom}
            style={[styles.fill, { backgroundColor: scrim }]}
          >
            <AlertFrame>
              {children}
              <Pressable
                aria-hidden
                tabIndex={-1}
                onPress={onClose}
                style={[StyleSheet.absoluteFill, styles.behind]}
              />
            </AlertFrame>
          </KeyboardAvoidingView>
          <TapShield />
        </GestureHandlerRootView>
      </Modal>
    </WindowProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // It is last in order, so that focus starts in the content, but it lies under it.
  behind: { zIndex: -1 },
});
