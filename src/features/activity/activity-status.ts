import type { Tone } from '@/constants/theme';
import type { Activity } from '@common/api/activity-item';

/** No money moved for an item that is `failed` or `voided`. */
export type ActivityState = 'pending' | 'complete' | 'failed' | 'voided';

export type ActivityStatus = { label: string; state: ActivityState };

export const STATE_TONES: Record<ActivityState, Tone> = {
  pending: 'pending',
  complete: 'gain',
  failed: 'danger',
  voided: 'quiet',
};

const STATUSES: Record<Extract<Activity, { status: string }>['status'], ActivityStatus> = {
  pending: { label: 'Pending', state: 'pending' },
  authorized: { label: 'Pending', state: 'pending' },
  confirmed: { label: 'Confirmed', state: 'complete' },
  filled: { label: 'Filled', state: 'complete' },
  settled: { label: 'Completed', state: 'complete' },
  failed: { label: 'Failed', state: 'failed' },
  declined: { label: 'Declined', state: 'failed' },
  cancelled: { label: 'Cancelled', state: 'voided' },
  reversed: { label: 'Reversed', state: 'voided' },
};

export function getActivityStatus(activity: Activity): ActivityStatus {
  if (activity.kind === 'trade' && activity.status === 'pending' && activity.cancelReason) {
    return { label: 'Cancelling', state: 'pending' };
  }
  return 'status' in activity ? STATUSES[activity.status] : STATUSES.settled;
}
