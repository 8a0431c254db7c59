import { I18n } from 'i18n-js';
import { en } from './en';

/** The dotted paths of a string table. `{one, other}` is one string, chosen by `count`. */
type Paths<Table> = {
  [Key in keyof Table & string]: Table[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${Paths<Table[Key]>}`;
}[keyof Table & string];

export type StringKey = Paths<typeof en>;

const i18n = new I18n({ en });

// Most strings take no values, and a screen asks for dozens on each keystroke.
const plainStrings: Partial<Record<StringKey, string>> = {};

export function t(key: StringKey, values?: Record<string, string | number>): string {
  return values ? i18n.t(key, values) : (plainStrings[key] ??= i18n.t<string>(key));
}
