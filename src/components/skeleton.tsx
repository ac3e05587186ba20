import { useEffect, useState, type ReactNode } from 'react';
import {
  Animated,
  Platform,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { createThemedStyles } from '@/hooks/use-theme';

import { Card } from './card';

type SkeletonProps = {
  height: number;
  width?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
};

const PULSE_TIMING = {
  duration: 800,
  useNativeDriver: Platform.OS !== 'web',
  isInteraction: false,
};

export function Skeleton({ height, width, radius = RADII.small, style }: SkeletonProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.block, { height, width, borderRadius: radius }, style]} />;
}

/** The placeholder for a card of `ListRow`s. */
export function SkeletonRows({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  return (
    <Card variant="list">
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={40} height={40} radius={RADII.pill} />
          <View style={styles.rowText}>
            <Skeleton width="70%" height={14} />
            <Skeleton width="40%" height={10} />
          </View>
          <Skeleton width={64} height={14} />
        </View>
      ))}
    </Card>
  );
}

/** Makes the skeletons inside it pulse together, and announces them once as loading. */
export function SkeletonGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const steps = [0.5, 1].map((toValue) => Animated.timing(opacity, { ...PULSE_TIMING, toValue }));
    const pulse = Animated.loop(Animated.sequence(steps));
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.group, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  block: { backgroundColor: palette.raised },
  group: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, height: 60 },
  rowText: { flex: 1, gap: SPACING.sm },
}));
