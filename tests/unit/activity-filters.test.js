import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  buildListQuery,
  formatRange,
  parseActivityFilters,
} from '@/features/activity/activity-filters';
import { buildListEntries } from '@/features/activity/day-groups';
import { createDateFormatter } from '@/format/dates';

import { assertFields } from '../support/assert-fields.js';

const TIME_ZONE = 'America/New_York';
const JUNE_1 = '2026-06-01T04:00:00.000Z';
const JUNE_2 = '2026-06-02T04:00:00.000Z';
const formatter = createDateFormatter(TIME_ZONE, () => new Date(JUNE_2));

test('a malformed parameter is ignored and the others apply', () => {
  const params = { filter: ['card', 'fees'], symbol: 'btc', from: '2026-02-30T00:00:00Z' };
  assertFields(parseActivityFilters(params), { filter: 'all', symbol: 'BTC', from: undefined });
});

test('a range that ends before it starts is ignored', () => {
  assertFields(parseActivityFilters({ from: JUNE_2, to: JUNE_1 }), {
    from: undefined,
    to: undefined,
  });
});

test('a period starts at a local midnight, also across a clock change', () => {
  const query = buildListQuery(parseActivityFilters({ period: '7d' }), '2026-03-10', TIME_ZONE);
  assert.equal(query.from, '2026-03-04T05:00:00.000Z');
});

test('a range from a link takes precedence over a period', () => {
  const filters = parseActivityFilters({ period: '90d', from: JUNE_1 });
  assert.equal(buildListQuery(filters, '2026-06-02', TIME_ZONE).from, JUNE_1);
});

for (const [range, expected] of [
  [{ from: JUNE_1 }, 'Since Jun 1'],
  [{ to: '2026-06-01T13:30:00Z' }, 'Before Jun 1, 09:30'],
  [{ from: JUNE_1, to: JUNE_2 }, 'Jun 1'],
  [{ from: JUNE_1, to: '2026-06-08T04:00:00Z' }, 'Jun 1 – Jun 7'],
  [{ from: JUNE_1, to: '2026-06-01T05:00:00Z' }, 'Jun 1, 00:00–01:00'],
]) {
  test(`a range is named "${expected}"`, () => {
    assert.equal(formatRange(range, formatter), expected);
  });
}

test('an item at a local midnight belongs to the day that it starts', () => {
  const activities = ['2026-06-02T12:00:00.000Z', JUNE_2, '2026-06-02T03:59:59.999Z'].map(
    (at, index) => ({ id: `item ${index}`, at }),
  );
  assert.deepEqual(
    buildListEntries(activities, TIME_ZONE).map(({ key }) => key),
    ['2026-06-02', 'item 0', 'item 1', '2026-06-01', 'item 2'],
  );
});
