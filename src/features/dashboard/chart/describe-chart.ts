import type { DateFormatter } from '@/format/dates';
import { formatSignedUsd, formatUsd } from '@/format/numbers';
import type { Dashboard, HistoryPoint } from '@common/api/dashboard.api';
import { parseUsd } from '@common/money';

import { describePointTime, summarizeEvents } from '../describe-point';
import { describeRange } from '../ranges';

type MaskAmount = (amount: string) => string;

/** Returns the indexes of the highest and lowest totals, which are equal for a flat series. */
export function findExtremes(points: HistoryPoint[]): { highIndex: number; lowIndex: number } {
  const totals = points.map(({ totalUsd }) => Number(parseUsd(totalUsd)));
  return {
    highIndex: totals.lastIndexOf(Math.max(...totals)),
    lowIndex: totals.lastIndexOf(Math.min(...totals)),
  };
}

/** Returns the labels for the start and the middle of the time axis: times within a day, else dates. */
export function getAxisLabels(
  { change, asOf }: Dashboard,
  { formatDate, formatTime }: DateFormatter,
): { start: string; middle?: string } {
  const formatLabel = formatDate(change.openedAt) === formatDate(asOf) ? formatTime : formatDate;
  const start = formatLabel(change.openedAt);
  const middle = formatLabel((Date.parse(change.openedAt) + Date.parse(asOf)) / 2);
  return middle === start || middle === formatLabel(asOf) ? { start } : { start, middle };
}

/** Returns what a screen reader says for the whole chart. */
export function describeChart(
  dashboard: Dashboard,
  dates: DateFormatter,
  maskAmount: MaskAmount,
): string {
  const { points, change, totalUsd } = dashboard;
  const { highIndex, lowIndex } = findExtremes(points);
  const [high, low] = [points[highIndex], points[lowIndex]];
  const title = `Chart of your balance ${describeRange(dashboard)}.`;
  const total = maskAmount(formatUsd(totalUsd));
  if (!high || !low || high === low) return `${title} Steady at ${total}.`;

  function describeExtreme(point: HistoryPoint): string {
    return `${maskAmount(formatUsd(point.totalUsd))}, ${describePointTime(point, dashboard, dates)}`;
  }

  const withoutEarnings = parseUsd(totalUsd) - parseUsd(change.earnedUsd);
  return [
    title,
    `From ${maskAmount(formatUsd(change.openingUsd))} to ${total}.`,
    `High ${describeExtreme(high)}.`,
    `Low ${describeExtreme(low)}.`,
    `Without earnings it would be ${maskAmount(formatUsd(withoutEarnings))}.`,
  ].join(' ');
}

/** Returns what a screen reader says after a step to `point`. */
export function describeStep(
  point: HistoryPoint,
  dashboard: Dashboard,
  dates: DateFormatter,
  maskAmount: MaskAmount,
): string {
  const parts = [describePointTime(point, dashboard, dates), maskAmount(formatUsd(point.totalUsd))];
  if (point.estimated) parts.push('estimated');
  if (point.events) {
    const { amount, text } = summarizeEvents(point.events);
    parts.push(amount === 0n ? text : `${maskAmount(formatSignedUsd(amount))} ${text}`);
  }
  return parts.join(', ');
}
