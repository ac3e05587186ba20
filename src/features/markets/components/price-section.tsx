import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { SegmentedControl } from '@/components/segmented-control';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import type { CandleRange } from '@common/api/prices.api';

import { useCandleSeries } from '../use-candle-series';
import { ChartFrame } from './chart-frame';
import type { ChartType } from './price-chart';
import { PriceHeadline } from './price-headline';

const RANGE_OPTIONS = [
  { value: '1d', label: '1D' },
  { value: '7d', label: '7D' },
  { value: '30d', label: '30D' },
  { value: '90d', label: '90D' },
] as const;

export function PriceSection({ symbol }: { symbol: string }): ReactNode {
  const styles = useStyles();
  const [range, setRange] = useState<CandleRange>('1d');
  const [chartType, setChartType] = useState<ChartType>('line');
  const seriesQuery = useCandleSeries(symbol, range);
  const isLine = chartType === 'line';

  return (
    <>
      <PriceHeadline symbol={symbol} series={seriesQuery.data} />
      <ChartFrame query={seriesQuery} type={chartType} />
      <View style={styles.controls}>
        <View style={styles.ranges}>
          <SegmentedControl<CandleRange>
            label="Chart range"
            options={RANGE_OPTIONS}
            value={range}
            onChange={setRange}
          />
        </View>
        <View style={styles.typeButton}>
          <IconButton
            icon={isLine ? 'markets' : 'holdings'}
            label={isLine ? 'Show candles' : 'Show line'}
            tone="accent"
            onPress={() => setChartType(isLine ? 'candles' : 'line')}
          />
        </View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  ranges: { flex: 1 },
  typeButton: { borderRadius: RADII.pill, backgroundColor: palette.raised },
}));
