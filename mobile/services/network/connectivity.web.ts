// NetInfo listens to `navigator.connection` where there is one, which misses these events.
export function watchConnectivity(onChange: (online: boolean) => void): () => void {
  const report = (): void => onChange(navigator.onLine);
  const events = ['online', 'offline'];
  for (const event of events) window.addEventListener(event, report);
  return () => events.forEach((event) => window.removeEventListener(event, report));
}
