import { isLanguage } from '@qr-tag/core/languages';
import type { Language } from '@qr-tag/core/languages';
import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { loadLanguage } from '@/locales';
import { preferences } from '@/services/storage/shelves';
import { linkedLanguage, tellPlatform } from './platform';

export type LanguageChoice = Language | 'device';

export function languageChoice(): LanguageChoice {
  return preferences.read<LanguageChoice>('language') ?? 'device';
}

export function languageOf(choice: LanguageChoice): Language {
  if (choice !== 'device') return choice;
  const preferred = getLocales().map(({ languageCode }) => languageCode);
  return preferred.find(isLanguage) ?? 'en';
}

/** Never rejects: without the file of its language, the app still opens in English. */
export async function startLanguage(): Promise<void> {
  const linked = linkedLanguage();
  const isNews = isLanguage(linked) && linked !== languageOf('device');
  if (isNews && !preferences.read('language')) preferences.write('language', linked);
  await loadLanguage(languageOf(languageChoice())).catch(() => null);
  tellPlatform();
}

/** Starts the app again, since a phone turns its own gestures and sheets round only then. */
export async function chooseLanguage(choice: LanguageChoice): Promise<void> {
  await loadLanguage(languageOf(choice));
  preferences.write('language', choice);
  tellPlatform();
  await reloadAppAsync();
}
