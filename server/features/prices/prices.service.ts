import { subHours } from 'date-fns/subHours';

import type { Asset } from '@common/api/assets.api';
import type { CandleRange, CandleSeries, PriceTick } from '@common/api/prices.api';
import { calculatePercent, CASH_SYMBOL, serializePrice } from '@common/money';
import { getAsset, type Catalogue } from '@server/catalogue';
import type { ServerContext } from '@server/context';

import { CANDLE_INTERVALS, getChartIntervalMinutes, getChartStart } from './candles';
import { deleteCandlesBefore, listCandlesAfter } from './candles.repository';
import { findLatestPrice, listDailyChanges, type DailyPriceChange } from './prices.repository';

const HOURS_PER_DAY = 24;

/** Cash is always worth 1.00 USD, whatever a feed says. */
export function listPricedAssets(catalogue: Catalogue): Asset[] {
  return catalogue.assets.filter((asset) => asset.symbol !== CASH_SYMBOL);
}

export function listPricedSymbols(catalogue: Catalogue): string[] {
  return listPricedAssets(catalogue).map((asset) => asset.symbol);
}

export function serializePriceTick(change: DailyPriceChange): PriceTick {
  const { symbol, price, sourceAt, dayEarlierPrice } = change;
  return {
    symbol,
    priceUsd: serializePrice(price),
    change24hPct:
      dayEarlierPrice === null ? null : calculatePercent(price - dayEarlierPrice, dayEarlierPrice),
    at: sourceAt.toISOString(),
  };
}

export async function listPriceTicks({ database, catalogue }: ServerContext): Promise<PriceTick[]> {
  const changes = await listDailyChanges(database, listPricedSymbols(catalogue));
  return changes.map(serializePriceTick);
}

/** The range ends at the latest price, so a closed market still shows its last session. */
export async function getCandleSeries(
  { database, catalogue }: ServerContext,
  symbol: string,
  range: CandleRange,
): Promise<CandleSeries> {
  const { kind } = getAsset(catalogue, symbol);
  const intervalMinutes = getChartIntervalMinutes(kind, range);
  const latest = await findLatestPrice(database, symbol);
  if (!latest) return { intervalMinutes, candles: [] };

  const rangeStart = getChartStart(kind, range, latest.sourceAt);
  const candles = await listCandlesAfter(database, symbol, intervalMinutes, rangeStart);
  return {
    intervalMinutes,
    candles: candles.map(({ startsAt, open, high, low, close }) => ({
      at: startsAt.toISOString(),
      openUsd: serializePrice(open),
      highUsd: serializePrice(high),
      lowUsd: serializePrice(low),
      closeUsd: serializePrice(close),
    })),
  };
}

export async function pruneCandles({ database, catalogue, clock }: ServerContext): Promise<void> {
  for (const { intervalMinutes, retentionDays } of CANDLE_INTERVALS) {
    if (retentionDays === Infinity) continue;
    const cutoff = subHours(clock.now(), retentionDays * HOURS_PER_DAY);
    await deleteCandlesBefore(database, listPricedSymbols(catalogue), intervalMinutes, cutoff);
  }
}
