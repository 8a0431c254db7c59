/** The items that the editor suggests. Their texts are ours, so finders read them translated. */
import type { Language } from './languages';
import type { FinderPage, ItemType } from './model';
import { MESSAGES } from './suggestions/messages';
import { NAMES } from './suggestions/names';

export const SUGGESTED_TYPES = {
  luggage: 'luggage',
  backpack: 'backpack',
  keys: 'keys',
  wallet: 'wallet',
  laptop: 'laptop',
  camera: 'camera',
  pet: 'pet',
  child: 'backpack',
} as const satisfies Record<string, ItemType>;

export type Suggestion = keyof typeof SUGGESTED_TYPES;

export function suggestedName(suggestion: Suggestion, language: Language): string {
  return NAMES[language][suggestion];
}

export function suggestedMessage(suggestion: Suggestion | 'other', language: Language): string {
  return MESSAGES[language][suggestion];
}

/** An owner may have picked the text in any language. */
function recogniser<Key extends string>(
  table: Record<Language, Record<Key, string>>,
): (text: string) => Key | undefined {
  const entries = Object.values(table).flatMap((texts) => Object.entries<string>(texts));
  const keys = new Map(entries.map(([key, text]) => [text, key as Key]));
  return (text) => keys.get(text);
}

export const suggestionOfName = recogniser(NAMES);
export const suggestionOfMessage = recogniser(MESSAGES);

/** Only a text that is still exactly a suggestion changes. */
export function translatedPage(page: FinderPage, language: Language): FinderPage {
  const { lost } = page;
  const name = suggestionOfName(page.name);
  const message = lost && suggestionOfMessage(lost.message);
  return {
    ...page,
    name: name ? suggestedName(name, language) : page.name,
    lost: message ? { ...lost, message: suggestedMessage(message, language) } : lost,
  };
}
