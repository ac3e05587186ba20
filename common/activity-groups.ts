import type { Activity } from './api/activity-item';

/** Maps each kind of activity to the value of `filter` that selects it in `GET /activity`. */
export const ACTIVITY_GROUPS = {
  trade: 'trades',
  purchase: 'card',
  refund: 'card',
  deposit: 'deposits',
  withdrawal: 'withdrawals',
  savingsMove: 'savings',
  cashback: 'cashback',
  interest: 'interest',
} as const satisfies Record<Activity['kind'], string>;

export type ActivityGroup = (typeof ACTIVITY_GROUPS)[Activity['kind']];
