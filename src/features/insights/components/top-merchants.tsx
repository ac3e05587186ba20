import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { IconDisc } from '@/components/icon-disc';
import { ListRow } from '@/components/list-row';
import { MoneyText } from '@/components/money-text';
import { SectionHeader } from '@/components/section-header';
import { useAmountMask } from '@/hooks/use-amount-mask';
import type { Insights } from '@common/api/insights.api';

import { describePurchases } from '../describe-insights';
import { CATEGORY_TONES } from '../donut-slices';

export function TopMerchants({ merchants }: { merchants: Insights['topMerchants'] }): ReactNode {
  const { maskText } = useAmountMask();
  if (merchants.length === 0) return null;
  return (
    <>
      <SectionHeader title="Top merchants" />
      <Card variant="list">
        <View role="list" aria-label="Top merchants">
          {merchants.map((merchant) => (
            <View key={merchant.name} accessible role="listitem">
              <ListRow
                title={merchant.name}
                subtitle={describePurchases(merchant, maskText)}
                leading={
                  <IconDisc name={merchant.category} tone={CATEGORY_TONES[merchant.category]} />
                }
                trailing={<MoneyText amount={merchant.spentUsd} />}
              />
            </View>
          ))}
        </View>
      </Card>
    </>
  );
}
