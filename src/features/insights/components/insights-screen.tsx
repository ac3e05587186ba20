import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { StackHeader } from '@/components/screen-headers';
import { SegmentedControl } from '@/components/segmented-control';
import { Skeleton, SkeletonRows } from '@/components/skeleton';
import { RADII, SPACING } from '@/constants/theme';
import { useApiQuery } from '@/hooks/use-api-query';
import { useIsOffline } from '@/state/connection-store';
import type { InsightsRange } from '@common/api/insights.api';

import { formatRange } from '../describe-insights';
import { DONUT_SIZE } from '../donut-slices';
import { TREND_HEIGHT } from './spending-overview';
import { SpendingReport } from './spending-report';

const RANGE_OPTIONS = (['7d', '30d', '90d'] as const).map((range) => ({
  value: range,
  label: range.toUpperCase(),
  accessibilityLabel: formatRange(range),
}));

function InsightsSkeleton(): ReactNode {
  return (
    <>
      <View style={styles.headlineSkeleton}>
        <Skeleton width={104} height={14} />
        <Skeleton width={184} height={44} />
        <Skeleton width={88} height={14} />
      </View>
      <Skeleton height={TREND_HEIGHT + SPACING.xl} radius={RADII.card} />
      <SkeletonRows count={1} />
      <Skeleton width={104} height={22} style={styles.titleSkeleton} />
      <Skeleton height={DONUT_SIZE + SPACING.xxl} radius={RADII.card} />
    </>
  );
}

export function InsightsScreen(): ReactNode {
  const [range, setRange] = useState<InsightsRange>('30d');
  const isOffline = useIsOffline();
  // Offline, the previous range's figures would stay under the new range's label.
  const insightsQuery = useApiQuery(
    'GET /insights',
    { query: { range } },
    { keepsPreviousData: !isOffline },
  );
  const hasSpending = Boolean(insightsQuery.data?.categories.length);
  return (
    <Screen header={<StackHeader title="Insights" />} isScrollable={!hasSpending}>
      <SegmentedControl<InsightsRange>
        label="Period"
        options={RANGE_OPTIONS}
        value={range}
        onChange={setRange}
      />
      <QueryView query={insightsQuery} skeleton={<InsightsSkeleton />}>
        {(insights) =>
          hasSpending ? (
            <SpendingReport insights={insights} />
          ) : (
            <EmptyState
              icon="insights"
              title="No card purchases yet"
              message={`Purchases from the last ${formatRange(insights.range)} appear here once the merchant completes them.`}
              action={{ label: 'Go to your card', onPress: () => router.dismissTo('/card') }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  headlineSkeleton: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.sm },
  titleSkeleton: { marginTop: SPACING.sm },
});
