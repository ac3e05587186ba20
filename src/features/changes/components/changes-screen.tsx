import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { HeadlineAmount } from '@/components/headline-amount';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { StackHeader } from '@/components/screen-headers';
import { Skeleton } from '@/components/skeleton';
import { RADII, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { HeadlineSkeleton } from '@/features/dashboard/components/headline-skeleton';
import { RangeControl } from '@/features/dashboard/components/range-control';
import { describeRange } from '@/features/dashboard/ranges';
import { useDashboard } from '@/features/dashboard/use-dashboard';
import { formatPercent } from '@/format/numbers';
import type { Dashboard } from '@common/api/dashboard.api';

import { getGainTone } from '../gain-tone';
import { BreakdownCard } from './breakdown-card';
import { ExportButton } from './export-button';
import { MarketByAsset } from './market-by-asset';

const BREAKDOWN_ROW_COUNT = 9;

function ChangesSkeleton(): ReactNode {
  return (
    <>
      <HeadlineSkeleton />
      <Skeleton height={TOUCH_TARGET_SIZE} radius={RADII.pill} />
      <Skeleton height={BREAKDOWN_ROW_COUNT * TOUCH_TARGET_SIZE} radius={RADII.card} />
    </>
  );
}

function EarnedHeadline({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { earnedUsd, returnPct } = dashboard.change;
  return (
    <View>
      <AppText variant="caption" tone="quiet" align="center">
        {`Earned ${describeRange(dashboard)}`}
      </AppText>
      <HeadlineAmount amount={earnedUsd} isSigned tone={getGainTone(earnedUsd)} testID="earned" />
      <AppText variant="caption" tone="quiet" align="center">
        {`${formatPercent(returnPct)} return · top-ups and spending left out`}
      </AppText>
    </View>
  );
}

export function ChangesScreen(): ReactNode {
  const query = useDashboard();
  const exportButton = query.data && <ExportButton dashboard={query.data} />;
  return (
    <Screen header={<StackHeader title="What changed" trailing={exportButton} />} isRefreshable>
      <QueryView query={query} asOf={query.data?.asOf} skeleton={<ChangesSkeleton />}>
        {(dashboard) => (
          <>
            <EarnedHeadline dashboard={dashboard} />
            <RangeControl shownRange={dashboard.range} status={query.rangeStatus} />
            <BreakdownCard dashboard={dashboard} />
            <AppText variant="caption" tone="quiet">
              Earned is market moves, interest and cashback, less fees. The return is time-weighted:
              it’s worked out day by day, so a top-up never counts as a gain.
            </AppText>
            <MarketByAsset change={dashboard.change} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
