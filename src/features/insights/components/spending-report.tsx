import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { IconDisc } from '@/components/icon-disc';
import { ListRow } from '@/components/list-row';
import { MoneyText } from '@/components/money-text';
import { SectionHeader } from '@/components/section-header';
import { CATEGORY_LABELS } from '@/features/activity/category-labels';
import { ActivityList } from '@/features/activity/components/activity-list';
import { getSign } from '@/format/numbers';
import type { SpendingCategory } from '@common/api/activity-item';
import type { Insights } from '@common/api/insights.api';

import { CategoryBreakdown } from './category-breakdown';
import { SpendingOverview } from './spending-overview';
import { TopMerchants } from './top-merchants';

export function SpendingReport({ insights }: { insights: Insights }): ReactNode {
  const { categories, cashbackUsd, topMerchants, openedAt } = insights;
  const [chosenCategory, setChosenCategory] = useState<SpendingCategory>();
  // After a change of range, the chosen category may have no spending to show.
  const category = categories.find((spending) => spending.category === chosenCategory)?.category;

  return (
    <ActivityList
      query={{ filter: 'card', category, from: openedAt }}
      empty={null}
      hasOfflineBadge={false}
      header={
        <>
          <SpendingOverview insights={insights} />
          <Card variant="list">
            <ListRow
              title="Cashback earned"
              leading={<IconDisc name="cashback" tone="gain" />}
              trailing={
                <MoneyText
                  amount={cashbackUsd}
                  isSigned
                  tone={getSign(cashbackUsd) > 0 ? 'gain' : 'ink'}
                />
              }
            />
          </Card>
          <CategoryBreakdown
            insights={insights}
            selectedCategory={category}
            onToggle={(toggled) => setChosenCategory(toggled === category ? undefined : toggled)}
          />
          {/* The merchants span all categories, so a filter puts its transactions in their place. */}
          {!category && <TopMerchants merchants={topMerchants} />}
          <View>
            <SectionHeader
              title={category ? `${CATEGORY_LABELS[category]} transactions` : 'Transactions'}
              action={
                category && { label: 'Show all', onPress: () => setChosenCategory(undefined) }
              }
            />
            <AppText variant="caption" tone="quiet">
              Totals count completed purchases, less refunds.
            </AppText>
          </View>
        </>
      }
    />
  );
}
