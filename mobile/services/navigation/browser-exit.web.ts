import type { ExitWatch } from './browser-exit';

let onHistoryMove: ((event: Event) => void) | null = null;

// The router answers the browser's Back by replacing its state, which no screen can refuse.
// Listeners on the window run in the order they were added, so this one is added before it starts.
window.addEventListener('popstate', (event) => onHistoryMove?.(event));

export function holdBrowserExit({ isHolding, onBack }: ExitWatch): () => void {
  const { href } = location;
  const entry: unknown = history.state;
  onHistoryMove = (event) => {
    if (location.href === href || !isHolding()) return;
    event.stopImmediatePropagation();
    history.pushState(entry, '', href);
    onBack();
  };
  const askFirst = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', askFirst);
  return () => {
    onHistoryMove = null;
    window.removeEventListener('beforeunload', askFirst);
  };
}
