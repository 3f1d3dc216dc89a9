import {differenceInDays} from 'date-fns/differenceInDays';
import {differenceInHours} from 'date-fns/differenceInHours';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';
import {t} from 'i18next';

const MAX_RELATIVE_DAYS = 6;

/** Formats the age of `timestamp` as "now", "5m", "2h" or "3d", and as a date after a week. */
export function formatAge(timestamp: string, now: Date = new Date()): string {
  const days = differenceInDays(now, timestamp);
  const hours = differenceInHours(now, timestamp);
  const minutes = differenceInMinutes(now, timestamp);

  if (days > MAX_RELATIVE_DAYS) {
    return format(timestamp, isSameYear(now, timestamp) ? 'd MMM' : 'd MMM yyyy');
  }
  if (days > 0) {
    return t('common.ageInDays', {days});
  }
  if (hours > 0) {
    return t('common.ageInHours', {hours});
  }
  return minutes > 0 ? t('common.ageInMinutes', {minutes}) : t('common.now');
}

/** Formats 75 seconds as "1:15". */
export function formatDuration(seconds: number): string {
  const wholeSeconds = Math.round(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
