import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useRef, useState } from 'react';
import { holdBrowserExit } from '@/services/navigation/browser-exit';

interface LeaveGuard {
  /** Set while the owner is being asked. */
  question: { onDiscard: () => void; onKeep: () => void } | null;
  /** Lets the next navigation through, once the work is saved. */
  release: () => void;
}

/** Holds back every way of leaving a screen while it has unsaved work. */
export function useLeaveGuard(unsaved: boolean): LeaveGuard {
  const navigation = useNavigation();
  const released = useRef(false);
  const [question, setQuestion] = useState<LeaveGuard['question']>(null);

  usePreventRemove(unsaved, ({ data: { action } }) => {
    if (released.current) return navigation.dispatch(action);
    setQuestion({
      onKeep: () => setQuestion(null),
      onDiscard() {
        setQuestion(null);
        navigation.dispatch(action);
      },
    });
  });

  useEffect(() => {
    if (!unsaved) return;
    return holdBrowserExit({
      isHolding: () => navigation.isFocused() && !released.current,
      onBack: () => navigation.goBack(),
    });
  }, [unsaved, navigation]);

  const release = useCallback(() => {
    released.current = true;
  }, []);
  return { question, release };
}
