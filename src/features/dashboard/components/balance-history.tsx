import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLazyChart } from '@/chunks/lazy-chart';
import { Notice } from '@/components/notice';
import type { Dashboard } from '@common/api/dashboard.api';

import { CHART_HEIGHT } from '../chart/chart-layout';
import { clearSelection } from '../point-selection';
import type { RangeStatus } from '../use-dashboard';
import { RangeControl } from './range-control';

type BalanceHistoryProps = { dashboard: Dashboard; rangeStatus: RangeStatus };

const BalanceChart = getLazyChart('BalanceChart');

export function BalanceHistory({ dashboard, rangeStatus }: BalanceHistoryProps): ReactNode {
  const isLoading = rangeStatus === 'loading';

  // Another range, or the same one after midnight, may not have the selected point.
  useLayoutEffect(() => clearSelection, [dashboard.range, dashboard.change.openedAt]);

  return (
    <>
      <View aria-busy={isLoading} style={[styles.chart, isLoading && styles.loadingChart]}>
        <BalanceChart dashboard={dashboard} />
      </View>
      <RangeControl shownRange={dashboard.range} status={rangeStatus} />
      {dashboard.points.some((point) => point.estimated) && (
        <Notice
          kind="warning"
          icon="clock"
          message="The dotted part is estimated. Some prices were missing, so it uses the last ones we had."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  loadingChart: { opacity: 0.6 },
});
