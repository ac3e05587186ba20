import { resolveTimeZone } from '@/format/time-zone';
import type { SessionGrant } from '@common/api/accounts.api';

import { deleteExportedFile } from './exported-file';
import { clearPrices } from './price-store';
import { queryClient } from './query-client';
import { cacheResponse, clearResponseCache } from './response-cache';
import { useSessionStore } from './session-store';
import { clearUnconfirmedWrites } from './unconfirmed-write-store';

function clearAccountData(): void {
  queryClient.clear();
  clearResponseCache();
  clearPrices();
  clearUnconfirmedWrites();
}

export function startSession({ token, user }: SessionGrant): void {
  clearAccountData();
  cacheResponse('GET /me', {}, user);
  useSessionStore.setState({
    session: { token, userId: user.id, timeZone: resolveTimeZone(user.timeZone) },
  });
}

/** Removes the token and all account data from the device. It does not contact the server. */
export function endSession(): void {
  clearAccountData();
  useSessionStore.setState({ session: null });
  deleteExportedFile();
}
