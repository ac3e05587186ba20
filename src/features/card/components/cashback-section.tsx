import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card, Divider } from '@/components/card';
import { IconDisc } from '@/components/icon-disc';
import { ListRow } from '@/components/list-row';
import { SectionHeader } from '@/components/section-header';
import { SPACING } from '@/constants/theme';
import { useAmountMask } from '@/hooks/use-amount-mask';
import type { CashbackProgress } from '@common/api/card.api';

import { describeNextMonthRate, formatCashbackRate } from '../describe-cashback';
import { SpendingMeter } from './spending-meter';

export function CashbackSection({ cashback }: { cashback: CashbackProgress }): ReactNode {
  const { isHidden, maskText, maskLabel } = useAmountMask();
  const { currentTier, nextMonthTier, targetTier, monthSpendUsd } = cashback;
  return (
    <>
      <SectionHeader title="Cashback" />
      <Card variant="list">
        <ListRow
          title={`${formatCashbackRate(currentTier)} back on every purchase`}
          subtitle={`Tier ${currentTier.level}, set by last month’s spending`}
          leading={<IconDisc name="cashback" tone="gain" />}
        />
        <Divider />
        <View style={styles.progress}>
          <SpendingMeter
            label="Spent this month"
            spentUsd={monthSpendUsd}
            maximumUsd={(targetTier ?? nextMonthTier).minMonthlySpendUsd}
            tone="gain"
          />
          <AppText
            variant="caption"
            tone="quiet"
            spokenText={isHidden ? describeNextMonthRate(cashback, maskLabel) : undefined}
          >
            {describeNextMonthRate(cashback, maskText)}
          </AppText>
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
