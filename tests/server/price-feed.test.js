import { subHours } from 'date-fns/subHours';
import { subSeconds } from 'date-fns/subSeconds';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, afterEach, beforeEach, test } from 'node:test';
import { WebSocketServer } from 'ws';

import { startFeedServer } from '@dev/market/feed-server';
import { createScratchDatabase, dropDatabase } from '@dev/stack/databases';
import { createSettableClock } from '@dev/stack/settable-clock';
import { waitUntil } from '@dev/stack/wait-until';
import { connectDatabase } from '@server/database/client';
import { migrateDatabase } from '@server/database/migrate';
import { STREAM_CHANNEL } from '@server/database/stream-events';
import { startFeedAdapter } from '@server/features/prices/feed/feed-adapter';
import { MAX_MESSAGE_BYTES, readTickBatches } from '@server/features/prices/feed/feed-connection';
import { withFeedLock } from '@server/features/prices/feed/feed-lock';
import { listPriceTicks } from '@server/features/prices/prices.service';
import { createLogger } from '@server/logger';

const NOW = new Date('2026-06-01T15:00:00Z');

const logger = createLogger('silent');
const databaseUrl = await createScratchDatabase();
const database = connectDatabase(databaseUrl, 3, logger);
await migrateDatabase(database);

const stopFunctions = [];
const streamMessages = [];
const listener = await database.$client.connect();
listener.on('notification', ({ payload }) => streamMessages.push(JSON.parse(payload).message));
await listener.query(`listen ${STREAM_CHANNEL}`);

beforeEach(async () => {
  await listener.query('delete from candles; delete from latest_prices');
  streamMessages.length = 0;
});

afterEach(async () => {
  for (const stop of stopFunctions.splice(0).reverse()) await stop();
});

after(async () => {
  listener.release();
  await database.$client.end();
  await dropDatabase(databaseUrl);
});

function createContext(priceFeedUrl, symbols = ['BTC']) {
  return {
    settings: { databaseUrl, priceFeedUrl },
    catalogue: { assets: symbols.map((symbol) => ({ symbol, kind: 'crypto' })) },
    clock: createSettableClock(NOW),
    database,
    logger,
  };
}

function startAdapter(context, onPrices = async () => {}) {
  const stop = startFeedAdapter(context, onPrices);
  stopFunctions.push(stop);
  return stop;
}

async function startFeedAndAdapter({ symbols, onPrices } = {}) {
  const feed = await startFeedServer();
  stopFunctions.push(feed.stop);
  const context = createContext(feed.url, symbols);
  return { feed, context, stopAdapter: startAdapter(context, onPrices) };
}

/** Answers the subscription on the nth connection with the raw messages of the nth script. */
async function startScriptedFeed(...scripts) {
  const subscriptions = [];
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  server.on('connection', (socket) => {
    socket.once('message', (data) => {
      scripts[subscriptions.length]?.forEach((message) => socket.send(message));
      subscriptions.push(JSON.parse(data));
    });
  });
  await once(server, 'listening');
  stopFunctions.push(() => new Promise((resolve) => server.close(resolve)));
  return {
    server,
    subscriptions,
    context: createContext(`ws://127.0.0.1:${server.address().port}`),
  };
}

function createTick(priceUsd, at = NOW, symbol = 'BTC') {
  return { symbol, priceUsd, at };
}

function encodeTicks(...ticks) {
  return JSON.stringify({ type: 'ticks', ticks });
}

function publishTicks(feed, ticks) {
  feed.publishTicks(ticks);
  return feed.waitUntilStored();
}

async function getLatestPrice(context) {
  return (await listPriceTicks(context))[0]?.priceUsd;
}

function waitForPrice(context) {
  return waitUntil('a price is stored', () => getLatestPrice(context));
}

async function listStreamMessages(type) {
  // A round trip delivers the notifications that were committed before it.
  await listener.query('select');
  return streamMessages.filter((message) => message.type === type);
}

async function listStreamedPrices() {
  const messages = await listStreamMessages('prices');
  return messages.flatMap((message) => message.ticks.map((tick) => tick.priceUsd));
}

test('the adapter subscribes from 120 days ago, and after a disconnection from its latest price', async () => {
  const { server, subscriptions, context } = await startScriptedFeed([
    encodeTicks(createTick('100', subSeconds(NOW, 30))),
  ]);
  startAdapter(context);
  await waitForPrice(context);
  server.clients.forEach((socket) => socket.terminate());
  await waitUntil('the adapter has subscribed again', () => subscriptions.length === 2);

  assert.deepEqual(subscriptions, [
    { type: 'subscribe', symbols: ['BTC'], since: '2026-02-01T15:00:00.000Z' },
    { type: 'subscribe', symbols: ['BTC'], since: '2026-06-01T14:59:30.000Z' },
  ]);
});

test('malformed messages and ticks cost neither the connection nor the valid ticks', async () => {
  const { subscriptions, context } = await startScriptedFeed([
    '{"type":"ticks","ticks":[',
    'null',
    '{"type":"ticks","ticks":7}',
    new Uint8Array([0, 255, 254]),
    encodeTicks(null, createTick('100'), createTick('NaN'), { symbol: 'BTC' }),
  ]);
  startAdapter(context);

  assert.equal(await waitForPrice(context), '100.00');
  assert.equal(subscriptions.length, 1);
});

test('an oversized message is discarded, and the adapter reconnects', async () => {
  const { context } = await startScriptedFeed(
    [encodeTicks(createTick('999')).padEnd(MAX_MESSAGE_BYTES + 1)],
    [encodeTicks(createTick('100'))],
  );
  startAdapter(context);

  assert.equal(await waitForPrice(context), '100.00');
});

