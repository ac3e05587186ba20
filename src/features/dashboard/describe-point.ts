import type { DateFormatter } from '@/format/dates';
import type { Dashboard, HistoryPoint, PointEvents } from '@common/api/dashboard.api';
import { getAbsolute } from '@common/decimal';
import { getLocalDate } from '@common/local-date';
import { parseUsd, type Cents } from '@common/money';

/** Reads as "+$1,000.00 top-up · 2 purchases". `amount` is 0 if there were only trades. */
type EventSummary = { amount: Cents; text: string };

/** Returns what the account earned between the start of the range and `point`. */
export function getEarnedToDate({ totalUsd, withoutEarningsUsd }: HistoryPoint): Cents {
  return parseUsd(totalUsd) - parseUsd(withoutEarningsUsd);
}

export function describePointTime(
  point: HistoryPoint,
  { points, timeZone }: Pick<Dashboard, 'points' | 'timeZone'>,
  { formatTime, formatWeekdayDate }: DateFormatter,
): string {
  if (point === points.at(-1)) return 'Now';
  const instant = new Date(point.at);
  const previousInstant = new Date(instant.getTime() - 1);
  const isMidnight = getLocalDate(previousInstant, timeZone) !== getLocalDate(instant, timeZone);
  if (!isMidnight) return `${formatWeekdayDate(instant)}, ${formatTime(instant)}`;
  return point === points[0]
    ? `Start of ${formatWeekdayDate(instant)}`
    : `End of ${formatWeekdayDate(previousInstant)}`;
}

function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Leads with the largest movement and its amount, and only names the others, to fit on one line. */
export function summarizeEvents(events: PointEvents): EventSummary {
  const { purchaseCount, tradeCount } = events;
  const purchases = formatCount(purchaseCount, 'purchase');
  const [largest, ...others] = [
    { amount: parseUsd(events.addedUsd), name: 'top-up' },
    { amount: -parseUsd(events.withdrawnUsd), name: 'withdrawal' },
    { amount: -parseUsd(events.purchasesUsd), name: purchases, leadingName: `on ${purchases}` },
    { amount: parseUsd(events.refundsUsd), name: 'refund' },
  ]
    .filter(({ amount }) => amount !== 0n)
    .sort((left, right) => Number(getAbsolute(right.amount) - getAbsolute(left.amount)));

  const names = others.map(({ name }) => name);
  if (largest) names.unshift(largest.leadingName ?? largest.name);
  if (tradeCount > 0) names.push(formatCount(tradeCount, 'trade'));
  return { amount: largest?.amount ?? 0n, text: names.join(' · ') };
}
