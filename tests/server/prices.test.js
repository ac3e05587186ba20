import { addMinutes } from 'date-fns/addMinutes';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { parsePrice } from '@common/money';
import { createClient, signUpUser } from '@dev/client/api-user';
import { generateHistory } from '@dev/market/simulated-ticks';
import { findPricesBefore } from '@server/features/prices/price-history.repository';

import { startTestStack } from '../support/test-stack.js';

const MINUTES_PER_DAY = 1440;

/** A Sunday. */
const stack = await startTestStack({ startTime: new Date('2026-06-07T12:00:00Z') });
const { database } = stack.context;
const user = await signUpUser(stack);

function deletePrices() {
  return database.execute('delete from candles; delete from latest_prices');
}

beforeEach(deletePrices);

function getInstant(minutesFromNow) {
  return addMinutes(stack.clock.now(), minutesFromNow);
}

function createTick(priceUsd, minutesFromNow, symbol = 'BTC') {
  return { symbol, priceUsd, at: getInstant(minutesFromNow) };
}

async function publishBatches(...batches) {
  for (const ticks of batches) {
    stack.feed.publishTicks(ticks);
    await stack.feed.waitUntilStored();
  }
}

function getCandleSeries(symbol, range) {
  return user.sendRequest('GET /prices/:symbol/candles', { params: { symbol }, query: { range } });
}

async function findSeries(instants) {
  return (await findPricesBefore(database, ['BTC'], instants)).get('BTC');
}

function getExpectedPrice(ticks, instant) {
  const tick = ticks
    .toSorted((left, right) => left.at - right.at)
    .findLast(({ at }) => at < instant);
  return tick && { price: parsePrice(tick.priceUsd), sourceAt: tick.at };
}

test('prices come with their source time and 24-hour change', async () => {
  await publishBatches([
    createTick('50000', -MINUTES_PER_DAY),
    createTick('70000', -60),
    createTick('49000', 0),
    createTick('0.00001234', -1, 'SHIB'),
  ]);

  assert.deepEqual((await user.sendRequest('GET /prices', {})).ticks, [
    { symbol: 'BTC', priceUsd: '49000.00', change24hPct: '-2.00', at: '2026-06-07T12:00:00.000Z' },
    { symbol: 'SHIB', priceUsd: '0.00001234', change24hPct: null, at: '2026-06-07T11:59:00.000Z' },
  ]);
});

test('prices need a session', async () => {
  await assert.rejects(createClient(stack)('GET /prices', {}), { code: 'unauthenticated' });
});

test('a candle follows source time, whatever the order of arrival', async () => {
  await publishBatches(
    [createTick('130', -10), createTick('105', -6)],
    [createTick('110', -1)],
    [createTick('90', -5), createTick('100', -15)],
  );

  assert.deepEqual(await getCandleSeries('BTC', '1d'), {
    intervalMinutes: 15,
    candles: [
      {
        at: '2026-06-07T11:45:00.000Z',
        openUsd: '100.00',
        highUsd: '130.00',
        lowUsd: '90.00',
        closeUsd: '110.00',
      },
    ],
  });
});

test('every range has 50 to 100 candles, also for a stock on a weekend', async () => {
  const symbols = ['BTC', 'AAPL'];
  const history = generateHistory(getInstant(-95 * MINUTES_PER_DAY), getInstant(0), getInstant(0));
  await publishBatches([...history].filter((tick) => symbols.includes(tick.symbol)));

  for (const symbol of symbols) {
    for (const range of ['1d', '7d', '30d', '90d']) {
      const { length } = (await getCandleSeries(symbol, range)).candles;
      assert.ok(length >= 50 && length <= 100, `${symbol} ${range} has ${length} candles`);
    }
  }
});

test('an asset without prices has no candles', async () => {
  assert.deepEqual((await getCandleSeries('XAU', '7d')).candles, []);
});

test('candles for an unknown symbol or range are refused', async () => {
  await assert.rejects(getCandleSeries('NOPE', '7d'), { code: 'invalid', field: 'symbol' });
  await assert.rejects(getCandleSeries('BTC', 'all'), { code: 'invalid', field: 'range' });
});

test('after each batch, in any order, an instant has the last price from strictly before it', async () => {
  const instants = Array.from({ length: 13 }, (_, index) => getInstant(5 * index - 60));
  const tickArbitrary = fc
    .tuple(fc.integer({ min: 1, max: 999 }), fc.integer({ min: -26, max: 0 }))
    .map(([price, step]) => createTick(String(price), step * 2.5));
  const batchArbitrary = fc.record({
    ticks: fc.array(tickArbitrary, { maxLength: 4 }),
    requested: fc.subarray(instants),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(batchArbitrary, { minLength: 3, maxLength: 6 }), async (batches) => {
      await deletePrices();
      const published = [];
      for (const { ticks, requested } of batches) {
        await publishBatches(ticks);
        published.push(...ticks);
        const expected = requested.map((instant) => getExpectedPrice(published, instant));
        assert.deepEqual(await findSeries(requested), expected);
      }
    }),
    { seed: 1, numRuns: 25 },
  );
});

test("just after Monday's open, a stock's day reaches back into Friday's session", async () => {
  await stack.advanceTime(new Date('2026-06-08T13:45:00Z'));
  const history = generateHistory(getInstant(-5 * MINUTES_PER_DAY), getInstant(0), getInstant(0));
  await publishBatches([...history].filter((tick) => tick.symbol === 'AAPL'));

  const { candles } = await getCandleSeries('AAPL', '1d');
  assert.equal(candles[0].at, '2026-06-05T13:50:00.000Z');
  assert.equal(candles.length, 78);
});

test('after a week, 5-minute closes are pruned and quarter-hour closes remain', async () => {
  const ticks = [createTick('100', -16), createTick('101', -11), createTick('102', -1)];
  const instants = [-15, -10, 0].map(getInstant);
  await publishBatches(ticks);
  await stack.advanceTime(getInstant(7 * MINUTES_PER_DAY));

  assert.deepEqual(
    (await findSeries(instants)).map(({ price }) => price),
    ['100', '100', '102'].map(parsePrice),
  );
});
