import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getBackfillStart } from '@server/features/prices/feed/backfill-start';
import { parseTick } from '@server/features/prices/feed/feed-messages';

/** A Sunday. */
const NOW = new Date('2026-06-07T12:00:00Z');
const ASSETS = [
  { symbol: 'BTC', kind: 'crypto' },
  { symbol: 'AAPL', kind: 'stock' },
];

function parseChangedTick(changes) {
  const tick = { symbol: 'BTC', priceUsd: '50000', at: NOW.toISOString(), ...changes };
  return parseTick(tick, new Set(['BTC']), NOW);
}

function getSince(sourceTimes) {
  const entries = Object.entries(sourceTimes).map(([symbol, at]) => [
    symbol,
    { sourceAt: new Date(at) },
  ]);
  return getBackfillStart(ASSETS, new Map(entries), NOW);
}

test('a tick keeps its exact price and source time', () => {
  assert.deepEqual(
    parseChangedTick({ priceUsd: '0.000012345678901234', at: '2026-06-07T13:59:59.250+02:00' }),
    { symbol: 'BTC', price: 12_345_678_901_234n, sourceAt: new Date('2026-06-07T11:59:59.250Z') },
  );
});

test('a tick up to 5 seconds ahead is stamped now', () => {
  assert.deepEqual(parseChangedTick({ at: '2026-06-07T12:00:05Z' }).sourceAt, NOW);
});

const INVALID_TICKS = {
  'more than 5 seconds ahead': { at: '2026-06-07T12:00:05.001Z' },
  'without a source time': { at: undefined },
  'with an impossible date': { at: '2026-02-30T12:00:00Z' },
  'without a time zone': { at: '2026-06-07T11:00:00' },
  'with a price of zero': { priceUsd: '0.00' },
  'with a negative price': { priceUsd: '-1' },
  'with a floating-point price': { priceUsd: 0.1 },
  'for a symbol that was not requested': { symbol: 'USDC' },
};

for (const [description, changes] of Object.entries(INVALID_TICKS)) {
  test(`a tick ${description} is dropped`, () => {
    assert.equal(parseChangedTick(changes), undefined);
  });
}

test('a backfill starts at the symbol that is furthest behind', () => {
  const since = getSince({ BTC: '2026-06-07T11:00:00Z', AAPL: '2026-06-05T15:00:00Z' });
  assert.deepEqual(since, new Date('2026-06-05T15:00:00Z'));
});

test('a stock that has its closing price does not extend a backfill', () => {
  const since = getSince({ BTC: '2026-06-07T11:00:00Z', AAPL: '2026-06-05T19:59:59Z' });
  assert.deepEqual(since, new Date('2026-06-07T11:00:00Z'));
});

test('a symbol without a price is backfilled for 120 days', () => {
  assert.deepEqual(getSince({ BTC: '2026-06-07T11:00:00Z' }), new Date('2026-02-07T12:00:00Z'));
});
