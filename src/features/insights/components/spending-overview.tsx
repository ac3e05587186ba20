import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLazyChart } from '@/chunks/lazy-chart';
import { AppText } from '@/components/app-text';
import { HeadlineAmount } from '@/components/headline-amount';
import { SPACING } from '@/constants/theme';
import { formatUsd } from '@/format/numbers';
import { useAmountMask } from '@/hooks/use-amount-mask';
import type { Insights } from '@common/api/insights.api';

import { describePurchases, formatDay, formatRange, summarizeTrend } from '../describe-insights';
import { buildSpendingTrend } from '../spending-trend';

const TrendChart = getLazyChart('TrendChart');

export const TREND_HEIGHT = 140;

/** The range's total above its trend line. Scrubbing the line shows the total up to that day. */
export function SpendingOverview({ insights }: { insights: Insights }): ReactNode {
  const { maskText, maskLabel } = useAmountMask();
  const [scrubbedIndex, setScrubbedIndex] = useState<number>();
  const trend = buildSpendingTrend(insights.days);
  const [firstDay] = trend;
  const day = scrubbedIndex === undefined ? undefined : trend[scrubbedIndex];
  return (
    <View style={styles.overview}>
      <AppText variant="caption" tone="quiet" align="center">
        {day
          ? `Spent by the end of ${formatDay(day.date)}`
          : `Spent in ${formatRange(insights.range)}`}
      </AppText>
      <HeadlineAmount amount={day?.runningTotal ?? insights.spentUsd} testID="spent-total" />
      <AppText tone="quiet" align="center" isTabular>
        {day
          ? `${maskText(formatUsd(day.spentUsd))} on that day`
          : describePurchases(insights, maskText)}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={summarizeTrend(insights, maskLabel)}
        style={styles.chart}
      >
        <TrendChart
          totals={trend.map(({ runningTotal }) => Number(runningTotal))}
          scrubbedIndex={scrubbedIndex}
          onScrub={setScrubbedIndex}
        />
      </View>
      <View aria-hidden style={styles.axis}>
        <AppText variant="micro" tone="quiet">
          {firstDay && formatDay(firstDay.date)}
        </AppText>
        <AppText variant="micro" tone="quiet">
          Today
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { paddingTop: SPACING.sm },
  chart: { height: TREND_HEIGHT, marginTop: SPACING.sm },
  axis: { flexDirection: 'row', justifyContent: 'space-between', padding: SPACING.xs },
});
