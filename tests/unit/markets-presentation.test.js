import assert from 'node:assert/strict';
import { test } from 'node:test';

import { appendTick, calculateChangePct, summarizeSeries } from '@/features/markets/candle-series';
import { groupInstruments } from '@/features/markets/group-instruments';
import { describeChart, listTimeLabels } from '@/features/markets/market-labels';
import { formatScaleLabel, getPriceDomain } from '@/features/markets/price-scale';
import { createDateFormatter } from '@/format/dates';
import { TEST_ASSETS } from '@dev/chain/test-assets';

const dates = createDateFormatter('America/New_York', () => new Date('2026-06-01T16:00:00Z'));

function createCandle(time, ...prices) {
  const [openUsd, highUsd, lowUsd, closeUsd] = prices.map((price) => price.toFixed(2));
  return { at: `2026-06-01T${time}:00.000Z`, openUsd, highUsd, lowUsd, closeUsd };
}

function createTick(time, priceUsd) {
  return { at: `2026-06-01T${time}:00.000Z`, priceUsd };
}

function findSymbols(searchText) {
  const groups = groupInstruments(TEST_ASSETS, searchText);
  return Object.fromEntries(
    groups.map(({ title, assets }) => [title, assets.map(({ symbol }) => symbol)]),
  );
}

const series = {
  intervalMinutes: 15,
  candles: [createCandle('15:00', 100, 120, 95, 110), createCandle('15:15', 110, 112, 90, 105)],
};

test('gold is listed with the commodities', () => {
  assert.deepEqual(findSymbols('').Commodities, ['XAU', 'XAG', 'WTI']);
});

test('cash is not an instrument', () => {
  assert.deepEqual(findSymbols('USDC'), {});
});

test('search matches names and symbols, whatever their case and outer spaces', () => {
  assert.deepEqual(findSymbols(' aa '), { Crypto: ['AAVE'], Stocks: ['AAPL'] });
  assert.deepEqual(findSymbols('OIL'), { Commodities: ['WTI'] });
});

test('a tick within the last interval extends its candle', () => {
  const { candles } = appendTick(series, createTick('15:29', '130.00'));
  assert.deepEqual(candles, [series.candles[0], createCandle('15:15', 110, 130, 90, 130)]);
});

test('a tick in a later interval starts a candle', () => {
  const { candles } = appendTick(series, createTick('15:47', '99.00'));
  assert.deepEqual(candles, [...series.candles, createCandle('15:45', 99, 99, 99, 99)]);
});

test('a tick from before the last candle changes nothing', () => {
  assert.equal(appendTick(series, createTick('15:14', '1.00')), series);
});

test('the change of a series runs from its first open to its last close', () => {
  assert.equal(calculateChangePct(summarizeSeries(series)), '5.00');
});

test("the spoken summary gives the start in the user's time zone, both ends and both extremes", () => {
  assert.equal(
    describeChart(series, summarizeSeries(series), dates),
    'Price chart since Jun 1, 11:00. From $100.00 to $105.00. High $120.00, low $90.00.',
  );
});

test('time labels repeat neither a candle nor a date', () => {
  assert.deepEqual(listTimeLabels(series, dates), ['Jun 1, 11:00', '11:15']);
});

test('a flat series lies in the middle of a domain that is not empty', () => {
  assert.deepEqual(getPriceDomain([1000, 1000]), [999, 1001]);
});

test('a scale label has the fraction digits of its step', () => {
  assert.equal(formatScaleLabel(95000, 500), '$95,000');
  assert.equal(formatScaleLabel(212.5, 0.5), '$212.50');
  assert.equal(formatScaleLabel(1.02, 1.025 - 1.02), '$1.020');
  assert.equal(formatScaleLabel(0.000012, 0.0000121 - 0.000012), '$0.0000120');
});
