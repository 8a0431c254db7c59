/**
 * What was written and not yet stored, kept only until it is sent. A draft stays in its tab.
 * A message that the finder believed to be on its way outlasts the tab.
 */
import type { MessageDraft } from '@qr-tag/core/wire';
import type { Typed } from '../scene';

export interface Saved {
  typed: Typed;
  unsent: MessageDraft[];
}

type Place = 'sessionStorage' | 'localStorage';

/** The messages that this tab has held. Any others in storage are another tab's. */
const held = new Set<string>();
let savedIds = '';

// A browser that refuses cookies throws at any use of storage, and the page must go on.
function read<Value>(place: Place, key: string): Value | null {
  try {
    return JSON.parse(String(window[place].getItem(key))) as Value | null;
  } catch {
    return null;
  }
}

function write(place: Place, key: string, value: object): void {
  try {
    if (Object.values(value).some(Boolean)) window[place].setItem(key, JSON.stringify(value));
    else window[place].removeItem(key);
  } catch {
    // What was written then lasts as long as the page.
  }
}

const unsentFor = (code: string): MessageDraft[] => read('localStorage', code) ?? [];

export function load(code: string, chatId = ''): Saved {
  // Release 0.1.0 kept both in the tab, under the chat's id.
  const released = read<{ text: string; unsent: MessageDraft[] }>('sessionStorage', chatId);
  write('sessionStorage', chatId, {});
  return released
    ? { typed: { body: released.text }, unsent: released.unsent }
    : { typed: read('sessionStorage', code) ?? {}, unsent: unsentFor(code) };
}

export function save(code: string, { typed, unsent }: Saved): void {
  write('sessionStorage', code, typed);
  const ids = unsent.map(({ clientId }) => clientId);
  // Tabs see each other's writes late, so one with no news could undo another's.
  if (ids.join() === savedIds) return;
  savedIds = ids.join();
  for (const id of ids) held.add(id);
  const ofOtherTabs = unsentFor(code).filter(({ clientId }) => !held.has(clientId));
  write('localStorage', code, [...ofOtherTabs, ...unsent]);
}
