import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

import { getLocalDate } from '@common/local-date';

/** An ISO 8601 string from the API, epoch milliseconds or a `Date`. */
export type Instant = string | number | Date;

export type DateFormatter = {
  /** 09:02 */
  formatTime(instant: Instant): string;
  /** Dec 9, or Dec 9, 2025 in another year */
  formatDate(instant: Instant): string;
  /** Wed, Dec 30, or Wed, Dec 30, 2025 in another year */
  formatWeekdayDate(instant: Instant): string;
  /** Today, Yesterday, or as `formatDate` */
  formatRelativeDate(instant: Instant): string;
  /** Dec 9, 2026, 09:02 */
  formatDateTime(instant: Instant): string;
  /** as of 09:02, or as of Dec 9, 09:02 on another day */
  formatAsOf(instant: Instant): string;
};

// Constructing an Intl formatter is slow, and every row of a list formats a time.
const timeFormats: Record<string, Intl.DateTimeFormat> = {};

export function createDateFormatter(timeZone: string, getNow: () => Date): DateFormatter {
  /** Returns the calendar day of `instant` in `timeZone`, as a date that date-fns can read. */
  function getCalendarDay(instant: Instant): Date {
    return parseISO(getLocalDate(new Date(instant), timeZone));
  }

  function countDaysAgo(instant: Instant): number {
    return differenceInCalendarDays(getCalendarDay(getNow()), getCalendarDay(instant));
  }

  function formatTime(instant: Instant): string {
    timeFormats[timeZone] ??= new Intl.DateTimeFormat('en-GB', {
      timeZone,
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
    return timeFormats[timeZone].format(new Date(instant));
  }

  function formatDate(instant: Instant): string {
    const day = getCalendarDay(instant);
    return format(day, isSameYear(day, getCalendarDay(getNow())) ? 'MMM d' : 'MMM d, y');
  }

  return {
    formatTime,
    formatDate,
    formatWeekdayDate: (instant) =>
      `${format(getCalendarDay(instant), 'EEE')}, ${formatDate(instant)}`,
    formatDateTime: (instant) =>
      `${format(getCalendarDay(instant), 'MMM d, y')}, ${formatTime(instant)}`,
    formatRelativeDate: (instant) =>
      ['Today', 'Yesterday'][countDaysAgo(instant)] ?? formatDate(instant),
    formatAsOf(instant) {
      const datePrefix = countDaysAgo(instant) === 0 ? '' : `${formatDate(instant)}, `;
      return `as of ${datePrefix}${formatTime(instant)}`;
    },
  };
}
