import { useDeferredValue, type ReactNode } from 'react';

import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { TabHeader } from '@/components/screen-headers';
import { getSign } from '@/format/numbers';
import type { Dashboard } from '@common/api/dashboard.api';

import { hasHistory, isPendingDeposit } from '../empty-account';
import { useDashboard, type RangeStatus } from '../use-dashboard';
import { BalanceHeadline } from './balance-headline';
import { BalanceHistory } from './balance-history';
import { BalanceTiles } from './balance-tiles';
import { ChangeCard } from './change-card';
import { DashboardBodySkeleton, DashboardSkeleton } from './dashboard-skeleton';
import { PortfolioSection } from './portfolio-section';
import { RecentActivity } from './recent-activity';
import { TopUpPrompt } from './top-up-prompt';

type DashboardContentProps = { dashboard: Dashboard; rangeStatus: RangeStatus };

function DashboardBody({ dashboard, rangeStatus }: DashboardContentProps): ReactNode {
  const { totalUsd, recentActivity } = dashboard;
  return (
    <>
      {hasHistory(dashboard) && <BalanceHistory dashboard={dashboard} rangeStatus={rangeStatus} />}
      {getSign(totalUsd) === 0 && (
        <TopUpPrompt hasPendingDeposit={recentActivity.some(isPendingDeposit)} />
      )}
      <BalanceTiles dashboard={dashboard} />
      {hasHistory(dashboard) && <ChangeCard dashboard={dashboard} />}
      <PortfolioSection balances={dashboard} />
      <RecentActivity activities={recentActivity} />
    </>
  );
}

function DashboardContent({ dashboard, rangeStatus }: DashboardContentProps): ReactNode {
  // The body mounts in a second render, so that the first paint of the balance does not wait for it.
  const isBodyMounted = useDeferredValue(true, false);
  return (
    <>
      <BalanceHeadline dashboard={dashboard} showsEarned={hasHistory(dashboard)} />
      {isBodyMounted ? (
        <DashboardBody dashboard={dashboard} rangeStatus={rangeStatus} />
      ) : (
        <DashboardBodySkeleton />
      )}
    </>
  );
}

function LiveDashboard(): ReactNode {
  const query = useDashboard();
  return (
    <QueryView query={query} asOf={query.data?.asOf} skeleton={<DashboardSkeleton />}>
      {(dashboard) => <DashboardContent dashboard={dashboard} rangeStatus={query.rangeStatus} />}
    </QueryView>
  );
}

export function DashboardScreen(): ReactNode {
  return (
    <Screen header={<TabHeader title="Onefold" />} isRefreshable>
      <LiveDashboard />
    </Screen>
  );
}
