import { QueryClient } from '@tanstack/react-query';

import { isTransientError } from '@/api/request-errors';

const MAX_RETRY_COUNT = 2;
const FIRST_RETRY_DELAY_MS = 500;
const FAILED_READ_INTERVAL_MS = 8000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Reads are how the app learns that the server is back, so they never pause.
      networkMode: 'always',
      // The stream refreshes reads when the app returns to the foreground.
      refetchOnWindowFocus: false,
      retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isTransientError(error),
      retryDelay: (retryCount) => FIRST_RETRY_DELAY_MS * 3 ** retryCount,
      refetchInterval: ({ state }) => isTransientError(state.error) && FAILED_READ_INTERVAL_MS,
    },
  },
});

/** Reads everything on screen again. Reads in flight are cancelled, since they may predate a change. */
export async function refreshReads(): Promise<void> {
  await queryClient.cancelQueries({ type: 'active' });
  await queryClient.invalidateQueries();
}
