import { queryClient } from '@/state/query-client';
import type { Activity } from '@common/api/activity-item';

/** Seeds the read of Activity Detail, so that the screen opens with no skeleton, also offline. */
export function cacheActivity(activity: Activity): void {
  queryClient.setQueryData(['GET /activity/:id', { params: { id: activity.id } }], activity);
}
