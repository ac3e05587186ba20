import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TYPOGRAPHY } from '@/constants/theme';
import { useAmountMask } from '@/hooks/use-amount-mask';
import { useContentWidth } from '@/hooks/use-content-width';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import type { Dashboard } from '@common/api/dashboard.api';

import { BalanceLines } from './balance-lines';
import { MAX_CHART_FONT_SCALE, PLOT_HEIGHT } from './chart-layout';
import { ChartLegend } from './chart-legend';
import { describeChart, getAxisLabels } from './describe-chart';
import { ExtremeLabels } from './extreme-labels';
import { FlowMarker } from './flow-marker';
import { addFlowSteps, listVertices } from './flow-steps';
import { listMarkers, MARKER_SIZE } from './markers';
import { LABEL_GAP } from './position-label';
import { projectPoints } from './plot-points';
import { PointSlider } from './point-slider';
import { ScrubArea } from './scrub-area';
import { TimeAxis } from './time-axis';

export function BalanceChart({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { points } = dashboard;
  const dates = useDateFormatter();
  const { maskLabel } = useAmountMask();
  const width = useContentWidth();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_CHART_FONT_SCALE);

  const verticalInset = LABEL_GAP + TYPOGRAPHY.micro.lineHeight * fontScale;
  const frame = { width, height: PLOT_HEIGHT, verticalInset };
  const plotPoints = addFlowSteps(projectPoints(points, frame), dashboard);
  const markers = listMarkers(points, plotPoints);

  return (
    <>
      <View>
        <View
          accessible
          role="img"
          aria-label={describeChart(dashboard, dates, maskLabel)}
          style={styles.plot}
        >
          <BalanceLines plotPoints={listVertices(plotPoints)} width={width} height={PLOT_HEIGHT} />
          <ExtremeLabels
            points={points}
            plotPoints={plotPoints}
            plotWidth={width}
            fontScale={fontScale}
          />
        </View>
        <ScrubArea points={points} plotPoints={plotPoints}>
          <PointSlider dashboard={dashboard} plotPoints={plotPoints} />
        </ScrubArea>
        <View testID="chart-markers" style={styles.markers}>
          {markers.map(({ direction, x, y }, index) => (
            <FlowMarker
              key={index}
              direction={direction}
              style={[styles.marker, { left: x, top: y }]}
            />
          ))}
        </View>
      </View>
      <TimeAxis {...getAxisLabels(dashboard, dates)} />
      <ChartLegend
        hasDashedLine={points.some((point) => point.totalUsd !== point.withoutEarningsUsd)}
        hasInflows={markers.some(({ direction }) => direction === 'in')}
        hasOutflows={markers.some(({ direction }) => direction === 'out')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT },
  // The offset centres each marker on its point.
  markers: {
    position: 'absolute',
    left: -MARKER_SIZE / 2,
    top: -MARKER_SIZE / 2,
    pointerEvents: 'none',
  },
  marker: { position: 'absolute' },
});
