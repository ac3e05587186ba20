import { randomUUID } from 'node:crypto';

import type { ActivityOfKind } from '@common/api/activity-item';

import type { ApiUser } from './api-user';

export function moveSavings(
  user: ApiUser,
  direction: 'in' | 'out',
  amountUsd: string,
): Promise<ActivityOfKind<'savingsMove'>> {
  return user.sendRequest(`POST /savings/${direction}`, {
    body: { amountUsd },
    idempotencyKey: randomUUID(),
  });
}
