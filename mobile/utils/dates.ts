import { t } from '@/locales';

// Building a format is slow, and lists format many rows.
const CLOCK = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const DAY = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });
const DATE = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium' });

export const isSameDay = (a: string | Date, b: string | Date): boolean =>
  new Date(a).toDateString() === new Date(b).toDateString();

export const clockTime = (time: string): string => CLOCK.format(new Date(time));
export const fullDate = (time: string): string => DATE.format(new Date(time));

export function dayName(time: string, today = new Date()): string {
  const date = new Date(time);
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
  if (isSameDay(date, today)) return t('common.time.today');
  if (isSameDay(date, yesterday)) return t('common.time.yesterday');
  return (date.getFullYear() === today.getFullYear() ? DAY : DATE).format(date);
}

/** The time for today, and the day for anything older. */
export function timeOrDay(time: string): string {
  return isSameDay(time, new Date()) ? clockTime(time) : dayName(time);
}
