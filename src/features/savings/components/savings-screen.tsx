import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ButtonRow } from '@/components/button-row';
import { Card } from '@/components/card';
import { OFFLINE_REASON } from '@/components/confirm-bar';
import { HeadlineAmount } from '@/components/headline-amount';
import { IconDisc } from '@/components/icon-disc';
import { ListRow } from '@/components/list-row';
import { MoneyText } from '@/components/money-text';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { TabHeader } from '@/components/screen-headers';
import { Skeleton, SkeletonRows } from '@/components/skeleton';
import { RADII, SPACING } from '@/constants/theme';
import { formatPercent, getSign } from '@/format/numbers';
import { useApiQuery } from '@/hooks/use-api-query';
import { useIsOffline } from '@/state/connection-store';
import type { Savings } from '@common/api/savings.api';

import { MoveSheet, type MoveDirection } from './move-sheet';

function SavingsFigures({ savings }: { savings: Savings }): ReactNode {
  const { aprPct, interestToDateUsd, spendableUsd } = savings;
  return (
    <Card variant="list" style={styles.figures}>
      <ListRow
        title="Annual rate"
        subtitle="Paid every day"
        leading={<IconDisc name="interest" />}
        trailing={
          <AppText variant="strong" isTabular>
            {formatPercent(aprPct)}
          </AppText>
        }
      />
      <ListRow
        title="Interest earned"
        subtitle="To date"
        leading={<IconDisc name="holdings" tone="gain" />}
        trailing={
          <MoneyText
            amount={interestToDateUsd}
            isSigned
            tone={getSign(interestToDateUsd) > 0 ? 'gain' : 'ink'}
          />
        }
        onPress={() => router.push('/activity?filter=interest')}
      />
      <ListRow
        title="Spendable"
        subtitle={getSign(spendableUsd) > 0 ? 'Ready to move in' : 'Top up to add more'}
        leading={<IconDisc name="wallet" />}
        trailing={<MoneyText amount={spendableUsd} />}
        onPress={() => router.push('/top-up')}
      />
    </Card>
  );
}

function SavingsOverview({ savings }: { savings: Savings }): ReactNode {
  const isOffline = useIsOffline();
  const [direction, setDirection] = useState<MoveDirection>();
  const isEmpty = getSign(savings.balanceUsd) === 0;
  return (
    <>
      <View style={styles.headline}>
        <AppText variant="caption" tone="quiet" align="center">
          Savings balance
        </AppText>
        <HeadlineAmount amount={savings.balanceUsd} testID="savings-balance" />
        <AppText tone="quiet" align="center">
          {isEmpty
            ? `Earn ${formatPercent(savings.aprPct)} a year on any amount.`
            : 'No lock-up. Withdraw at any time.'}
        </AppText>
      </View>
      <ButtonRow
        buttons={[
          {
            label: 'Move in',
            icon: 'add',
            isDisabled: isOffline,
            onPress: () => setDirection('in'),
          },
          {
            label: 'Withdraw',
            icon: 'remove',
            variant: 'secondary',
            isDisabled: isOffline || isEmpty,
            onPress: () => setDirection('out'),
          },
        ]}
      />
      {isOffline && (
        <AppText variant="caption" tone="pending" align="center">
          {OFFLINE_REASON}
        </AppText>
      )}
      <SavingsFigures savings={savings} />
      {direction && (
        <MoveSheet
          direction={direction}
          savings={savings}
          onClose={() => setDirection(undefined)}
        />
      )}
    </>
  );
}

function SavingsSkeleton(): ReactNode {
  return (
    <>
      <View style={[styles.headline, styles.headlineSkeleton]}>
        <Skeleton width={104} height={14} />
        <Skeleton width={200} height={46} />
        <Skeleton width={240} height={16} />
      </View>
      <Skeleton height={52} radius={RADII.pill} />
      <SkeletonRows count={3} />
    </>
  );
}

export function SavingsScreen(): ReactNode {
  const query = useApiQuery('GET /savings', {});
  return (
    <Screen header={<TabHeader title="Savings" />} isRefreshable>
      <QueryView query={query} skeleton={<SavingsSkeleton />}>
        {(savings) => <SavingsOverview savings={savings} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  figures: { marginTop: SPACING.md },
  headline: { paddingVertical: SPACING.lg },
  headlineSkeleton: { alignItems: 'center', gap: SPACING.sm },
});
