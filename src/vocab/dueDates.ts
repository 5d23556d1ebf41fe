import { addHours } from 'date-fns/addHours';
import { daysInYear, monthsInYear } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isAfter } from 'date-fns/isAfter';
import { isSameYear } from 'date-fns/isSameYear';

import { formatCount } from '@/components/formatCount';

import { AGAIN_DELAY_MINUTES } from './savedWord';

const TIME_OF_DAY_LIMIT_HOURS = 24;
const RELATIVE_DATE_LIMIT_DAYS = 14;
const FRACTIONAL_INTERVAL_LIMIT_DAYS = 10;
const INTERVAL_LIMIT_DAYS = 60;
const INTERVAL_LIMIT_MONTHS = 24;

/** "2 Feb", or "2 Feb 2028" in another year than that of `now`. */
export function formatShortDate(timestamp: string, now: Date): string {
  return format(timestamp, isSameYear(timestamp, now) ? 'd MMM' : 'd MMM yyyy');
}

export function formatTimeOfDay(timestamp: string): string {
  return format(timestamp, 'HH:mm');
}

function describeDueDate(dueAt: string, now: Date): { label: string; phrase: string } {
  if (!isAfter(dueAt, now)) return { label: 'Due now', phrase: 'now' };

  const dayCount = differenceInCalendarDays(dueAt, now);
  const time = formatTimeOfDay(dueAt);
  if (dayCount === 0) return { label: `Today ${time}`, phrase: `today at ${time}` };
  if (!isAfter(dueAt, addHours(now, TIME_OF_DAY_LIMIT_HOURS))) {
    return { label: `Tomorrow ${time}`, phrase: `tomorrow at ${time}` };
  }
  if (dayCount === 1) return { label: 'Tomorrow', phrase: 'tomorrow' };
  if (dayCount <= RELATIVE_DATE_LIMIT_DAYS) {
    return { label: `In ${dayCount} days`, phrase: `in ${dayCount} days` };
  }
  const date = formatShortDate(dueAt, now);
  return { label: date, phrase: `on ${date}` };
}

/** For a badge: "Due now", "Today 14:30", "Tomorrow 07:15", "Tomorrow", "In 3 days", "2 Feb". */
export function formatDueDate(dueAt: string, now: Date): string {
  return describeDueDate(dueAt, now).label;
}

/** For the end of a sentence: "now", "today at 14:30", "tomorrow", "in 3 days", "on 2 Feb". */
export function formatDuePhrase(dueAt: string, now: Date): string {
  return describeDueDate(dueAt, now).phrase;
}

/** "10 min", "1.3 days", "12 days", "5 months", "2 years". */
export function formatInterval(intervalDays: number): string {
  if (intervalDays === 0) return `${AGAIN_DELAY_MINUTES} min`;
  if (intervalDays < FRACTIONAL_INTERVAL_LIMIT_DAYS) {
    return formatCount(Number(intervalDays.toFixed(1)), 'day');
  }
  if (intervalDays < INTERVAL_LIMIT_DAYS) return formatCount(Math.round(intervalDays), 'day');
  const intervalYears = intervalDays / daysInYear;
  const monthCount = Math.round(intervalYears * monthsInYear);
  return monthCount < INTERVAL_LIMIT_MONTHS
    ? formatCount(monthCount, 'month')
    : formatCount(Math.round(intervalYears), 'year');
}
