import { addHours } from 'date-fns/addHours';

import type { DeletionStatus } from '@common/api/deletion.api';

/** Returns the scheduled time of erasure, or the one that a request at `now` would get. */
export function getErasureTime({ request, retentionDays }: DeletionStatus, now: Date): Date {
  if (request?.status === 'scheduled') return new Date(request.eraseAfter);
  return addHours(now, retentionDays * 24);
}
