import { hashKey } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import type { RouteKey, RouteResponse } from '@common/api/route-table';

import { createThrottledStorage } from './throttled-storage';

/** `receivedAt` is in epoch milliseconds on the device's clock. */
type CachedResponse<Response = unknown> = { response: Response; receivedAt: number };

/** Only the responses of these routes are written to the device. */
const CACHED_ROUTES: readonly RouteKey[] = [
  'GET /assets',
  'GET /balances',
  'GET /card',
  'GET /dashboard',
  'GET /me',
  'GET /positions/:symbol',
  'GET /prices',
  'GET /savings',
];

/** Increment it when the shape of a cached response changes: older entries are then discarded. */
const CACHE_VERSION = 1;
const WRITE_INTERVAL_MS = 1000;

export const responseCacheStore = createStore(
  persist<Record<string, CachedResponse>>(() => ({}), {
    name: 'onefold.responses',
    storage: createThrottledStorage(WRITE_INTERVAL_MS),
    version: CACHE_VERSION,
    migrate: () => ({}),
  }),
);

export function findCachedResponse<Key extends RouteKey>(
  key: Key,
  input: object,
): CachedResponse<RouteResponse<Key>> | undefined {
  return responseCacheStore.getState()[hashKey([key, input])] as
    CachedResponse<RouteResponse<Key>> | undefined;
}

export function cacheResponse<Key extends RouteKey>(
  key: Key,
  input: object,
  response: RouteResponse<Key>,
): void {
  if (!CACHED_ROUTES.includes(key)) return;
  responseCacheStore.setState({ [hashKey([key, input])]: { response, receivedAt: Date.now() } });
}

export function clearResponseCache(): void {
  responseCacheStore.setState({}, true);
  responseCacheStore.persist.clearStorage();
}
