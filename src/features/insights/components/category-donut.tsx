import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLazyChart } from '@/chunks/lazy-chart';
import { AppText } from '@/components/app-text';
import { MoneyText } from '@/components/money-text';
import { SPACING } from '@/constants/theme';
import { CATEGORY_LABELS } from '@/features/activity/category-labels';
import { usePalette } from '@/hooks/use-theme';
import type { SpendingCategory } from '@common/api/activity-item';
import type { Insights } from '@common/api/insights.api';

import { summarizeDonut } from '../describe-insights';
import {
  buildDonutSlices,
  CATEGORY_TONES,
  DONUT_INNER_RADIUS,
  DONUT_SIZE,
  findSliceAt,
} from '../donut-slices';

const DonutChart = getLazyChart('DonutChart');

export type CategorySelectionProps = {
  insights: Insights;
  selectedCategory: SpendingCategory | undefined;
  /** Selects `category`. The selected category, or undefined, clears the selection. */
  onToggle(category: SpendingCategory | undefined): void;
};

export function CategoryDonut({
  insights,
  selectedCategory,
  onToggle,
}: CategorySelectionProps): ReactNode {
  const palette = usePalette();
  const { categories } = insights;
  const slices = buildDonutSlices(categories);
  if (slices.length === 0) return null;

  const { spentUsd } = categories.find(({ category }) => category === selectedCategory) ?? insights;
  return (
    <View accessible role="img" aria-label={summarizeDonut(categories)} style={styles.donut}>
      <DonutChart
        slices={slices.map((slice) => ({
          ...slice,
          color: palette[CATEGORY_TONES[slice.category]],
        }))}
        innerRadius={DONUT_INNER_RADIUS}
        selectedCategory={selectedCategory}
      />
      {/* victory-native has no press handler for slices, so this view finds the slice by position. */}
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent: { locationX, locationY } }) =>
          onToggle(findSliceAt(slices, locationX, locationY)?.category)
        }
        style={styles.overlay}
      >
        <AppText variant="caption" tone="quiet" maxFontSizeMultiplier={1.3}>
          {selectedCategory ? CATEGORY_LABELS[selectedCategory] : 'All categories'}
        </AppText>
        <MoneyText amount={spentUsd} variant="heading" allowFontScaling={false} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  donut: { width: DONUT_SIZE, height: DONUT_SIZE, alignSelf: 'center', marginVertical: SPACING.lg },
  // `box-only` keeps a touch's location relative to this view, and not to the text inside it.
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-only',
  },
});
