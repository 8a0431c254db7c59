import { languageChoice, languageOf } from '@/services/language/choice';

const isInView = (): boolean => document.visibilityState === 'visible';

/** Nothing is being typed on the tag list, unless a sheet is open or a field has the focus. */
const canReloadUnnoticed = (): boolean =>
  !isInView() &&
  /^\/app\/?$/.test(location.pathname) &&
  !document.querySelector('[role=dialog], input:focus');

/** Has the browser store the app, and moves to a new release when that can lose nothing. */
export async function keepForOffline(): Promise<void> {
  // A browser offers none on a plain HTTP address, and may refuse one in a private window.
  const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
  const script = `/app/service-worker.js?language=${languageOf(languageChoice())}`;
  const registration = await workers?.register(script, { scope: '/app' }).catch(() => null);
  if (!workers || !registration) return;

  let running = workers.controller;
  let isOutdated = false;
  const reloadIfUnnoticed = (): void => {
    if (isOutdated && canReloadUnnoticed()) location.reload();
  };
  workers.addEventListener('controllerchange', () => {
    isOutdated = running !== null;
    running = workers.controller;
    reloadIfUnnoticed();
  });
  document.addEventListener('visibilitychange', () => {
    // An app on a home screen may stay open for weeks.
    if (isInView()) registration.update().catch(() => null);
    reloadIfUnnoticed();
  });
}
