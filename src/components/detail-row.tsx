import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './app-text';

/** A label and its value. A value that does not fit beside the label moves under it. */
export function DetailRow({ label, value }: { label: string; value: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <AppText tone="quiet">{label}</AppText>
      {typeof value === 'string' ? (
        <AppText variant="strong" isTabular selectable style={styles.value}>
          {value}
        </AppText>
      ) : (
        value
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    minHeight: 40,
    paddingVertical: SPACING.sm,
  },
  value: { flexShrink: 1, maxWidth: '100%' },
});
