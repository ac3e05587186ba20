import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/skeleton';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';

import { CHART_HEIGHT } from '../chart/chart-layout';
import { HeadlineSkeleton } from './headline-skeleton';

const TILE_COUNT = 4;

export function DashboardBodySkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={CHART_HEIGHT} radius={RADII.card} />
      <Skeleton height={TOUCH_TARGET_SIZE} radius={RADII.pill} />
      <View style={styles.grid}>
        {Array.from({ length: TILE_COUNT }, (_, index) => (
          <Skeleton key={index} height={96} radius={RADII.card} style={styles.tile} />
        ))}
      </View>
      <Skeleton height={72} radius={RADII.card} />
    </>
  );
}

export function DashboardSkeleton(): ReactNode {
  return (
    <>
      <HeadlineSkeleton />
      <DashboardBodySkeleton />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: { flexGrow: 1, flexBasis: '40%' },
});
