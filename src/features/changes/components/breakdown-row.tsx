import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { RADII, SPACING, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';
import type { ActivityQuery } from '@common/api/activity.api';

type BreakdownRowProps = {
  label: string;
  amount: ReactNode;
  activityQuery: Partial<Pick<ActivityQuery, 'filter' | 'from' | 'to'>>;
  isTotal?: boolean;
  bar?: { width: number; tone: Tone };
};

/** Where every bar starts, at the default text size. It clears the longest label. */
export const BAR_OFFSET = 96;

export function BreakdownRow({
  label,
  amount,
  activityQuery,
  isTotal,
  bar,
}: BreakdownRowProps): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      onPress={() => router.navigate({ pathname: '/activity', params: activityQuery })}
      style={styles.row}
    >
      {bar && (
        <View style={[styles.bar, { width: bar.width, backgroundColor: palette[bar.tone] }]} />
      )}
      <View style={styles.text}>
        <AppText variant={isTotal ? 'strong' : 'body'} style={styles.label}>
          {label}
        </AppText>
        {amount}
      </View>
      <Icon name="chevronRight" tone="quiet" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginRight: -SPACING.xs },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  bar: { position: 'absolute', left: BAR_OFFSET, height: 8, borderRadius: RADII.pill },
});
