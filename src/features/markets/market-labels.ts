import type { DateFormatter, Instant } from '@/format/dates';
import { formatPrice } from '@/format/numbers';
import type { CandleSeries } from '@common/api/prices.api';

import type { Candle } from './candle-series';

const MAX_INTRADAY_INTERVAL_MINUTES = 15;

export function isIntraday({ intervalMinutes }: CandleSeries): boolean {
  return intervalMinutes <= MAX_INTRADAY_INTERVAL_MINUTES;
}

/** Mon, Jun 8 at 09:30 */
export function formatOpeningTime(opensAt: Instant, dates: DateFormatter): string {
  return `${dates.formatWeekdayDate(opensAt)} at ${dates.formatTime(opensAt)}`;
}

function formatCandleTime(series: CandleSeries, { at }: Candle, dates: DateFormatter): string {
  const date = dates.formatDate(at);
  return isIntraday(series) ? `${date}, ${dates.formatTime(at)}` : date;
}

/** Returns the labels of the first, middle and last candles. No date is repeated. */
export function listTimeLabels(series: CandleSeries, dates: DateFormatter): string[] {
  const lastIndex = series.candles.length - 1;
  const labelledIndexes = [0, Math.floor(lastIndex / 2), lastIndex];
  const labelledCandles = series.candles.filter((_, index) => labelledIndexes.includes(index));
  const days = labelledCandles.map(({ at }) => dates.formatDate(at));
  return labelledCandles.map((candle, index) =>
    days[index] === days[index - 1]
      ? dates.formatTime(candle.at)
      : formatCandleTime(series, candle, dates),
  );
}

/** What a screen reader says for the chart. `summary` spans `series`. */
export function describeChart(series: CandleSeries, summary: Candle, dates: DateFormatter): string {
  return [
    `Price chart since ${formatCandleTime(series, summary, dates)}.`,
    `From ${formatPrice(summary.openUsd)} to ${formatPrice(summary.closeUsd)}.`,
    `High ${formatPrice(summary.highUsd)}, low ${formatPrice(summary.lowUsd)}.`,
  ].join(' ');
}
