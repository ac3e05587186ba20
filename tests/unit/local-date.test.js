import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addLocalDays, getDayStart, getLocalDate } from '@common/local-date';

test('a day starts at the first instant that has its date, in any zone', () => {
  const timeZones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  fc.assert(
    fc.property(timeZones, fc.nat(1500), (timeZone, dayOffset) => {
      const date = addLocalDays('2024-01-01', dayOffset);
      const start = getDayStart(date, timeZone);
      assert.equal(getLocalDate(start, timeZone), date);
      assert.equal(getLocalDate(new Date(start - 1), timeZone), addLocalDays(date, -1));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('a day whose midnight is skipped starts at 01:00', () => {
  assert.equal(
    getDayStart('2024-09-08', 'America/Santiago').toISOString(),
    '2024-09-08T04:00:00.000Z',
  );
});

test('a day whose midnight repeats starts at the first one', () => {
  assert.equal(
    getDayStart('2024-11-03', 'America/Havana').toISOString(),
    '2024-11-03T04:00:00.000Z',
  );
});

test('a day that follows a repeated last hour starts after it', () => {
  assert.equal(
    getDayStart('2024-04-07', 'America/Santiago').toISOString(),
    '2024-04-07T04:00:00.000Z',
  );
});
