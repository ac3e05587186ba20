import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

/** A calendar date as YYYY-MM-DD. String order is chronological order. */
export type LocalDate = string;

const WALL_CLOCK_FIELDS: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
};

const wallClockFormats: Record<string, Intl.DateTimeFormat> = {};
// A dashboard needs every midnight of its range. The cache grows by one number per zone and day.
const dayStartTimes: Record<string, Record<LocalDate, number>> = {};

function formatUtcDate(epochMs: number): LocalDate {
  return new Date(epochMs).toISOString().slice(0, 10);
}

// The offset comes from the wall-clock time, because Hermes cannot format a zone's offset.
function getOffsetMs(epochMs: number, timeZone: string): number {
  const format = (wallClockFormats[timeZone] ??= new Intl.DateTimeFormat('en-US', {
    ...WALL_CLOCK_FIELDS,
    timeZone,
  }));
  const [month, day, year, hour, minute] = format.format(epochMs).split(/\D+/);
  const wholeMinuteMs = epochMs - (epochMs % millisecondsInMinute);
  return Date.parse(`${year}-${month}-${day}T${hour}:${minute}Z`) - wholeMinuteMs;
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

function calculateDayStart(date: LocalDate, timeZone: string): Date {
  const utcMidnight = Date.parse(date);
  const offsetBefore = getOffsetMs(utcMidnight - millisecondsInDay, timeZone);
  const offsetAfter = getOffsetMs(utcMidnight + millisecondsInDay, timeZone);
  const earlierMidnight = new Date(utcMidnight - Math.max(offsetBefore, offsetAfter));
  if (offsetBefore === offsetAfter || getLocalDate(earlierMidnight, timeZone) === date) {
    return earlierMidnight;
  }
  return new Date(utcMidnight - Math.min(offsetBefore, offsetAfter));
}

/** Returns the first instant of `date`, also where a clock change skips or repeats midnight. */
export function getDayStart(date: LocalDate, timeZone: string): Date {
  const times = (dayStartTimes[timeZone] ??= {});
  times[date] ??= calculateDayStart(date, timeZone).getTime();
  return new Date(times[date]);
}

/** Returns the exclusive end of `date`. */
export function getDayEnd(date: LocalDate, timeZone: string): Date {
  return getDayStart(addLocalDays(date, 1), timeZone);
}
