import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { max } from 'date-fns/max';

import { RANGE_DAY_COUNTS, type HistoryRange } from '@common/history-ranges';
import { addLocalDays, getDayStart, getLocalDate, type LocalDate } from '@common/local-date';

type LocalDay = { date: LocalDate; startsAt: Date; endsAt: Date };

/** The instants that a range is measured at, in the user's time zone. */
export type Timeline = {
  firstDate: LocalDate;
  today: LocalDate;
  /** The first local midnight, or the sign-up if that is later. */
  openedAt: Date;
  now: Date;
  days: LocalDay[];
  /** Each instant from the first midnight up to `now` at which the range has a point. Includes every midnight. */
  gridInstants: Date[];
  nextPointAt: Date;
  isIntraday: boolean;
};

const INTRADAY_STEPS_MS: Partial<Record<HistoryRange, number>> = {
  '1d': 5 * millisecondsInMinute,
  '7d': millisecondsInHour,
};

function listDays(firstDate: LocalDate, lastDate: LocalDate, timeZone: string): LocalDay[] {
  const days: LocalDay[] = [];
  let date = firstDate;
  let startsAt = getDayStart(date, timeZone);
  while (date <= lastDate) {
    const nextDate = addLocalDays(date, 1);
    const endsAt = getDayStart(nextDate, timeZone);
    days.push({ date, startsAt, endsAt });
    date = nextDate;
    startsAt = endsAt;
  }
  return days;
}

function listGridInstants({ startsAt, endsAt }: LocalDay, stepMs: number): Date[] {
  const instants: Date[] = [];
  for (let time = startsAt.getTime(); time < endsAt.getTime(); time += stepMs)
    instants.push(new Date(time));
  return instants;
}

export function buildTimeline(
  range: HistoryRange,
  signedUpAt: Date,
  timeZone: string,
  now: Date,
): Timeline {
  const today = getLocalDate(now, timeZone);
  const rangeStart =
    range === 'all'
      ? signedUpAt
      : getDayStart(addLocalDays(today, 1 - RANGE_DAY_COUNTS[range]), timeZone);
  const openedAt = max([rangeStart, signedUpAt]);
  const firstDate = getLocalDate(openedAt, timeZone);
  const days = listDays(firstDate, today, timeZone);
  const stepMs = INTRADAY_STEPS_MS[range];
  const instants = days.flatMap((day) => listGridInstants(day, stepMs ?? Infinity));
  return {
    firstDate,
    today,
    openedAt,
    now,
    days,
    gridInstants: instants.filter((instant) => instant.getTime() <= now.getTime()),
    nextPointAt:
      instants.find((instant) => instant.getTime() > now.getTime()) ??
      getDayStart(addLocalDays(today, 1), timeZone),
    isIntraday: stepMs !== undefined,
  };
}
