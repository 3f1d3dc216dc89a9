import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInDays} from 'date-fns/differenceInDays';
import {differenceInHours} from 'date-fns/differenceInHours';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';
import {ar} from 'date-fns/locale/ar';
import {de} from 'date-fns/locale/de';
import {enGB} from 'date-fns/locale/en-GB';
import {es} from 'date-fns/locale/es';
import {t} from 'i18next';

import {getDeviceRegion, getLanguage} from '../i18n/languages';

const MAX_RELATIVE_DAYS = 6;
const LOCALE_BY_LANGUAGE = {en: enGB, es, de, ar};
const US_PATTERNS = {
  datePattern: 'MMM d',
  datePatternWithYear: 'MMM d, yyyy',
  timePattern: 'h:mm a',
};

function getPattern(name: keyof typeof US_PATTERNS): string {
  return getLanguage() === 'en' && getDeviceRegion() === 'US'
    ? US_PATTERNS[name]
    : t(`common.${name}`);
}

function formatInLanguage(timestamp: string, pattern: string): string {
  return format(timestamp, pattern, {locale: LOCALE_BY_LANGUAGE[getLanguage()]});
}

/** Formats `timestamp` as "9 Jan", with the year if it is not the current one. */
export function formatDate(timestamp: string, now: Date = new Date()): string {
  return formatInLanguage(
    timestamp,
    getPattern(isSameYear(now, timestamp) ? 'datePattern' : 'datePatternWithYear'),
  );
}

export function formatClockTime(timestamp: string): string {
  return formatInLanguage(timestamp, getPattern('timePattern'));
}

/** Formats `timestamp` as "9:38" today, as "Fri" within a week, and otherwise as a date. */
export function formatListTime(timestamp: string, now: Date = new Date()): string {
  const days = differenceInCalendarDays(now, timestamp);
  if (days > MAX_RELATIVE_DAYS) {
    return formatDate(timestamp, now);
  }
  return days > 0
    ? formatInLanguage(timestamp, t('common.weekdayPattern'))
    : formatClockTime(timestamp);
}

/** Formats `timestamp` as "Sat 9 Jan". */
export function formatWeekdayDate(timestamp: string, now: Date = new Date()): string {
  return `${formatInLanguage(timestamp, t('common.weekdayPattern'))} ${formatDate(timestamp, now)}`;
}

/** Formats a date without a time, such as "2027-01-09", as that day in every time zone. */
export function formatCalendarDate(date: string): string {
  return formatWeekdayDate(`${date}T12:00:00`);
}

/** Formats a date without a time as "9 Jan", in any year. */
export function formatDayAndMonth(date: string): string {
  return formatInLanguage(`${date}T12:00:00`, getPattern('datePattern'));
}

/** Formats `timestamp` as "Sat 9 Jan, 9:35". */
export function formatDateTime(timestamp: string): string {
  return t('common.dateTime', {
    date: formatWeekdayDate(timestamp),
    time: formatClockTime(timestamp),
  });
}

/** Formats the day of `timestamp` as "Today", "Yesterday" or "Sat 9 Jan". */
export function formatDay(timestamp: string, now: Date = new Date()): string {
  const days = differenceInCalendarDays(now, timestamp);
  if (days > 1) {
    return formatWeekdayDate(timestamp, now);
  }
  return t(days === 1 ? 'common.yesterday' : 'common.today');
}

/** Formats the age of `timestamp` as "now", "5m", "2h" or "3d", and as a date after a week. */
export function formatAge(timestamp: string, now: Date = new Date()): string {
  const days = differenceInDays(now, timestamp);
  const hours = differenceInHours(now, timestamp);
  const minutes = differenceInMinutes(now, timestamp);

  if (days > MAX_RELATIVE_DAYS) {
    return formatDate(timestamp, now);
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
