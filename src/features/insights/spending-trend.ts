import type { Insights } from '@common/api/insights.api';
import { parseUsd, type Cents } from '@common/money';

/** `runningTotal` is the spending from the start of the range to the end of this day. */
export type TrendDay = Insights['days'][number] & { runningTotal: Cents };

export function buildSpendingTrend(days: Insights['days']): TrendDay[] {
  let runningTotal = 0n;
  return days.map((day) => {
    runningTotal += parseUsd(day.spentUsd);
    return { ...day, runningTotal };
  });
}
