import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { HeadlineAmount } from '@/components/headline-amount';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { SPACING } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { setPreference, usePreference } from '@/state/preferences-store';
import type { Dashboard } from '@common/api/dashboard.api';

import { describePointTime } from '../describe-point';
import { useSelectedIndex } from '../point-selection';
import { describeRange } from '../ranges';
import { EarnedLine } from './earned-line';
import { PointSummary } from './point-summary';

type BalanceHeadlineProps = { dashboard: Dashboard; showsEarned: boolean };

/** The total now, or at the point that is selected on the chart. */
export function BalanceHeadline({ dashboard, showsEarned }: BalanceHeadlineProps): ReactNode {
  const { points, change } = dashboard;
  const dates = useDateFormatter();
  const areAmountsHidden = usePreference('areAmountsHidden');
  const selectedIndex = useSelectedIndex(points);
  const selectedPoint = selectedIndex === undefined ? undefined : points[selectedIndex];

  const title = selectedPoint ? describePointTime(selectedPoint, dashboard, dates) : 'Total value';
  const caption = (selectedPoint ?? points.at(-1))?.estimated ? `${title} · estimated` : title;

  return (
    <View style={styles.headline}>
      <Touchable
        aria-label={`${caption}. ${areAmountsHidden ? 'Show' : 'Hide'} amounts`}
        onPress={() => setPreference('areAmountsHidden', !areAmountsHidden)}
        style={styles.captionButton}
      >
        <AppText variant="caption" tone="quiet" isTabular numberOfLines={1} style={styles.caption}>
          {caption}
        </AppText>
        <Icon name={areAmountsHidden ? 'hide' : 'show'} tone="quiet" size={16} />
      </Touchable>
      <HeadlineAmount amount={(selectedPoint ?? dashboard).totalUsd} testID="total-value" />
      {selectedPoint && <PointSummary point={selectedPoint} points={points} />}
      {!selectedPoint && showsEarned && (
        <EarnedLine
          amount={change.earnedUsd}
          percent={change.returnPct}
          period={describeRange(dashboard)}
          onPress={() => router.navigate('/changes')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center' },
  // The target extends over the top of the amount instead of making the headline taller.
  captionButton: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    marginBottom: -SPACING.xl,
    paddingBottom: SPACING.xl,
  },
  caption: { flexShrink: 1 },
});
