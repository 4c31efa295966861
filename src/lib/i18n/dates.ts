import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { i18n } from './i18n';

/** "9:12 AM", with a no-break space so that it wraps as one word. */
export function formatTime(time: number): string {
  return format(time, 'p').replace(' ', '\u00A0');
}

/** "Jan 3", with the year when it is not the current one. */
export function formatDate(time: number, now: number = Date.now()): string {
  return format(time, isSameYear(time, now) ? 'MMM d' : 'MMM d, yyyy');
}

/** "just now", "5m ago", "2h ago", "Yesterday", "Friday", then the date. */
export function formatRelativeTime(time: number, now: number = Date.now()): string {
  const minuteCount = differenceInMinutes(now, time);
  const dayCount = differenceInCalendarDays(now, time);
  if (minuteCount < 1) return i18n.t('time.justNow');
  if (minuteCount < 60) return i18n.t('time.minutesAgo', { count: minuteCount });
  if (dayCount === 0)
    return i18n.t('time.hoursAgo', { count: Math.floor(minuteCount / 60) });
  if (dayCount === 1) return i18n.t('time.yesterday');
  return dayCount < 7 ? format(time, 'EEEE') : formatDate(time, now);
}

/** "today at 9:12 AM" or "Jan 3 at 9:12 AM" */
export function formatDateTime(time: number, now: number = Date.now()): string {
  return differenceInCalendarDays(now, time) === 0
    ? i18n.t('time.todayAt', { time: formatTime(time) })
    : i18n.t('time.dateAt', { date: formatDate(time, now), time: formatTime(time) });
}
