import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { TEST_ASSETS } from '@dev/chain/test-assets';
import { getSimulatedPrice, SIMULATED_INSTRUMENTS } from '@dev/market/simulated-prices';
import { generateHistory } from '@dev/market/simulated-ticks';

const NOW = new Date('2026-06-07T12:00:00Z');

function listTickTimes(symbol, from) {
  return [...generateHistory(new Date(from), NOW, NOW)]
    .filter((tick) => tick.symbol === symbol)
    .map((tick) => tick.at);
}

function measureVolatility(symbol, stepMs) {
  const squaredReturns = Array.from({ length: 700 }, (_, index) => {
    const epochMs = NOW.getTime() - index * millisecondsInDay;
    const [end, start] = [epochMs, epochMs - stepMs].map((ms) =>
      getSimulatedPrice(symbol, new Date(ms)),
    );
    return Math.log(Number(end) / Number(start)) ** 2;
  });
  const variance = squaredReturns.reduce((sum, value) => sum + value) / squaredReturns.length;
  return Math.sqrt((variance * 365 * millisecondsInDay) / stepMs);
}

test('every tradable test asset is simulated, with its own kind', () => {
  for (const { symbol, kind } of TEST_ASSETS.filter((asset) => asset.tradable)) {
    assert.equal(SIMULATED_INSTRUMENTS[symbol]?.kind, kind, symbol);
  }
});

test('prices show the configured volatility over a minute, an hour and a day', () => {
  for (const stepMs of [millisecondsInMinute, millisecondsInHour, millisecondsInDay]) {
    const ratio = measureVolatility('BTC', stepMs) / SIMULATED_INSTRUMENTS.BTC.volatility;
    assert.ok(ratio > 0.75 && ratio < 1.25, `ratio ${ratio} for stepMs ${stepMs}`);
  }
});

test('history is ascending, with no gap over an hour', () => {
  const times = listTickTimes('ETH', '2026-04-28');
  const gaps = times.slice(1).map((time, index) => time - times[index]);
  assert.ok(Math.min(...gaps) > 0);
  assert.equal(Math.max(...gaps), millisecondsInHour);
});

test('a stock ticks from its open to the last second before its close', () => {
  const times = listTickTimes('AAPL', '2026-06-05');
  assert.deepEqual(
    [times[0], times.at(-1)],
    [new Date('2026-06-05T13:31:14Z'), new Date('2026-06-05T19:59:59Z')],
  );
});
