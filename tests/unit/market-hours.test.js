import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getMarketOpenTime, getNextMarketOpen, isMarketOpen } from '@common/market-hours';
import { isPriceStale } from '@common/price-freshness';

function isStockMarketOpen(instant) {
  return isMarketOpen('stock', new Date(instant));
}

/** Returns the weekdays of `year`, as MM-DD, on which the market is closed at `utcHour`. */
function listClosedWeekdays(year, utcHour) {
  return Array.from({ length: 366 }, (_, index) => new Date(Date.UTC(year, 0, index + 1, utcHour)))
    .filter((day) => day.getUTCFullYear() === year && ![0, 6].includes(day.getUTCDay()))
    .filter((day) => !isStockMarketOpen(day))
    .map((day) => day.toISOString().slice(5, 10));
}

const listHolidays = (year) => listClosedWeekdays(year, 16);
const listEarlyCloses = (year) =>
  listClosedWeekdays(year, 19).filter((day) => !listHolidays(year).includes(day));

const CALENDARS = [
  [2026, '01-01 01-19 02-16 04-03 05-25 06-19 07-03 09-07 11-26 12-25', '11-27 12-24'],
  [2027, '01-01 01-18 02-15 03-26 05-31 06-18 07-05 09-06 11-25 12-24', '11-26'],
  [2028, '01-17 02-21 04-14 05-29 06-19 07-04 09-04 11-23 12-25', '07-03 11-24'],
];

for (const [year, holidays, earlyCloses] of CALENDARS) {
  test(`the holidays and early closes of ${year} are those that NYSE announced`, () => {
    assert.equal(listHolidays(year).join(' '), holidays);
    assert.equal(listEarlyCloses(year).join(' '), earlyCloses);
  });
}

test('Good Friday is a holiday in years with a very early, very late or adjusted Easter', () => {
  for (const date of ['2008-03-21', '2038-04-23', '2049-04-16', '2076-04-17']) {
    assert.equal(isStockMarketOpen(`${date}T16:00:00Z`), false, date);
  }
});

test('Juneteenth is no holiday before 2022', () => {
  assert.equal(isStockMarketOpen('2021-06-18T16:00:00Z'), true);
});

test('an unscheduled closure closes the market', () => {
  assert.equal(isStockMarketOpen('2025-01-09T16:00:00Z'), false);
});

test('a session includes its open and excludes its close', () => {
  const times = ['13:29:59.999', '13:30:00.000', '19:59:59.999', '20:00:00.000'];
  assert.deepEqual(
    times.map((time) => isStockMarketOpen(`2026-06-01T${time}Z`)),
    [false, true, true, false],
  );
});

test('every session opens at 09:30 in New York, across daylight saving changes', () => {
  const format = new Intl.DateTimeFormat('en-GB', {
    timeZone: 'America/New_York',
    timeStyle: 'short',
  });
  let opensAt = new Date('2023-01-01');
  while (opensAt.getUTCFullYear() < 2031) {
    opensAt = getNextMarketOpen('stock', opensAt);
    assert.equal(format.format(opensAt), '09:30', opensAt.toISOString());
  }
});

test('the next open skips a holiday weekend', () => {
  assert.deepEqual(
    getNextMarketOpen('stock', new Date('2026-07-02T19:59:00Z')),
    new Date('2026-07-06T13:30:00Z'),
  );
});

test('the open time is the start of the current session', () => {
  assert.deepEqual(
    getMarketOpenTime('stock', new Date('2026-01-05T20:00:00Z')),
    new Date('2026-01-05T14:30:00Z'),
  );
});

test('crypto, gold and commodities have always been open', () => {
  for (const kind of ['crypto', 'gold', 'commodity']) {
    assert.deepEqual(getMarketOpenTime(kind, new Date('2026-12-25T03:00:00Z')), new Date(0));
  }
});

test('a price is stale once it is more than 60 seconds old', () => {
  const sourceAt = new Date('2026-06-01T15:00:00Z');
  assert.equal(isPriceStale('crypto', sourceAt, new Date('2026-06-01T15:01:00.000Z')), false);
  assert.equal(isPriceStale('crypto', sourceAt, new Date('2026-06-01T15:01:00.001Z')), true);
});

test("a stock's closing price is stale only once its market has reopened", () => {
  const sourceAt = new Date('2026-06-05T19:59:59Z');
  assert.equal(isPriceStale('stock', sourceAt, new Date('2026-06-08T13:29:59Z')), false);
  assert.equal(isPriceStale('stock', sourceAt, new Date('2026-06-08T13:30:00Z')), true);
});
