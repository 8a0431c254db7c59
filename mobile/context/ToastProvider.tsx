import { SECOND } from '@qr-tag/core/limits';
import { createContext, use, useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Toast } from '@/components/toasts/Toast';
import type { ToastContent } from '@/components/toasts/Toast';

const SHOWN_FOR = 5 * SECOND;

const ToastContext = createContext<(content: ToastContent) => void>(() => {});

export function ToastProvider({ children }: { children: ReactNode }) {
  const [content, setContent] = useState<ToastContent | null>(null);
  useEffect(() => {
    if (!content) return;
    AccessibilityInfo.announceForAccessibility(content.text);
    const timer = setTimeout(() => setContent(null), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [content]);
  return (
    <ToastContext value={setContent}>
      {children}
      <Toast content={content} onDone={() => setContent(null)} />
    </ToastContext>
  );
}

/** Returns the function that shows a toast in place of the current one. */
export function useToast(): (content: ToastContent) => void {
  return use(ToastContext);
}
