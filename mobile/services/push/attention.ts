import { isAppInUse, onAppUse } from './presence';

/** Acts once, as soon as the owner is using the app. Returns the function that calls it off. */
export function onceAppInUse(act: () => void): () => void {
  const attempt = (): void => {
    if (!isAppInUse()) return;
    stop();
    act();
  };
  const stop = onAppUse(attempt);
  attempt();
  return stop;
}
