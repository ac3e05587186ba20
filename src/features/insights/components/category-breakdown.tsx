import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { IconDisc } from '@/components/icon-disc';
import { ListRow } from '@/components/list-row';
import { MoneyText } from '@/components/money-text';
import { SectionHeader } from '@/components/section-header';
import { Touchable } from '@/components/touchable';
import { RADII, SPACING } from '@/constants/theme';
import { CATEGORY_LABELS } from '@/features/activity/category-labels';
import { getSign } from '@/format/numbers';
import { useAmountMask } from '@/hooks/use-amount-mask';
import { createThemedStyles } from '@/hooks/use-theme';

import { describePurchases, formatShare } from '../describe-insights';
import { CATEGORY_TONES } from '../donut-slices';
import { CategoryDonut, type CategorySelectionProps } from './category-donut';

export function CategoryBreakdown(props: CategorySelectionProps): ReactNode {
  const { insights, selectedCategory, onToggle } = props;
  const styles = useStyles();
  const { maskText } = useAmountMask();
  return (
    <>
      <SectionHeader title="Categories" />
      <Card variant="list" style={styles.card}>
        <CategoryDonut {...props} />
        {insights.categories.map((spending) => {
          const { category, spentUsd, sharePct } = spending;
          const isSelected = category === selectedCategory;
          return (
            <Touchable
              key={category}
              role="checkbox"
              aria-checked={isSelected}
              accessibilityHint="Filters the transactions below"
              onPress={() => onToggle(category)}
              style={[styles.row, isSelected && styles.selectedRow]}
            >
              <ListRow
                title={CATEGORY_LABELS[category]}
                subtitle={describePurchases(spending, maskText)}
                leading={
                  <IconDisc
                    name={isSelected ? 'check' : category}
                    tone={CATEGORY_TONES[category]}
                  />
                }
                trailing={
                  <>
                    <MoneyText amount={spentUsd} />
                    {getSign(spentUsd) > 0 && (
                      <AppText variant="caption" tone="quiet" isTabular>
                        {formatShare(sharePct)}
                      </AppText>
                    )}
                  </>
                }
              />
            </Touchable>
          );
        })}
      </Card>
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: { paddingBottom: SPACING.sm },
  row: {
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
  },
  selectedRow: { backgroundColor: palette.raised },
}));
