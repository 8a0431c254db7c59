import type { Html } from '../html';
import { morph } from './morph';

export const find = <Found extends HTMLElement>(selector: string): Found | null =>
  document.querySelector(selector);

export const draftField = (): HTMLTextAreaElement | null => find('#draft');

export function paint(screen: Html): void {
  const template = document.createElement('template');
  template.innerHTML = screen.markup;
  const next = template.content.firstElementChild as HTMLElement;
  const shown = find('main') as HTMLElement;
  if (shown.id !== next.id) {
    shown.replaceWith(next);
    find('h1')?.focus();
    return;
  }
  const focused = document.activeElement;
  morph(shown, next);
  // A keyboard or a screen reader would otherwise start again from the top of the page.
  if (focused && !focused.isConnected) {
    (document.getElementById(focused.id) ?? find('#scroller'))?.focus({ preventScroll: true });
  }
}

export function showDraft(text = ''): void {
  const field = draftField();
  if (!field) return;
  if (field.value !== text) field.value = text;
  field.style.height = '';
  if (text) field.style.height = `${field.scrollHeight + 2}px`;
}

/** `navigator.clipboard` is missing on a page served over plain HTTP. */
export function copyPrivateLink(): boolean {
  const field = find('#link') as HTMLInputElement;
  (field.parentElement as HTMLDetailsElement).open = true;
  field.focus();
  field.setSelectionRange(0, field.value.length);
  return document.execCommand('copy');
}

/** Dims the buttons during a call, and lets no other call begin meanwhile. */
export async function whileBusy(call: () => Promise<void>): Promise<void> {
  const { body } = document;
  if (body.hasAttribute('aria-busy')) return;
  body.setAttribute('aria-busy', 'true');
  await call();
  body.removeAttribute('aria-busy');
}

/** An iPhone lays its keyboard over the page, which would push the messages out of sight. */
export function fitAboveKeyboard(this: VisualViewport): void {
  const isTyping = document.activeElement === draftField() && this.scale === 1;
  document.body.style.maxHeight = isTyping ? `${this.height}px` : '';
  if (isTyping) scrollTo(0, 0);
}
