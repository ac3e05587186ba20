import { MAX_PRICE_AGE_MS } from '@common/price-freshness';
import type { Executor } from '@server/database/client';
import { publishStreamEvent } from '@server/database/stream-events';

import { buildCandles, getCandleStart, RECENT_INTERVAL_MINUTES } from '../candles';
import { mergeCandles } from '../candles.repository';
import {
  findLatestPrices,
  listDailyChanges,
  reviseHistory,
  saveLatestPrices,
} from '../prices.repository';
import type { Tick } from '../prices.schema';
import { serializePriceTick } from '../prices.service';

type StoreResult = { changedSymbols: string[]; isHistoryRepaired: boolean };

// The longest possible tick is under 160 bytes of JSON, and a notification holds 8,000.
const TICKS_PER_STREAM_MESSAGE = 48;

async function publishLatestPrices(db: Executor, symbols: string[]): Promise<void> {
  const ticks = (await listDailyChanges(db, symbols)).map(serializePriceTick);
  while (ticks.length > 0) {
    await publishStreamEvent(db, {
      userId: null,
      message: { type: 'prices', ticks: ticks.splice(0, TICKS_PER_STREAM_MESSAGE) },
    });
  }
}

function listSymbols(ticks: Tick[]): string[] {
  return [...new Set(ticks.map((tick) => tick.symbol))];
}

/** Returns the ticks that belong to an earlier candle than their symbol's stored latest price. */
async function listOutOfOrderTicks(db: Executor, ticks: Tick[]): Promise<Tick[]> {
  const latestPrices = await findLatestPrices(db, listSymbols(ticks));
  return ticks.filter(({ symbol, sourceAt }) => {
    const latest = latestPrices.get(symbol);
    return latest && sourceAt < getCandleStart(latest.sourceAt, RECENT_INTERVAL_MINUTES);
  });
}

/** Stores `ticks`, which are in arrival order, and streams the latest prices that they change. */
export async function storeTicks(db: Executor, ticks: Tick[], now: Date): Promise<StoreResult> {
  // The sort is stable, so the later arrival stays last between equal source times.
  const sortedTicks = ticks.toSorted(
    (left, right) => left.sourceAt.getTime() - right.sourceAt.getTime(),
  );
  const lateTicks = sortedTicks.filter(
    (tick) => now.getTime() - tick.sourceAt.getTime() > MAX_PRICE_AGE_MS,
  );
  const isHistoryRepaired = await mergeCandles(db, buildCandles(lateTicks, now));
  await mergeCandles(db, buildCandles(sortedTicks.slice(lateTicks.length), now));
  await reviseHistory(db, listSymbols(await listOutOfOrderTicks(db, ticks)));

  const changedSymbols = await saveLatestPrices(db, sortedTicks);
  await publishLatestPrices(db, changedSymbols);
  return { changedSymbols, isHistoryRepaired };
}
