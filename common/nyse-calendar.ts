import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

/** A calendar date as a count of days since 1970-01-01. */
export type EpochDay = number;

/** In epoch milliseconds. `closesAt` is exclusive. */
export type TradingSession = { opensAt: number; closesAt: number };

const SUNDAY = 0;
const MONDAY = 1;
const THURSDAY = 4;
const SATURDAY = 6;

// New York time.
const OPEN_HOUR = 9.5;
const CLOSE_HOUR = 16;
const EARLY_CLOSE_HOUR = 13;

const FIRST_JUNETEENTH_YEAR = 2022;

/** Closures that no rule predicts. Add a date here when the exchange announces one. */
const UNSCHEDULED_CLOSURES = [
  getEpochDay(2012, 10, 29), // Hurricane Sandy
  getEpochDay(2012, 10, 30),
  getEpochDay(2018, 12, 5), // Day of mourning for George H. W. Bush
  getEpochDay(2025, 1, 9), // Day of mourning for Jimmy Carter
];

function getEpochDay(year: number, month: number, dayOfMonth: number): EpochDay {
  return Date.UTC(year, month - 1, dayOfMonth) / millisecondsInDay;
}

function getWeekday(day: EpochDay): number {
  return new Date(day * millisecondsInDay).getUTCDay();
}

function getNthWeekday(year: number, month: number, weekday: number, ordinal: number): EpochDay {
  const firstDay = getEpochDay(year, month, 1);
  return firstDay + ((weekday - getWeekday(firstDay) + 7) % 7) + (ordinal - 1) * 7;
}

/** The Gregorian computus: Easter is the first Sunday after the paschal full moon. */
function getEasterSunday(year: number): EpochDay {
  const century = Math.floor(year / 100);
  const lunarCycleYear = year % 19;
  const solarCorrection = century - Math.floor(century / 4);
  const lunarCorrection = Math.floor((8 * century + 13) / 25);
  const moonOffset = (19 * lunarCycleYear + 15 + solarCorrection - lunarCorrection) % 30;
  const isMoonAdvanced = moonOffset === 29 || (moonOffset === 28 && lunarCycleYear > 10);
  const fullMoon = getEpochDay(year, 3, 21) + moonOffset - (isMoonAdvanced ? 1 : 0);
  return fullMoon + 7 - getWeekday(fullMoon);
}

function getObservedDay(holiday: EpochDay): EpochDay {
  if (getWeekday(holiday) === SATURDAY) return holiday - 1;
  return getWeekday(holiday) === SUNDAY ? holiday + 1 : holiday;
}

function getThanksgiving(year: number): EpochDay {
  return getNthWeekday(year, 11, THURSDAY, 4);
}

function listHolidays(year: number): EpochDay[] {
  return [
    // A Saturday moves out of `year` and so matches nothing: the exchange opens on December 31.
    getObservedDay(getEpochDay(year, 1, 1)),
    getNthWeekday(year, 1, MONDAY, 3), // Martin Luther King Jr. Day
    getNthWeekday(year, 2, MONDAY, 3), // Washington's Birthday
    getEasterSunday(year) - 2, // Good Friday
    getNthWeekday(year, 6, MONDAY, 1) - 7, // Memorial Day
    ...(year >= FIRST_JUNETEENTH_YEAR ? [getObservedDay(getEpochDay(year, 6, 19))] : []),
    getObservedDay(getEpochDay(year, 7, 4)),
    getNthWeekday(year, 9, MONDAY, 1), // Labor Day
    getThanksgiving(year),
    getObservedDay(getEpochDay(year, 12, 25)),
  ];
}

function listEarlyCloses(year: number): EpochDay[] {
  return [getEpochDay(year, 7, 3), getThanksgiving(year) + 1, getEpochDay(year, 12, 24)];
}

/** Applies the US daylight saving rule itself, so that it needs no `Intl` time zone support on Hermes. */
function getNewYorkOffsetHours(year: number, day: EpochDay): number {
  const isDaylightTime =
    day >= getNthWeekday(year, 3, SUNDAY, 2) && day < getNthWeekday(year, 11, SUNDAY, 1);
  return isDaylightTime ? -4 : -5;
}

/** Returns null if the exchange is closed on `day`. A session lies within the same day in UTC. */
export function getNyseSession(day: EpochDay): TradingSession | null {
  const year = new Date(day * millisecondsInDay).getUTCFullYear();
  const isWeekend = [SATURDAY, SUNDAY].includes(getWeekday(day));
  if (isWeekend || [...listHolidays(year), ...UNSCHEDULED_CLOSURES].includes(day)) return null;

  const midnight = day * millisecondsInDay - getNewYorkOffsetHours(year, day) * millisecondsInHour;
  const closeHour = listEarlyCloses(year).includes(day) ? EARLY_CLOSE_HOUR : CLOSE_HOUR;
  return {
    opensAt: midnight + OPEN_HOUR * millisecondsInHour,
    closesAt: midnight + closeHour * millisecondsInHour,
  };
}
