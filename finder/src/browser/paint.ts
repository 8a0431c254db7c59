import type { Html } from '../html';
import { morph } from './morph';

const mainElement = (): HTMLElement => document.querySelector('main') as HTMLElement;

export const draftField = (): HTMLTextAreaElement | null => document.querySelector('#draft');

export function paint(screen: Html): void {
  const template = document.createElement('template');
  template.innerHTML = screen.markup;
  const next = template.content.firstElementChild as HTMLElement;
  const shown = mainElement();
  if (shown.id !== next.id) {
    shown.replaceWith(next);
    next.querySelector('h1')?.focus();
    return;
  }
  morph(shown, next);
}

export function showNewest(): void {
  const scroller = document.querySelector('#scroller');
  if (scroller) scroller.scrollTop = scroller.scrollHeight;
}

export function fitToText(field: HTMLTextAreaElement): void {
  field.style.height = '';
  if (field.value) field.style.height = `${field.scrollHeight + 2}px`;
}

/** `navigator.clipboard` is missing on a page served over plain HTTP. */
export function copyPrivateLink(): boolean {
  const field = document.querySelector('#link') as HTMLInputElement;
  (field.parentElement as HTMLDetailsElement).open = true;
  field.focus();
  field.setSelectionRange(0, field.value.length);
  return document.execCommand('copy');
}

export function markBusy(isBusy: boolean): void {
  document.body.setAttribute('aria-busy', String(isBusy));
}

/** An iPhone lays its keyboard over the page, which would push the messages out of sight. */
export function fitAboveKeyboard(this: VisualViewport): void {
  const isTyping = document.activeElement === draftField() && this.scale === 1;
  document.body.style.maxHeight = isTyping ? `${this.height}px` : '';
  if (isTyping) scrollTo(0, 0);
}
