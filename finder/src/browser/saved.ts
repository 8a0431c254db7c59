/** What was typed and not yet stored. It stays in this tab, and only until it is sent. */
import type { MessageDraft } from '@qr-tag/core/wire';

export interface Saved {
  text: string;
  unsent: MessageDraft[];
}

// A browser that refuses cookies throws at any use of storage, and the page must go on.
export function load(chatId: string): Saved {
  try {
    const saved = sessionStorage.getItem(chatId);
    if (saved) return JSON.parse(saved) as Saved;
  } catch {
    // The draft then lasts as long as the page.
  }
  return { text: '', unsent: [] };
}

export function save(chatId: string, saved: Saved): void {
  try {
    if (saved.text === '' && saved.unsent.length === 0) sessionStorage.removeItem(chatId);
    else sessionStorage.setItem(chatId, JSON.stringify(saved));
  } catch {
    // The draft then lasts as long as the page.
  }
}
