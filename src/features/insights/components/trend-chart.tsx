import { Circle, LinearGradient, Rect, vec } from '@shopify/react-native-skia';
import { useState, type ReactNode } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { Area, CartesianChart, Line } from 'victory-native';

import { usePalette } from '@/hooks/use-theme';

type TrendChartProps = {
  totals: number[];
  scrubbedIndex: number | undefined;
  /** Receives the index under the finger, and undefined once the finger lifts. */
  onScrub(index: number | undefined): void;
};

const CURSOR_RADIUS = 6;
const FILL_ALPHAS = ['4D', '00'];
const DRAG_RANGE: [number, number] = [-8, 8];
const LONG_PRESS_MS = 250;

export function TrendChart({ totals, scrubbedIndex, onScrub }: TrendChartProps): ReactNode {
  const { accent, quiet } = usePalette();
  const [width, setWidth] = useState(0);

  function scrubTo({ x }: { x: number }): void {
    const fraction = (x - CURSOR_RADIUS) / (width - 2 * CURSOR_RADIUS);
    onScrub(Math.round(Math.min(Math.max(fraction, 0), 1) * (totals.length - 1)));
  }

  // A vertical drag fails both gestures, so the list still scrolls.
  const scrubGestures = [
    Gesture.Pan().activeOffsetX(DRAG_RANGE).failOffsetY(DRAG_RANGE),
    Gesture.Pan().activateAfterLongPress(LONG_PRESS_MS),
  ].map((pan) =>
    pan
      .runOnJS(true)
      .onStart(scrubTo)
      .onUpdate(scrubTo)
      .onEnd(() => onScrub(undefined)),
  );

  return (
    <CartesianChart
      data={totals.map((total, index) => ({ index, total }))}
      xKey="index"
      yKeys={['total']}
      domain={{ y: [Math.min(0, ...totals), Math.max(1, ...totals)] }}
      domainPadding={CURSOR_RADIUS}
      xAxis={{ lineWidth: 0 }}
      yAxis={[{ lineWidth: 0 }]}
      onChartBoundsChange={({ left, right }) => setWidth(right - left)}
      customGestures={Gesture.Race(...scrubGestures)}
      gestureHandlerConfig={{ touchAction: 'pan-y' }}
    >
      {({ points, yScale, chartBounds: { top, bottom } }) => {
        const cursor = scrubbedIndex === undefined ? undefined : points.total[scrubbedIndex];
        return (
          <>
            <Area points={points.total} y0={yScale(0)} curveType="monotoneX">
              <LinearGradient
                start={vec(0, top)}
                end={vec(0, bottom)}
                colors={FILL_ALPHAS.map((alpha) => accent + alpha)}
              />
            </Area>
            <Line
              points={points.total}
              curveType="monotoneX"
              color={accent}
              strokeWidth={2.5}
              strokeCap="round"
            />
            {cursor && (
              <>
                <Rect x={cursor.x} y={top} width={1} height={bottom - top} color={quiet} />
                <Circle cx={cursor.x} cy={cursor.y ?? bottom} r={CURSOR_RADIUS} color={accent} />
              </>
            )}
          </>
        );
      }}
    </CartesianChart>
  );
}
