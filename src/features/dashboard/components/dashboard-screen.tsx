import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { HeadlineAmount } from '@/components/headline-amount';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { TabHeader } from '@/components/screen-headers';
import { Skeleton } from '@/components/skeleton';
import { useApiQuery } from '@/hooks/use-api-query';
import { usePreference } from '@/state/preferences-store';

export function DashboardScreen(): ReactNode {
  const range = usePreference('dashboardRange');
  const query = useApiQuery('GET /dashboard', { query: { range } });
  return (
    <Screen header={<TabHeader title="Onefold" />} isRefreshable>
      <AppText variant="caption" tone="quiet" align="center">
        Total value
      </AppText>
      <QueryView query={query} skeleton={<Skeleton height={52} />}>
        {({ totalUsd }) => <HeadlineAmount amount={totalUsd} testID="total-value" />}
      </QueryView>
    </Screen>
  );
}
