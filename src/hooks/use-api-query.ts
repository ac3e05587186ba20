import {
  keepPreviousData,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { RequestInput, SendRequest } from '@/api/backend';
import { useAppParts } from '@/state/app-parts';
import { cacheResponse, findCachedResponse } from '@/state/response-cache';
import type { RouteInput, RouteKey, RouteResponse } from '@common/api/route-table';

type ReadKey = Extract<RouteKey, `GET ${string}`>;

type ApiQueryOptions = {
  enabled?: boolean;
  /** Shows the response to the previous input until the new one arrives. */
  keepsPreviousData?: boolean;
};

/** The options behind `useApiQuery`, for `queryClient.prefetchQuery` and similar calls. */
export function buildQueryOptions<Key extends ReadKey>(
  sendRequest: SendRequest,
  key: Key,
  input: RouteInput<Key>,
): UseQueryOptions<RouteResponse<Key>> {
  return {
    queryKey: [key, input],
    async queryFn({ signal }) {
      const response = await sendRequest(key, { ...input, signal } as RequestInput<Key>);
      // Signing out aborts every read, and a late response must not refill the cache.
      if (!signal.aborted) cacheResponse(key, input, response);
      return response;
    },
    initialData: () => findCachedResponse(key, input)?.response,
    initialDataUpdatedAt: () => findCachedResponse(key, input)?.receivedAt,
  };
}

/** Reads a route. It starts from the cached response, if any, and refreshes when the account changes. */
export function useApiQuery<Key extends ReadKey>(
  key: Key,
  input: RouteInput<Key>,
  { enabled = true, keepsPreviousData = false }: ApiQueryOptions = {},
): UseQueryResult<RouteResponse<Key>> {
  const { backend } = useAppParts();
  return useQuery({
    ...buildQueryOptions(backend.sendRequest, key, input),
    enabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
