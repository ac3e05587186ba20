import { z } from 'zod';

import type { DateFormatter } from '@/format/dates';
import { spendingCategorySchema } from '@common/api/activity-item';
import { activityFilterSchema, type ActivityFilter } from '@common/api/activity.api';
import { instantInputSchema, symbolSchema } from '@common/api/fields';
import { HISTORY_RANGES, RANGE_DAY_COUNTS, type HistoryRange } from '@common/history-ranges';
import { addLocalDays, getDayStart, type LocalDate } from '@common/local-date';

import type { ActivityListQuery } from './use-activity-pages';

export const FILTER_LABELS: Record<ActivityFilter, string> = {
  all: 'All types',
  card: 'Card',
  trades: 'Trades',
  deposits: 'Top-ups',
  withdrawals: 'Withdrawals',
  savings: 'Savings moves',
  interest: 'Interest',
  cashback: 'Cashback',
  fees: 'Fees',
};

export const PERIOD_LABELS: Record<HistoryRange, string> = {
  all: 'Any time',
  '1d': 'Today',
  '7d': 'Last 7 days',
  '30d': 'Last 30 days',
  '90d': 'Last 90 days',
};

const MIDNIGHT = '00:00';

const activityFiltersSchema = z.object({
  filter: activityFilterSchema.catch('all'),
  period: z.enum(HISTORY_RANGES).catch('all'),
  symbol: symbolSchema.optional().catch(undefined),
  category: spendingCategorySchema.optional().catch(undefined),
  from: instantInputSchema.optional().catch(undefined),
  to: instantInputSchema.optional().catch(undefined),
});

export type ActivityFilters = z.output<typeof activityFiltersSchema>;

/** Reads the parameters of a link. Each malformed one is ignored, as is a range that ends before it starts. */
export function parseActivityFilters(params: object): ActivityFilters {
  const { from, to, ...filters } = activityFiltersSchema.parse(params);
  const isInverted = from && to && Date.parse(from) >= Date.parse(to);
  return isInverted ? filters : { ...filters, from, to };
}

/** A range from a link takes precedence over `period`. */
export function buildListQuery(
  { period, ...query }: ActivityFilters,
  today: LocalDate,
  timeZone: string,
): ActivityListQuery {
  if (period === 'all' || query.from || query.to) return query;
  const firstDate = addLocalDays(today, 1 - RANGE_DAY_COUNTS[period]);
  return { ...query, from: getDayStart(firstDate, timeZone).toISOString() };
}

/** Names a range from a link, with times only where it does not cover whole days. `to` is exclusive. */
export function formatRange(
  { from, to }: Pick<ActivityFilters, 'from' | 'to'>,
  { formatDate, formatTime }: DateFormatter,
): string | undefined {
  const isMidnight = (instant: string): boolean => formatTime(instant) === MIDNIGHT;
  const formatBound = (instant: string): string =>
    isMidnight(instant) ? formatDate(instant) : `${formatDate(instant)}, ${formatTime(instant)}`;

  if (!from) return to && `Before ${formatBound(to)}`;
  if (!to) return `Since ${formatBound(from)}`;

  const lastDate = formatDate(Date.parse(to) - 1);
  if (formatDate(from) !== lastDate) {
    return `${formatBound(from)} – ${isMidnight(to) ? lastDate : formatBound(to)}`;
  }
  const isWholeDay = isMidnight(from) && isMidnight(to);
  return isWholeDay ? lastDate : `${lastDate}, ${formatTime(from)}–${formatTime(to)}`;
}
