import { useSyncExternalStore } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EdgeStrip } from '@/components/toasts/EdgeStrip';
import { useIsFrontWindow } from '@/context/WindowContext';
import { useTapHold } from '@/hooks/useTapHold';
import { alertQueue } from '@/services/push/alert-queue';
import { AlertCard } from './AlertCard';

/** More would leave a small phone no room for its screen. */
const SHOWN_AT_ONCE = 2;

/** Gives alerts the top of a window. Each sheet and dialog is a window, and the front one has them. */
export function AlertFrame({ children }: { children: ReactNode }) {
  return (
    <View style={styles.frame}>
      <View style={styles.content}>{children}</View>
      <AlertStrip />
    </View>
  );
}

function AlertStrip() {
  const waiting = useSyncExternalStore(alertQueue.onChange, alertQueue.read);
  const shown = useIsFrontWindow() ? waiting.slice(0, SHOWN_AT_ONCE) : [];
  // The screen moves, so a tap already on its way would land on something else.
  useTapHold(shown.map(({ id }) => id).join());
  return (
    <EdgeStrip edge="top">
      {shown.length > 0 && shown.map((alert) => <AlertCard key={alert.id} alert={alert} />)}
    </EdgeStrip>
  );
}

const styles = StyleSheet.create({
  // The strip comes last in order, so that a dialog's focus starts in its content.
  frame: { flex: 1, flexDirection: 'column-reverse', pointerEvents: 'box-none' },
  content: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
});
