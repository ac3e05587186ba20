import { ConnectionError, type SendRequest } from '@/api/backend';
import { hasErrorCode } from '@/api/request-errors';

import { adjustSlowReadCount, setReachable } from './connection-store';
import { requestRefresh } from './live-updates';
import { endSession } from './session-lifecycle';
import { getSessionToken } from './session-store';

const SLOW_READ_THRESHOLD_MS = 4000;

/** Counts a read as slow from the threshold until the returned function is called. */
function startSlowReadTimer(): () => void {
  let isSlow = false;
  const timer = setTimeout(() => {
    isSlow = true;
    adjustSlowReadCount(1);
  }, SLOW_READ_THRESHOLD_MS);
  return () => {
    clearTimeout(timer);
    if (isSlow) adjustSlowReadCount(-1);
  };
}

/** Wraps `sendRequest` so that each outcome updates the connection state, and a 401 signs out. */
export function monitorRequests(sendRequest: SendRequest): SendRequest {
  return async (key, input) => {
    const token = getSessionToken();
    const isRead = key.startsWith('GET ');
    const stopTimer = isRead ? startSlowReadTimer() : undefined;
    try {
      const response = await sendRequest(key, input);
      setReachable(true);
      return response;
    } catch (error) {
      if (!input.signal?.aborted) setReachable(!(error instanceof ConnectionError));
      // Nothing retries a write, so a read finds out whether the server is still down.
      if (!isRead && error instanceof ConnectionError && !input.signal?.aborted) requestRefresh();
      // A late 401 for a previous token must not end the current session.
      if (hasErrorCode(error, 'unauthenticated') && token === getSessionToken()) endSession();
      throw error;
    } finally {
      stopTimer?.();
    }
  };
}
