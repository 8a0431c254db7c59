import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { usePalette } from '@/hooks/usePalette';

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
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.fill} onAccessibilityEscape={onClose}>
        {children}
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.behind, { backgroundColor: scrim }]}
        />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, justifyContent: 'center' },
  // Last in order, so that focus starts in the content, but drawn under it.
  behind: { zIndex: -1 },
});
