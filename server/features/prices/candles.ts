import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { AssetKind } from '@common/api/assets.api';
import type { CandleRange } from '@common/api/prices.api';
import { getMaximum, getMinimum } from '@common/decimal';
import { RANGE_DAY_COUNTS } from '@common/history-ranges';
import { isTradingDay } from '@common/market-hours';

import type { Candle, Tick } from './prices.schema';

/** Values the points of today's balance history. */
export const RECENT_INTERVAL_MINUTES = 5;
/** Values all other points: every time zone's midnight falls on a quarter hour. */
export const HISTORY_INTERVAL_MINUTES = 15;

/** A retention covers the longest chart that uses the interval, plus a long market closure. */
export const CANDLE_INTERVALS = [
  { intervalMinutes: RECENT_INTERVAL_MINUTES, retentionDays: 6 },
  { intervalMinutes: HISTORY_INTERVAL_MINUTES, retentionDays: Infinity },
  { intervalMinutes: 30, retentionDays: 12 },
  { intervalMinutes: 120, retentionDays: 35 },
  { intervalMinutes: 480, retentionDays: 35 },
  { intervalMinutes: 1440, retentionDays: Infinity },
];

// Each gives 60 to 100 candles. A stock trades for a fifth of the week, so its candles are shorter.
const ALL_HOURS_CHART_INTERVALS = { '1d': 15, '7d': 120, '30d': 480, '90d': 1440 };
const STOCK_CHART_INTERVALS = { '1d': 5, '7d': 30, '30d': 120, '90d': 1440 };

export function getChartIntervalMinutes(kind: AssetKind, range: CandleRange): number {
  return (kind === 'stock' ? STOCK_CHART_INTERVALS : ALL_HOURS_CHART_INTERVALS)[range];
}

/** One day reaches back to the previous trading day, so that it is full after a weekend or holiday. */
export function getChartStart(kind: AssetKind, range: CandleRange, end: Date): Date {
  const start = new Date(end.getTime() - RANGE_DAY_COUNTS[range] * millisecondsInDay);
  return range === '1d' && !isTradingDay(kind, start) ? getChartStart(kind, range, start) : start;
}

export function getCandleStart(instant: Date, intervalMinutes: number): Date {
  const intervalMs = intervalMinutes * millisecondsInMinute;
  return new Date(Math.floor(instant.getTime() / intervalMs) * intervalMs);
}

function createCandle({ symbol, price, sourceAt }: Tick, intervalMinutes: number): Candle {
  return {
    intervalMinutes,
    symbol,
    startsAt: getCandleStart(sourceAt, intervalMinutes),
    openSourceAt: sourceAt,
    closeSourceAt: sourceAt,
    open: price,
    high: price,
    low: price,
    close: price,
  };
}

function aggregateTicks(sortedTicks: Tick[], intervalMinutes: number): Candle[] {
  const candles: Candle[] = [];
  const openCandles = new Map<string, Candle>();
  for (const tick of sortedTicks) {
    const tickCandle = createCandle(tick, intervalMinutes);
    const candle = openCandles.get(tick.symbol);
    if (candle?.startsAt.getTime() === tickCandle.startsAt.getTime()) {
      candle.high = getMaximum(candle.high, tick.price);
      candle.low = getMinimum(candle.low, tick.price);
      candle.close = tick.price;
      candle.closeSourceAt = tick.sourceAt;
    } else {
      openCandles.set(tick.symbol, tickCandle);
      candles.push(tickCandle);
    }
  }
  return candles;
}

/** `sortedTicks` are in source-time order. Ticks past an interval's retention are left out of it. */
export function buildCandles(sortedTicks: Tick[], now: Date): Candle[] {
  return CANDLE_INTERVALS.flatMap(({ intervalMinutes, retentionDays }) => {
    const cutoffMs = now.getTime() - retentionDays * millisecondsInDay;
    const retainedTicks = sortedTicks.filter((tick) => tick.sourceAt.getTime() >= cutoffMs);
    return aggregateTicks(retainedTicks, intervalMinutes);
  });
}
