import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/skeleton';
import { SPACING } from '@/constants/theme';

/** The placeholder for a caption, a headline amount and the line under it. */
export function HeadlineSkeleton(): ReactNode {
  return (
    <View style={styles.headline}>
      <Skeleton width={96} height={14} />
      <Skeleton width={210} height={41} />
      <Skeleton width={240} height={14} />
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
});
