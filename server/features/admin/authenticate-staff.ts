import { hash, timingSafeEqual } from 'node:crypto';

import { ApiError } from '@common/api/api-error';
import type { Callers } from '@server/http/route-handlers';
import type { Settings } from '@server/settings';

/** Compares digests, so that the time taken reveals neither a token's prefix nor its length. */
function isSameToken(left: string, right: string): boolean {
  return timingSafeEqual(hash('sha256', left, 'buffer'), hash('sha256', right, 'buffer'));
}

export function authenticateStaff(settings: Settings, bearerToken: string): Callers['staff'] {
  for (const credential of settings.staffCredentials) {
    const [staffName, token] = credential.split(':');
    if (staffName && token && isSameToken(token, bearerToken)) return { staffName };
  }
  throw new ApiError('unauthenticated', 'Send a staff token as a bearer token.');
}
