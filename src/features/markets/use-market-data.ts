import type { UseQueryResult } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';

import { useApiQuery } from '@/hooks/use-api-query';
import { useIsOffline } from '@/state/connection-store';
import { applyPriceTicks } from '@/state/price-store';
import type { RouteResponse } from '@common/api/route-table';

type MarketData = {
  assetsQuery: UseQueryResult<RouteResponse<'GET /assets'>>;
  /** The price store matches the server, so an old price means a stale feed and not an old cache. */
  arePricesSynced: boolean;
};

/** Reads the catalogue, and fills the price store even on a network that blocks the stream. */
export function useMarketData(): MarketData {
  const assetsQuery = useApiQuery('GET /assets', {});
  const { data: prices, isFetchedAfterMount, isError } = useApiQuery('GET /prices', {});
  const isOffline = useIsOffline();

  // A layout effect, so that no frame shows cached prices as synced.
  useLayoutEffect(() => {
    if (prices) applyPriceTicks(prices.ticks);
  }, [prices]);

  return { assetsQuery, arePricesSynced: isFetchedAfterMount && !isError && !isOffline };
}
