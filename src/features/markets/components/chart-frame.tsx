import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLazyChart } from '@/chunks/lazy-chart';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { RADII, SPACING } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useIsOffline } from '@/state/connection-store';
import type { CandleSeries } from '@common/api/prices.api';

import { summarizeSeries } from '../candle-series';
import { describeChart, listTimeLabels } from '../market-labels';
import type { ChartType } from './price-chart';

type ChartFrameProps = { query: UseQueryResult<CandleSeries>; type: ChartType };

export const CHART_HEIGHT = 220;

const PriceChart = getLazyChart('PriceChart');

function ChartMessage({ text, children }: { text: string; children?: ReactNode }): ReactNode {
  return (
    <Card style={styles.message}>
      <AppText tone="quiet" align="center">
        {text}
      </AppText>
      {children}
    </Card>
  );
}

/** The chart or its offline, loading, error or empty state, all at one height. */
export function ChartFrame({ query, type }: ChartFrameProps): ReactNode {
  const dates = useDateFormatter();
  const isOffline = useIsOffline();
  const { data: series, errorUpdateCount, isFetching, isPlaceholderData } = query;

  if (!series && isOffline) return <ChartMessage text="The chart will load when you reconnect." />;
  if (!series && errorUpdateCount === 0) {
    return (
      <SkeletonGroup>
        <Skeleton height={CHART_HEIGHT} radius={RADII.card} />
      </SkeletonGroup>
    );
  }
  if (!series) {
    return (
      <ChartMessage text="We couldn’t load the chart.">
        <Button
          label="Try again"
          variant="plain"
          isPending={isFetching}
          onPress={() => void query.refetch()}
        />
      </ChartMessage>
    );
  }

  const summary = summarizeSeries(series);
  if (!summary) return <ChartMessage text="No price history yet." />;
  return (
    <View
      accessible
      role="img"
      aria-label={describeChart(series, summary, dates)}
      aria-busy={isPlaceholderData}
      style={styles.chart}
    >
      <PriceChart type={type} candles={series.candles} timeLabels={listTimeLabels(series, dates)} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, paddingTop: SPACING.sm },
  message: { minHeight: CHART_HEIGHT, justifyContent: 'center' },
});
