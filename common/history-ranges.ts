export const HISTORY_RANGES = ['1d', '7d', '30d', '90d', 'all'] as const;

export type HistoryRange = (typeof HISTORY_RANGES)[number];

/** An N-day range is today and the N-1 local days before it. */
export const RANGE_DAY_COUNTS = { '1d': 1, '7d': 7, '30d': 30, '90d': 90 } as const;
