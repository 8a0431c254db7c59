import { useRef, useState } from 'react';
import { failureOf } from '@/services/api/failure';

interface Task<Name> {
  /** The name of the work under way. */
  running: Name | null;
  /** Why the last work failed, fit to show. */
  error: string | undefined;
  /** Does nothing while other work is under way, so a double tap counts once. */
  run(name: Name, work: () => Promise<unknown>): void;
}

const messageOf = (error: unknown): string => failureOf(error).message;

/** The state of a screen's buttons that each start something slow. */
export function useTask<Name extends string>(describe = messageOf): Task<Name> {
  const [running, setRunning] = useState<Name | null>(null);
  const [error, setError] = useState<string>();
  const busy = useRef(false);
  return {
    running,
    error,
    run(name, work) {
      if (busy.current) return;
      busy.current = true;
      setRunning(name);
      setError(undefined);
      work()
        .catch((thrown: unknown) => setError(describe(thrown)))
        .finally(() => {
          busy.current = false;
          setRunning(null);
        });
    },
  };
}
