import { useSyncExternalStore } from 'react';

import { usePriceStore } from '@/state/price-store';
import { getServerTime } from '@/state/server-time';
import type { Asset, AssetKind } from '@common/api/assets.api';
import { getNextMarketOpen, isMarketOpen } from '@common/market-hours';
import { isPriceStale } from '@common/price-freshness';

// Both hooks poll the clock, and render again only when their result changes.
const POLL_INTERVAL_MS = 2000;

function subscribeToClockAndPrices(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  const unsubscribe = usePriceStore.subscribe(listener);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** A missing price counts as stale. */
export function useIsPriceStale({ symbol, kind }: Asset): boolean {
  return useSyncExternalStore(subscribeToClockAndPrices, () => hasStalePrice(symbol, kind));
}

function hasStalePrice(symbol: string, kind: AssetKind): boolean {
  const tick = usePriceStore.getState()[symbol];
  return !tick || isPriceStale(kind, new Date(tick.at), getServerTime());
}

/** Returns when a closed market opens, in epoch milliseconds, or undefined while it is open. */
export function useNextMarketOpen(kind: AssetKind): number | undefined {
  return useSyncExternalStore(subscribeToClockAndPrices, () => {
    const now = getServerTime();
    return isMarketOpen(kind, now) ? undefined : getNextMarketOpen(kind, now).getTime();
  });
}
