import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApiQuery } from '@/hooks/use-api-query';
import { useLivePrice } from '@/state/price-store';
import { queryClient } from '@/state/query-client';
import type { CandleRange, CandleSeries } from '@common/api/prices.api';

import { appendTick } from './candle-series';

const ROUTE_KEY = 'GET /prices/:symbol/candles';

/** Reads the candles of `range`, and keeps every range that has been read current with live ticks. */
export function useCandleSeries(symbol: string, range: CandleRange): UseQueryResult<CandleSeries> {
  const tick = useLivePrice(symbol);

  useEffect(() => {
    if (!tick) return;
    queryClient.setQueriesData<CandleSeries>(
      { queryKey: [ROUTE_KEY, { params: { symbol: tick.symbol } }] },
      (series) => series && appendTick(series, tick),
    );
  }, [tick]);

  return useApiQuery(
    ROUTE_KEY,
    { params: { symbol }, query: { range } },
    { keepsPreviousData: true },
  );
}