test('a connection that stays silent ends after the silence timeout', async () => {
  const { context } = await startScriptedFeed([]);
  const { signal } = new AbortController();
  const batches = readTickBatches(context, {
    symbols: ['BTC'],
    since: NOW,
    silenceTimeoutMs: 50,
    signal,
  });

  assert.equal((await batches.next()).done, true);
});

test('ticks that the feed held back during an outage are stored when it resumes', async () => {
  const { feed, context } = await startFeedAndAdapter();
  await publishTicks(feed, [createTick('100', subHours(NOW, 2))]);
  feed.setPaused(true);
  feed.publishTicks([createTick('101', subHours(NOW, 1))]);
  feed.setPaused(false);
  await feed.waitUntilStored();

  assert.equal(await getLatestPrice(context), '101.00');
});

test('a batch whose transaction fails is requested again', async (t) => {
  const onPrices = t.mock.fn(async () => {});
  onPrices.mock.mockImplementationOnce(() => Promise.reject(new Error('Write failed')));
  const { feed } = await startFeedAndAdapter({ onPrices });
  await publishTicks(feed, [createTick('100')]);

  assert.equal(onPrices.mock.callCount(), 2);
  assert.deepEqual(await listStreamedPrices(), ['100.00']);
});

test('an older tick never replaces the latest price, within a batch or after it', async () => {
  const { feed, context } = await startFeedAndAdapter();
  await publishTicks(feed, [createTick('100'), createTick('90', subSeconds(NOW, 2))]);
  await publishTicks(feed, [createTick('80', subSeconds(NOW, 1))]);

  assert.equal(await getLatestPrice(context), '100.00');
  assert.deepEqual(await listStreamedPrices(), ['100.00']);
});

test('between equal source times, the later arrival is the latest price', async () => {
  const { feed } = await startFeedAndAdapter();
  await publishTicks(feed, [createTick('102'), createTick('101')]);
  await publishTicks(feed, [createTick('100')]);

  assert.deepEqual(await listStreamedPrices(), ['101.00', '100.00']);
});

test('the longest prices of 500 symbols are all streamed', async () => {
  const symbols = Array.from({ length: 500 }, (_, index) => String(index).padStart(12, 'A'));
  const { feed } = await startFeedAndAdapter({ symbols });
  const [lowest, highest] = ['0.000000000000000001', '999999999.999999999999999999'];
  await publishTicks(
    feed,
    symbols.flatMap((symbol) => [
      createTick(lowest, subHours(NOW, 25), symbol),
      createTick(highest, NOW, symbol),
    ]),
  );

  assert.equal((await listStreamedPrices()).length, 500);
});

test('a backfill larger than one batch is stored whole', async () => {
  const { feed } = await startFeedAndAdapter();
  await feed.waitUntilStored();
  await publishTicks(
    feed,
    Array.from({ length: 6000 }, (_, index) => createTick('100', subHours(NOW, 6000 - index))),
  );

  const { rowCount } = await listener.query('select from candles where interval_minutes = 15');
  assert.equal(rowCount, 6000);
});

test('late prices announce one repair of history', async () => {
  const { feed, stopAdapter } = await startFeedAndAdapter();
  await publishTicks(
    feed,
    [3, 2, 1].map((hours) => createTick('100', subHours(NOW, hours))),
  );
  await waitUntil(
    'a repair is announced',
    async () => (await listStreamMessages('historyRepaired'))[0],
  );
  await stopAdapter();

  assert.equal((await listStreamMessages('historyRepaired')).length, 1);
});

test('a live price announces no repair', async () => {
  const { feed, stopAdapter } = await startFeedAndAdapter();
  await publishTicks(feed, [createTick('100', subSeconds(NOW, 1))]);
  await stopAdapter();

  assert.deepEqual(await listStreamMessages('historyRepaired'), []);
});

test('ticks that are replayed after a restart publish nothing again', async () => {
  const { feed, context, stopAdapter } = await startFeedAndAdapter();
  await publishTicks(feed, [createTick('100', subHours(NOW, 1))]);
  await stopAdapter();
  const stopSecondAdapter = startAdapter(context);
  await feed.waitUntilStored();
  await stopSecondAdapter();

  assert.deepEqual(await listStreamedPrices(), ['100.00']);
  assert.equal((await listStreamMessages('historyRepaired')).length, 1);
});

test('no other process gets the feed lock while an adapter runs', async (t) => {
  const { feed } = await startFeedAndAdapter();
  await feed.waitUntilStored();
  const work = t.mock.fn(async () => {});
  await withFeedLock(databaseUrl, work);

  assert.equal(work.mock.callCount(), 0);
});

test('two processes publish each price once, and the second takes over when the first stops', async () => {
  const { feed, context, stopAdapter } = await startFeedAndAdapter();
  await feed.waitUntilStored();
  startAdapter(context);
  await publishTicks(feed, [createTick('100')]);
  await publishTicks(feed, [createTick('101')]);
  await stopAdapter();
  await publishTicks(feed, [createTick('102')]);

  assert.deepEqual(await listStreamedPrices(), ['100.00', '101.00', '102.00']);
});

test('the adapter recovers from the loss of its database session', async () => {
  const { feed, context } = await startFeedAndAdapter();
  await feed.waitUntilStored();
  const { rowCount } = await listener.query(`
    select pg_terminate_backend(pid) from pg_locks join pg_database on pg_database.oid = database
    where locktype = 'advisory' and datname = current_database()`);
  await publishTicks(feed, [createTick('100')]);

  assert.equal(rowCount, 1);
  assert.equal(await getLatestPrice(context), '100.00');
});
