import { LinearGradient, vec } from '@shopify/react-native-skia';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Area, Candlestick, CartesianChart, Line, Scatter, type Scale } from 'victory-native';

import { AppText } from '@/components/app-text';
import { SPACING } from '@/constants/theme';
import { createThemedStyles, usePalette } from '@/hooks/use-theme';

import type { Candle } from '../candle-series';
import { formatScaleLabel, getPriceDomain } from '../price-scale';

export type ChartType = 'line' | 'candles';

type PriceChartProps = { type: ChartType; candles: Candle[]; timeLabels: string[] };

type GridLine = { label: string; top: number };

const GRID_LINE_COUNT = 4;
/** Keeps the candles of a short series narrow. */
const MIN_CANDLE_SLOT_COUNT = 24;
const LABEL_HEIGHT = 20;
const AREA_ALPHAS = ['4D', '00'];
const DOMAIN_PADDING = { right: SPACING.xs, top: SPACING.xs, bottom: SPACING.xs };

function AxisLabel({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="micro" tone="quiet" isTabular numberOfLines={1} maxFontSizeMultiplier={1.2}>
      {text}
    </AppText>
  );
}

/** Candles are spaced by index, so that the hours in which a market is closed take no width. */
export function PriceChart({ type, candles, timeLabels }: PriceChartProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [gridLines, setGridLines] = useState<GridLine[]>([]);
  const data = candles.map((candle, index) => ({
    index,
    open: Number(candle.openUsd),
    high: Number(candle.highUsd),
    low: Number(candle.lowUsd),
    close: Number(candle.closeUsd),
  }));

  // The axes are native views, since Skia would need a bundled font to draw their labels.
  function updateGridLines(_xScale: Scale, yScale: Scale): void {
    const prices: number[] = yScale.ticks(GRID_LINE_COUNT);
    const [first = 0, second = 1] = prices;
    const step = Math.abs(second - first);
    const lines = prices.map((price) => ({
      label: formatScaleLabel(price, step),
      top: yScale(price),
    }));
    // The chart can report an unchanged scale, which must not cause another render.
    setGridLines((currentLines) => replaceEqualDeep(currentLines, lines));
  }

  return (
    <View aria-hidden style={styles.chart}>
      <View style={styles.plot}>
        {gridLines.map(({ label, top }) => (
          <View key={label} style={[styles.gridLine, { top }]} />
        ))}
        <CartesianChart
          data={data}
          xKey="index"
          yKeys={['open', 'high', 'low', 'close']}
          domain={{
            x: [-0.5, data.length - 0.5],
            y: getPriceDomain(data.flatMap(({ low, high }) => [low, high])),
          }}
          domainPadding={DOMAIN_PADDING}
          yAxis={[{ lineWidth: 0 }]}
          onScaleChange={updateGridLines}
        >
          {({ points, chartBounds }) =>
            type === 'line' ? (
              <>
                <Area points={points.close} y0={chartBounds.bottom}>
                  <LinearGradient
                    start={vec(0, chartBounds.top)}
                    end={vec(0, chartBounds.bottom)}
                    colors={AREA_ALPHAS.map((alpha) => palette.accent + alpha)}
                  />
                </Area>
                <Line
                  points={points.close}
                  color={palette.accent}
                  strokeWidth={2}
                  strokeJoin="round"
                />
                <Scatter points={points.close.slice(-1)} radius={4} color={palette.accent} />
              </>
            ) : (
              <Candlestick
                openPoints={points.open}
                highPoints={points.high}
                lowPoints={points.low}
                closePoints={points.close}
                chartBounds={chartBounds}
                candleCount={Math.max(data.length, MIN_CANDLE_SLOT_COUNT)}
                candleRatio={0.7}
                candleColors={{
                  positive: palette.gain,
                  negative: palette.outflow,
                  neutral: palette.quiet,
                }}
              />
            )
          }
        </CartesianChart>
        <View style={styles.timeAxis}>
          {timeLabels.map((label, index) => (
            <AxisLabel key={index} text={label} />
          ))}
        </View>
      </View>
      <View>
        {gridLines.map(({ label, top }) => (
          <View key={label} style={[styles.priceLabel, { top: top - LABEL_HEIGHT / 2 }]}>
            <AxisLabel text={label} />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  // The chart takes no touches, so a drag over it scrolls the screen.
  chart: { flex: 1, flexDirection: 'row', gap: SPACING.sm, pointerEvents: 'none' },
  plot: { flex: 1 },
  gridLine: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: palette.raised },
  timeAxis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: SPACING.sm },
  // Each label stays in the flow without taking height, so the widest one sizes the axis.
  priceLabel: { height: LABEL_HEIGHT, marginBottom: -LABEL_HEIGHT, justifyContent: 'center' },
}));
