import type { Words } from '../languages/en';
import type { Visit } from '../visit';
import { openPage } from './page';
import { draftField, fitAboveKeyboard, fitToText } from './paint';

/** The build makes one script per language. */
declare const WORDS: Words;

const handover = document.querySelector('#visit') as HTMLScriptElement;
// It must not keep a detail in the document after the owner has hidden it.
handover.remove();
const page = openPage(WORDS, JSON.parse(handover.text) as Visit);

document.addEventListener('click', (event) => {
  const control = (event.target as Element).closest('a,button,summary');
  if (control?.matches('nav a')) (control as HTMLAnchorElement).hash = page.fragment();
  const action = page.actions[control?.getAttribute('data-action') ?? ''];
  // An open private link closes as any details element does.
  if (!action || control?.matches('[open] > summary')) return;
  event.preventDefault();
  action(control?.getAttribute('value') ?? '');
});

document.addEventListener('input', () => {
  const field = draftField();
  if (!field) return;
  page.type(field.value);
  fitToText(field);
});

document.addEventListener('keydown', (event) => {
  // Enter also confirms a word in an input method, which Safari reports only by this key code.
  const isComposing = event.isComposing || event.keyCode === 229;
  if (event.target !== draftField() || event.key !== 'Enter' || event.shiftKey || isComposing)
    return;
  event.preventDefault();
  page.actions.send?.('');
});

document.addEventListener('visibilitychange', page.wake);
window.visualViewport?.addEventListener('resize', fitAboveKeyboard);
addEventListener('online', page.wake);
addEventListener('offline', page.wake);
addEventListener('popstate', page.followAddress);
