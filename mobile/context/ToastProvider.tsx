import { SECOND } from '@qr-tag/core/limits';
import { createContext, use, useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { EdgeStrip } from '@/components/toasts/EdgeStrip';
import { ToastMessage } from '@/components/toasts/ToastMessage';
import type { ToastContent } from '@/components/toasts/ToastMessage';
import { paletteStyles } from '@/hooks/usePalette';

const SHOWN_FOR = 5 * SECOND;

const ToastContext = createContext<(content: ToastContent) => void>(() => {});

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const [content, setContent] = useState<ToastContent | null>(null);
  useEffect(() => {
    if (!content) return;
    AccessibilityInfo.announceForAccessibility(content.text);
    const timer = setTimeout(() => setContent(null), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [content]);
  return (
    <ToastContext value={setContent}>
      <View style={styles.window}>
        {children}
        <EdgeStrip edge="bottom">{content && <ToastMessage {...content} />}</EdgeStrip>
      </View>
    </ToastContext>
  );
}

/** Returns the function that shows a toast in place of the current one. */
export function useToast(): (content: ToastContent) => void {
  return use(ToastContext);
}

const useStyles = paletteStyles((palette) => ({
  window: { flex: 1, backgroundColor: palette.background },
}));
