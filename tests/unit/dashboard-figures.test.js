import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { calculateAllocation } from '@/features/dashboard/allocation';
import { describeRange } from '@/features/dashboard/ranges';
import { serializeUsd } from '@common/money';

function allocate({ cash = '0', onHoldUsd = '0', savings = '0', ...valuesByKind }) {
  const holdings = Object.entries(valuesByKind).map(([kind, valueUsd]) => ({ kind, valueUsd }));
  return calculateAllocation({ spendableUsd: cash, onHoldUsd, savingsUsd: savings, holdings });
}

test('allocation percentages add up to 100', () => {
  const usd = fc.bigInt(1n, 10n ** 10n).map(serializeUsd);
  const balances = fc.record({ cash: usd, savings: usd, crypto: usd, stock: usd, gold: usd });
  const property = fc.property(balances, (values) => {
    assert.equal(
      allocate(values).reduce((sum, { percent }) => sum + percent, 0),
      100,
    );
  });
  fc.assert(property, { seed: 3 });
});

test('cash on hold counts as cash in the allocation', () => {
  assert.deepEqual(allocate({ cash: '10', onHoldUsd: '15', gold: '75' }), [
    { group: 'gold', percent: 75 },
    { group: 'cash', percent: 25 },
  ]);
});

test('owed cash has no share of the allocation', () => {
  assert.deepEqual(allocate({ cash: '-20', savings: '80' }), [{ group: 'savings', percent: 100 }]);
});

test('an empty account has no allocation', () => {
  assert.deepEqual(allocate({}), []);
});

test('a range that is longer than the account’s age reads "since you joined"', () => {
  const dashboard = {
    range: '30d',
    change: { openedAt: '2026-06-01T15:00:00Z' },
    asOf: '2026-06-10T15:00:00Z',
  };
  assert.equal(describeRange(dashboard), 'since you joined');
});

test('a range that lost an hour to a clock change still reads as its full length', () => {
  const dashboard = {
    range: '7d',
    change: { openedAt: '2026-03-04T05:00:00Z' },
    asOf: '2026-03-10T04:00:00Z',
  };
  assert.equal(describeRange(dashboard), 'in 7 days');
});
