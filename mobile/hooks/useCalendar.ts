import type { Language } from '@qr-tag/core/languages';
import { lruMemoize } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';
import { useSyncExternalStore } from 'react';
import { currentLanguage } from '@/locales';
import { readClock, watchClock } from '@/services/clock';
import { calendar } from '@/utils/calendar';
import type { Calendar } from '@/utils/calendar';

/** The device's own variety of the language, so that British English keeps its 24-hour clock. */
function localeFor(language: Language): string {
  return (
    getLocales().find(({ languageCode }) => languageCode === language)?.languageTag ?? language
  );
}

const calendarFor = lruMemoize(
  (language: Language, timeZone: string, now: number) =>
    calendar(localeFor(language), timeZone, now),
  { resultEqualityCheck: (a: Calendar, b: Calendar) => a.key === b.key },
);

function currentCalendar(): Calendar {
  const { timeZone, now } = readClock();
  return calendarFor(currentLanguage(), timeZone, now);
}

/** Dates in the app's language. The caller is drawn again at midnight and after a flight. */
export function useCalendar(): Calendar {
  return useSyncExternalStore(watchClock, currentCalendar);
}
