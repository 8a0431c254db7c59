import { DAY } from '@qr-tag/core/limits';
import { t } from '@/locales';

/** Puts the server's times into words for one language, one time zone and one day. */
export interface Calendar {
  /** Two calendars with the same key give the same words. */
  key: string;
  clockTime(time: string): string;
  fullDate(time: string): string;
  /** "Today", "Yesterday" or the date. */
  dayName(time: string): string;
  /** The time for today, and the day for anything older. */
  timeOrDay(time: string): string;
  isSameDay(a: string, b: string): boolean;
}

export function calendar(locale: string, timeZone: string, now: number): Calendar {
  // Building a format is slow, so each is built once, when it is first needed.
  function formatter(options: Intl.DateTimeFormatOptions, inLocale = locale) {
    let format: Intl.DateTimeFormat | undefined;
    return (time: string | number): string => {
      format ??= new Intl.DateTimeFormat(inLocale, { ...options, timeZone });
      return format.format(new Date(time));
    };
  }
  const clockTime = formatter({ hour: 'numeric', minute: '2-digit' });
  const dayAndMonth = formatter({ day: 'numeric', month: 'short' });
  const fullDate = formatter({ dateStyle: 'medium' });
  const inFigures = formatter({}, 'en-US');

  /** `Date`'s own getters are not used, because an engine may keep the zone it started in. */
  function dateOf(time: string | number): { year: number; dayNumber: number } {
    const [month = 1, day, year = 0] = inFigures(time).split('/').map(Number);
    return { year, dayNumber: Date.UTC(year, month - 1, day) / DAY };
  }
  const today = dateOf(now);
  const daysAgo = (time: string): number => today.dayNumber - dateOf(time).dayNumber;

  function dayName(time: string): string {
    const days = daysAgo(time);
    if (days === 0) return t('common.time.today');
    if (days === 1) return t('common.time.yesterday');
    return dateOf(time).year === today.year ? dayAndMonth(time) : fullDate(time);
  }

  return {
    key: `${locale} ${timeZone} ${today.dayNumber}`,
    clockTime,
    fullDate,
    dayName,
    timeOrDay: (time) => (daysAgo(time) === 0 ? clockTime(time) : dayName(time)),
    isSameDay: (a, b) => daysAgo(a) === daysAgo(b),
  };
}
