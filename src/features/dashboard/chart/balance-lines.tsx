import { DashPathEffect, LinearGradient, vec } from '@shopify/react-native-skia';
import { memo, type ReactNode } from 'react';
import { Area, CartesianChart, Line } from 'victory-native';
import { shallow } from 'zustand/shallow';

import { usePalette } from '@/hooks/use-theme';

import { splitStretches, type PlotPoint } from './plot-points';

type BalanceLinesProps = { plotPoints: PlotPoint[]; width: number; height: number };

const AREA_ALPHAS = ['4D', '00'];
const WITHOUT_EARNINGS_DASHES = [4, 4];
/** Round caps turn these short dashes into dots. */
const ESTIMATED_DASHES = [0.1, 5];

function arePropsEqual(previous: BalanceLinesProps, next: BalanceLinesProps): boolean {
  return (
    previous.width === next.width &&
    previous.height === next.height &&
    previous.plotPoints.length === next.plotPoints.length &&
    previous.plotPoints.every((point, index) => shallow(point, next.plotPoints[index]))
  );
}

/** The Skia canvas. It repaints only when a point moves visibly; all else is drawn in views over it. */
export const BalanceLines = memo(function BalanceLines({
  plotPoints,
  width,
  height,
}: BalanceLinesProps): ReactNode {
  const palette = usePalette();
  // victory-native widens a y domain to round numbers. A unit domain stays aligned with the views.
  const data = plotPoints.map(({ x, y, withoutEarningsY }) => ({
    x,
    total: 1 - y / height,
    withoutEarnings: 1 - withoutEarningsY / height,
  }));

  return (
    <CartesianChart
      data={data}
      xKey="x"
      yKeys={['total', 'withoutEarnings']}
      domain={{ x: [0, width], y: [0, 1] }}
      yAxis={[{ lineWidth: 0, tickCount: 0 }]}
      explicitSize={{ width, height }}
    >
      {({ points }) => (
        <>
          <Area points={points.total} y0={height}>
            <LinearGradient
              start={vec(0, 0)}
              end={vec(0, height)}
              colors={AREA_ALPHAS.map((alpha) => palette.accent + alpha)}
            />
          </Area>
          <Line points={points.withoutEarnings} color={palette.quiet} strokeWidth={1.25}>
            <DashPathEffect intervals={WITHOUT_EARNINGS_DASHES} />
          </Line>
          {splitStretches(plotPoints).map(({ startIndex, endIndex, isEstimated }) => (
            <Line
              key={startIndex}
              points={points.total.slice(startIndex, endIndex + 1)}
              color={isEstimated ? palette.pending : palette.accent}
              strokeWidth={2.5}
              strokeCap="round"
              strokeJoin="round"
            >
              {isEstimated && <DashPathEffect intervals={ESTIMATED_DASHES} />}
            </Line>
          ))}
        </>
      )}
    </CartesianChart>
  );
}, arePropsEqual);
