import { DAY, HOUR, MINUTE } from '@qr-tag/core/limits';
import { t } from '@/locales';

export function timeAgo(time: string, now: number): string {
  const elapsed = now - Date.parse(time);
  if (elapsed < MINUTE) return t('common.time.now');
  if (elapsed < HOUR) return t('common.time.minutes', { count: Math.floor(elapsed / MINUTE) });
  if (elapsed < DAY) return t('common.time.hours', { count: Math.floor(elapsed / HOUR) });
  return t('common.time.days', { count: Math.floor(elapsed / DAY) });
}
