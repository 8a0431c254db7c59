/** Fails if a translation lacks a text. Arguments narrow it to the sections that they name. */
import { LANGUAGE_CODES } from '@qr-tag/core/languages';
import type { Language } from '@qr-tag/core/languages';
import { exitWith } from '../run';
import { tableFaults } from './table-faults';
import type { Table } from './table-faults';

const sections = process.argv.slice(2);

/** The app's table includes the texts that it shares with the server and the finder's page. */
async function tableOf(language: Language): Promise<Table> {
  const table: Table = (await import(`../../mobile/locales/${language}.ts`))[language];
  const isWanted = (section: string): boolean => !sections.length || sections.includes(section);
  return Object.fromEntries(Object.entries(table).filter(([section]) => isWanted(section)));
}

const english = await tableOf('en');
const faults: string[] = [];
for (const language of LANGUAGE_CODES) {
  faults.push(...tableFaults(language, english, await tableOf(language)));
}
if (faults.length > 0) exitWith(new Error(faults.join('\n')));
