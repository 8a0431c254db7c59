import type { Language } from '@qr-tag/core/languages';
import { PLACEHOLDER } from '@qr-tag/core/locales/fill';
import { PLURAL_RULES } from '@qr-tag/core/locales/translator';

export interface Table {
  [key: string]: string | Table;
}

/** Every rule of these languages repeats itself within this range, short of the millions. */
const COUNTS = Array.from({ length: 200 }, (_, count) => count);

const placeholdersOf = (text: string): string[] => text.match(PLACEHOLDER) ?? [];

const isPlural = (entry: Table): boolean => 'one' in entry && 'other' in entry;

function textFaults(path: string, english: string, text: unknown, optional?: string): string[] {
  if (typeof text !== 'string' || text.trim() === '') return [`${path} is missing`];
  const [wanted, found] = [placeholdersOf(english), placeholdersOf(text)];
  const lacking = wanted.filter((name) => name !== optional && !found.includes(name));
  const unknown = found.filter((name) => name !== optional && !wanted.includes(name));
  return [
    ...lacking.map((name) => `${path} lacks ${name}`),
    ...unknown.map((name) => `${path} has the unknown ${name}`),
  ];
}

function pluralFaults(language: Language, path: string, english: string, forms: Table): string[] {
  const formOfCount: string[] = COUNTS.map((count) => PLURAL_RULES[language](count));
  return [...new Set([...formOfCount, 'other'])].flatMap((form) => {
    // A form that serves one number alone may spell it out.
    const isForOneNumber = formOfCount.filter((used) => used === form).length === 1;
    const optional = isForOneNumber ? '%{count}' : undefined;
    return textFaults(`${path}.${form}`, english, forms[form], optional);
  });
}

/** Says where a translation differs from the English in its keys, placeholders or plural forms. */
export function tableFaults(
  language: Language,
  english: Table,
  table: Table,
  path: string = language,
): string[] {
  const unknown = Object.keys(table).filter((key) => !(key in english));
  const faults = Object.entries(english).flatMap(([key, entry]) => {
    const [inner, translated] = [`${path}.${key}`, table[key]];
    if (typeof entry === 'string') return textFaults(inner, entry, translated);
    if (typeof translated !== 'object') return [`${inner} is missing`];
    return isPlural(entry)
      ? pluralFaults(language, inner, String(entry.other), translated)
      : tableFaults(language, entry, translated, inner);
  });
  return [...faults, ...unknown.map((key) => `${path}.${key} is not in the English table`)];
}
