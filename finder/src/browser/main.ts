import type { Words } from '../languages';
import type { Scene } from '../scene';
import { openPage } from './page';
import { draftField, find, fitAboveKeyboard } from './paint';

/** The build makes one script per language. */
declare const WORDS: Words;

/** How close together the two halves of a double tap are. */
const DOUBLE_TAP = { milliseconds: 500, pixels: 24 };

const handover = find('#scene') as HTMLScriptElement;
// It must not keep a detail in the document after the owner has hidden it.
handover.remove();
const first = JSON.parse(handover.text) as Scene;
// The finder may have begun to type before the script arrived.
document.querySelectorAll<HTMLInputElement>('input,textarea').forEach((field) => {
  const { name, value, defaultValue, checked } = field;
  if (checked || value !== defaultValue) Object.assign(first.typed, { [name]: value });
});
const page = openPage(WORDS, first);

let lastTap: MouseEvent | null = null;

/**
 * An action changes the screen at once, so a second tap would land on some other control.
 * A main button that is still there can be tapped again, since repeating its action is harmless.
 */
function isSecondTap({ timeStamp, x, y, target }: MouseEvent): boolean {
  return (
    lastTap !== null &&
    timeStamp - lastTap.timeStamp < DOUBLE_TAP.milliseconds &&
    Math.hypot(x - lastTap.x, y - lastTap.y) < DOUBLE_TAP.pixels &&
    !(target === lastTap.target && (target as Element).closest('.primary'))
  );
}

document.addEventListener('click', (event) => {
  if (isSecondTap(event)) return event.preventDefault();
  const control = (event.target as Element).closest<HTMLElement>('a,button,summary');
  if (control?.matches('nav a')) control.setAttribute('href', page.addressIn(control.lang));
  const [name = '', value = ''] = control?.dataset.action?.split(' ') ?? [];
  const action = page.actions[name];
  // An open private link closes as any details element does.
  if (!action || control?.matches('[open] > summary')) return;
  event.preventDefault();
  lastTap = event;
  action(value);
});

document.addEventListener('input', (event) => {
  const { name, value } = event.target as HTMLInputElement;
  lastTap = null;
  page.type({ [name]: value });
});

document.addEventListener('keydown', (event) => {
  // Enter also confirms a word in an input method, which Safari reports only by this key code.
  const isComposing = event.isComposing || event.keyCode === 229;
  if (event.target !== draftField() || event.key !== 'Enter' || event.shiftKey || isComposing)
    return;
  event.preventDefault();
  find('#entry button')?.click();
});

// Scrolling does not bubble, so it is heard on its way down.
document.addEventListener('scroll', page.noteReading, true);
document.addEventListener('visibilitychange', page.wake);
window.visualViewport?.addEventListener('resize', fitAboveKeyboard);
addEventListener('resize', page.noteReading);
addEventListener('online', page.wake);
addEventListener('offline', page.wake);
addEventListener('popstate', page.followAddress);
