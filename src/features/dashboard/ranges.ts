import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import type { Dashboard } from '@common/api/dashboard.api';
import { RANGE_DAY_COUNTS, type HistoryRange } from '@common/history-ranges';

export const RANGE_LABELS: Record<HistoryRange, { short: string; phrase: string }> = {
  '1d': { short: '1D', phrase: 'today' },
  '7d': { short: '7D', phrase: 'in 7 days' },
  '30d': { short: '30D', phrase: 'in 30 days' },
  '90d': { short: '90D', phrase: 'in 90 days' },
  all: { short: 'All', phrase: 'since you joined' },
};

/** Returns "in 30 days", or "since you joined" for an account that is younger than the range. */
export function describeRange({ range, asOf, change }: Dashboard): string {
  if (range === 'all') return RANGE_LABELS.all.phrase;
  // A clock change can take an hour from the full days before today.
  const minDurationMs = (RANGE_DAY_COUNTS[range] - 1) * millisecondsInDay - millisecondsInHour;
  const isFullRange = Date.parse(asOf) - Date.parse(change.openedAt) >= minDurationMs;
  return RANGE_LABELS[isFullRange ? range : 'all'].phrase;
}
