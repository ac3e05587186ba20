import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { MoneyText } from '@/components/money-text';
import { SPACING } from '@/constants/theme';
import type { Dashboard } from '@common/api/dashboard.api';
import { parseUsd } from '@common/money';

import { describeRange } from '../ranges';

export function ChangeCard({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const change = parseUsd(dashboard.totalUsd) - parseUsd(dashboard.change.openingUsd);
  return (
    <Card onPress={() => router.navigate('/changes')} style={styles.card}>
      <View style={styles.figure}>
        <AppText variant="caption" tone="quiet">{`Change ${describeRange(dashboard)}`}</AppText>
        <MoneyText amount={change} isSigned variant="title" />
      </View>
      <View style={styles.link}>
        <AppText variant="strong" tone="accent">
          What changed
        </AppText>
        <Icon name="chevronRight" tone="accent" size={20} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: SPACING.md,
  },
  figure: { flexShrink: 1, gap: 2 },
  link: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.xs },
});
