import type { ReactNode } from 'react';

import { Screen } from '@/components/screen';
import { TabHeader } from '@/components/screen-headers';
import { usePreference } from '@/state/preferences-store';
import { usePriceStore } from '@/state/price-store';
import { findCachedResponse } from '@/state/response-cache';
import { repriceDashboard } from '@common/reprice';

import { hasHistory } from '../empty-account';
import { BalanceHeadline } from './balance-headline';

/** The top of the cached dashboard, in its final position. It needs no navigator and no request. */
export function DashboardPreview(): ReactNode {
  const range = usePreference('dashboardRange');
  const ticks = usePriceStore();
  const dashboard = findCachedResponse('GET /dashboard', { query: { range } })?.response;
  return (
    <Screen header={<TabHeader title="Onefold" />} isScrollable={false}>
      {dashboard && (
        <BalanceHeadline
          dashboard={repriceDashboard(dashboard, ticks)}
          showsEarned={hasHistory(dashboard)}
        />
      )}
    </Screen>
  );
}
