import { getSign } from '@/format/numbers';
import type { Activity } from '@common/api/activity-item';
import type { Dashboard } from '@common/api/dashboard.api';

export function isPendingDeposit(activity: Activity): boolean {
  return activity.kind === 'deposit' && activity.status === 'pending';
}

export function hasHistory({ totalUsd, recentActivity }: Dashboard): boolean {
  return getSign(totalUsd) !== 0 || !recentActivity.every(isPendingDeposit);
}
