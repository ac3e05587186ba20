import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { CATEGORY_LABELS } from '@/features/activity/category-labels';
import { formatPercent, formatUsd, getSign } from '@/format/numbers';
import type { Insights, InsightsRange, Spending } from '@common/api/insights.api';
import { RANGE_DAY_COUNTS } from '@common/history-ranges';
import type { LocalDate } from '@common/local-date';
import { parseUsd } from '@common/money';

type MaskAmount = (amount: string) => string;

/** 7 days */
export function formatRange(range: InsightsRange): string {
  return `${RANGE_DAY_COUNTS[range]} days`;
}

/** Dec 9 */
export function formatDay(date: LocalDate): string {
  return format(parseISO(date), 'MMM d');
}

/** 75%, <1% or >99% */
export function formatShare(sharePct: string): string {
  const share = Number(sharePct);
  if (share < 1) return '<1%';
  if (share > 99 && share < 100) return '>99%';
  return formatPercent(sharePct, 0);
}

/** 2 purchases · $5.00 refunded */
export function describePurchases(
  { purchaseCount, refundsUsd }: Spending,
  maskAmount: MaskAmount,
): string {
  const purchases = purchaseCount === 1 ? '1 purchase' : `${purchaseCount} purchases`;
  if (getSign(refundsUsd) === 0) return purchases;
  const refunds = `${maskAmount(formatUsd(refundsUsd))} refunded`;
  return purchaseCount === 0 ? refunds : `${purchases} · ${refunds}`;
}

/** Returns the donut's accessibility label. */
export function summarizeDonut(categories: Insights['categories']): string {
  const shares = categories
    .filter(({ sharePct }) => getSign(sharePct) > 0)
    .map(({ category, sharePct }) => `${CATEGORY_LABELS[category]} ${formatShare(sharePct)}`);
  return `Spending by category: ${shares.join(', ')}`;
}

/** Returns the trend line's accessibility label. */
export function summarizeTrend(
  { range, spentUsd, days }: Insights,
  maskAmount: MaskAmount,
): string {
  const total = `Spending trend: ${maskAmount(formatUsd(spentUsd))} in ${formatRange(range)}.`;
  const peakDay = days.reduce((peak, day) =>
    parseUsd(day.spentUsd) > parseUsd(peak.spentUsd) ? day : peak,
  );
  if (getSign(peakDay.spentUsd) <= 0) return total;
  return `${total} You spent the most on ${formatDay(peakDay.date)}: ${maskAmount(formatUsd(peakDay.spentUsd))}.`;
}
