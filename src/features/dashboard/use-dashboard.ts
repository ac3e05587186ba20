import { useIsFocused } from 'expo-router';
import { useDeferredValue, useEffect, useSyncExternalStore, type ComponentProps } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { QueryView } from '@/components/query-view';
import { useApiQuery } from '@/hooks/use-api-query';
import { useTimeZone } from '@/hooks/use-date-formatter';
import { useIsOffline } from '@/state/connection-store';
import { usePreference } from '@/state/preferences-store';
import { usePriceStore } from '@/state/price-store';
import { findCachedResponse, responseCacheStore } from '@/state/response-cache';
import { getServerTime } from '@/state/server-time';
import type { Dashboard } from '@common/api/dashboard.api';
import { HISTORY_RANGES } from '@common/history-ranges';
import { repriceDashboard, type TicksBySymbol } from '@common/reprice';

/** Unless the selected range is `ready`, the data is that of another range. */
export type RangeStatus = 'ready' | 'loading' | 'unavailable';

type DashboardQuery = ComponentProps<typeof QueryView<Dashboard>>['query'] & {
  rangeStatus: RangeStatus;
};

// Every client has the same `nextPointAt`, so the reads are spread over a few seconds after it.
const MIN_READ_DELAY_MS = 1000;
const READ_JITTER_MS = 3000;

const { subscribe: subscribeToTicks, getState: getTicks } = usePriceStore;

function getReadDelayMs(nextPointAt: string): number {
  const remainingMs = Math.max(Date.parse(nextPointAt) - getServerTime().getTime(), 0);
  return remainingMs + MIN_READ_DELAY_MS + Math.random() * READ_JITTER_MS;
}

function findNewestDashboard(): Dashboard | undefined {
  const [newest] = HISTORY_RANGES.flatMap(
    (range) => findCachedResponse('GET /dashboard', { query: { range } }) ?? [],
  ).sort(
    (left, right) =>
      Date.parse(right.response.asOf) - Date.parse(left.response.asOf) ||
      right.receivedAt - left.receivedAt,
  );
  return newest?.response;
}

function listPositions({ spendableUsd, onHoldUsd, savingsUsd, holdings }: Dashboard): string[] {
  const quantities = holdings.map(({ quantity, symbol }) => `${quantity} ${symbol}`).sort();
  return [spendableUsd, onHoldUsd, savingsUsd, ...quantities];
}

function skipSubscription(): () => void {
  return () => {};
}

/** A tick renders at low priority, so that it yields to scrubbing, and only on the focused screen. */
function useTicks(): TicksBySymbol {
  const isFocused = useIsFocused();
  return useDeferredValue(
    useSyncExternalStore(isFocused ? subscribeToTicks : skipSubscription, getTicks),
  );
}

/**
 * Reads the remembered range and values it at live prices. The newest response of any range takes
 * its place while it is missing, or while its cached copy predates a change to the account.
 */
export function useDashboard(): DashboardQuery {
  const range = usePreference('dashboardRange');
  const { data, dataUpdatedAt, error, errorUpdateCount, isFetching, refetch } = useApiQuery(
    'GET /dashboard',
    { query: { range } },
  );
  const newest = useStore(responseCacheStore, findNewestDashboard);
  const ticks = useTicks();
  const timeZone = useTimeZone();
  const isOffline = useIsOffline();

  const nextPointAt = data?.nextPointAt;
  useEffect(() => {
    if (!nextPointAt) return undefined;
    const timer = setTimeout(() => void refetch(), getReadDelayMs(nextPointAt));
    return () => clearTimeout(timer);
  }, [nextPointAt, dataUpdatedAt, refetch]);

  const isOutdated = data && newest && !shallow(listPositions(data), listPositions(newest));
  const dashboard = !data || isOutdated ? newest : data;
  const substituteStatus = isFetching && !isOffline ? 'loading' : 'unavailable';
  return {
    data: dashboard && { ...repriceDashboard(dashboard, ticks), timeZone },
    rangeStatus: dashboard?.range === range ? 'ready' : substituteStatus,
    dataUpdatedAt,
    error,
    errorUpdateCount,
    isFetching,
    refetch,
  };
}
