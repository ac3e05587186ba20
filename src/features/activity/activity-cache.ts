import { queryClient } from '@/state/query-client';
import type { Activity } from '@common/api/activity-item';

/** Seeds the read of Activity Detail, so that the screen opens with no skeleton, also offline. */
export function cacheActivity(activity: Activity): void {
  const queryKey = ['GET /activity/:id', { params: { id: activity.id } }];
  // The age of `activity` is unknown, so it must not count as just received.
  queryClient.setQueryData(queryKey, activity, { updatedAt: 0 });
}
