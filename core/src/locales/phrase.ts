import type { en } from './en';
import type { Paths, PhraseOf, Values } from './translator';

export type SharedKey = Paths<typeof en>;
export type Phrase = PhraseOf<SharedKey>;

export function phrase(key: SharedKey, values?: Values<SharedKey>): Phrase {
  return values ? { key, values } : { key };
}
