import { millisecondsInMinute } from 'date-fns/constants';

import type { CandleSeries, PriceTick } from '@common/api/prices.api';
import { getMaximum, getMinimum } from '@common/decimal';
import { calculatePercent, parsePrice, serializePrice } from '@common/money';

export type Candle = CandleSeries['candles'][number];

function mergeCandles(earlier: Candle, later: Candle): Candle {
  return {
    ...earlier,
    highUsd: serializePrice(getMaximum(parsePrice(earlier.highUsd), parsePrice(later.highUsd))),
    lowUsd: serializePrice(getMinimum(parsePrice(earlier.lowUsd), parsePrice(later.lowUsd))),
    closeUsd: later.closeUsd,
  };
}

/** Returns one candle that spans the whole series, or undefined for an empty series. */
export function summarizeSeries({ candles }: CandleSeries): Candle | undefined {
  return candles.length > 0 ? candles.reduce(mergeCandles) : undefined;
}

export function calculateChangePct({ openUsd, closeUsd }: Candle): string {
  return calculatePercent(parsePrice(closeUsd) - parsePrice(openUsd), parsePrice(openUsd));
}

/** Extends the last candle with `tick`, or starts a new one. A tick from before it is ignored. */
export function appendTick(series: CandleSeries, { at, priceUsd }: PriceTick): CandleSeries {
  const intervalMs = series.intervalMinutes * millisecondsInMinute;
  const tickCandle: Candle = {
    at: new Date(Math.floor(Date.parse(at) / intervalMs) * intervalMs).toISOString(),
    openUsd: priceUsd,
    highUsd: priceUsd,
    lowUsd: priceUsd,
    closeUsd: priceUsd,
  };
  const last = series.candles.at(-1);
  if (!last || last.at < tickCandle.at) {
    return { ...series, candles: [...series.candles, tickCandle] };
  }
  if (last.at > tickCandle.at) return series;
  return { ...series, candles: [...series.candles.slice(0, -1), mergeCandles(last, tickCandle)] };
}
