import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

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
    if (!unsaved || Platform.OS !== 'web') return;
    const askFirst = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', askFirst);
    return () => window.removeEventListener('beforeunload', askFirst);
  }, [unsaved]);

  const release = useCallback(() => {
    released.current = true;
  }, []);
  return { question, release };
}
