import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

/** A calendar date as YYYY-MM-DD. String order is chronological order. */
export type LocalDate = string;

function formatUtcDate(epochMs: number): LocalDate {
  return new Date(epochMs).toISOString().slice(0, 10);
}

function getOffsetMs(epochMs: number, timeZone: string): number {
  return tzOffset(timeZone, new Date(epochMs)) * millisecondsInMinute;
}

export function getLocalDate(instant: Date, timeZone: string): LocalDate {
  return formatUtcDate(instant.getTime() + getOffsetMs(instant.getTime(), timeZone));
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(Date.parse(date) + dayCount * millisecondsInDay);
}

export function getMonthStartDate(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

/** Returns the first instant of `date`, also where a clock change skips or repeats midnight. */
export function getDayStart(date: LocalDate, timeZone: string): Date {
  const utcMidnight = Date.parse(date);
  const offsetBefore = getOffsetMs(utcMidnight - millisecondsInDay, timeZone);
  const offsetAfter = getOffsetMs(utcMidnight + millisecondsInDay, timeZone);
  const earlierMidnight = new Date(utcMidnight - Math.max(offsetBefore, offsetAfter));
  if (offsetBefore === offsetAfter || getLocalDate(earlierMidnight, timeZone) === date) {
    return earlierMidnight;
  }
  return new Date(utcMidnight - Math.min(offsetBefore, offsetAfter));
}

/** Returns the exclusive end of `date`. */
export function getDayEnd(date: LocalDate, timeZone: string): Date {
  return getDayStart(addLocalDays(date, 1), timeZone);
}
