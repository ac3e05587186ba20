import { useDeferredValue, type ReactNode } from 'react';

import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { TabHeader } from '@/components/screen-headers';
import { getSign } from '@/format/numbers';
import type { Activity } from '@common/api/activity-item';
import type { Dashboard } from '@common/api/dashboard.api';

import { useDashboard, type RangeStatus } from '../use-dashboard';
import { BalanceHeadline } from './balance-headline';
import { BalanceHistory } from './balance-history';
import { BalanceTiles } from './balance-tiles';
import { ChangeCard } from './change-card';
import { DashboardSkeleton } from './dashboard-skeleton';
import { PortfolioSection } from './portfolio-section';
import { RecentActivity } from './recent-activity';
import { TopUpPrompt } from './top-up-prompt';

type DashboardContentProps = { dashboard: Dashboard; rangeStatus: RangeStatus };

function isPendingDeposit(activity: Activity): boolean {
  return activity.kind === 'deposit' && activity.status === 'pending';
}

function DashboardContent({ dashboard, rangeStatus }: DashboardContentProps): ReactNode {
  const { totalUsd, recentActivity } = dashboard;
  // The lists start below the viewport, so the first paint does not wait for them.
  const areListsMounted = useDeferredValue(true, false);
  const isEmpty = getSign(totalUsd) === 0;
  const hasHistory = !isEmpty || !recentActivity.every(isPendingDeposit);

  return (
    <>
      <BalanceHeadline dashboard={dashboard} showsEarned={hasHistory} />
      {hasHistory && <BalanceHistory dashboard={dashboard} rangeStatus={rangeStatus} />}
      {isEmpty && <TopUpPrompt hasPendingDeposit={recentActivity.some(isPendingDeposit)} />}
      <BalanceTiles dashboard={dashboard} />
      {hasHistory && <ChangeCard dashboard={dashboard} />}
      {areListsMounted && (
        <>
          <PortfolioSection balances={dashboard} />
          <RecentActivity activities={recentActivity} />
        </>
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
