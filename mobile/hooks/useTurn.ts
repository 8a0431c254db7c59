import { useEffect, useState } from 'react';

const waiting = new Set<() => void>();
let running = false;

function giveTurn(): void {
  const [next] = waiting;
  running = next !== undefined;
  if (!next) return;
  waiting.delete(next);
  next();
  requestAnimationFrame(giveTurn);
}

/**
 * False at first, then true, for one component a frame, so that costly drawing is spread out.
 * `useDeferredValue` would draw them all together, and start over at each update of a list.
 */
export function useTurn(): boolean {
  const [hasTurn, setHasTurn] = useState(false);
  useEffect(() => {
    const take = (): void => setHasTurn(true);
    waiting.add(take);
    if (!running) requestAnimationFrame(giveTurn);
    running = true;
    return () => void waiting.delete(take);
  }, []);
  return hasTurn;
}
