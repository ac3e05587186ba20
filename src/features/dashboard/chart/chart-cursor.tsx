import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '@/constants/theme';
import { createThemedStyles, usePalette } from '@/hooks/use-theme';

import type { PlotPoint } from './plot-points';

type ChartCursorProps = { point: PlotPoint; isSelected: boolean };

const HALO_SIZE = 22;
const HALO_ALPHA = '38';

/** A dot on the last point, or a larger dot and a vertical rule on the selected one. */
export function ChartCursor({ point, isSelected }: ChartCursorProps): ReactNode {
  const styles = useStyles();
  const color = usePalette()[point.isEstimated ? 'pending' : 'accent'];
  return (
    <View style={[styles.column, { transform: [{ translateX: point.x }] }]}>
      {isSelected && <View style={styles.rule} />}
      <View
        style={[
          styles.halo,
          { backgroundColor: color + HALO_ALPHA, transform: [{ translateY: point.y }] },
        ]}
      >
        <View style={[styles.dot, isSelected && styles.selectedDot, { backgroundColor: color }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  column: {
    left: -HALO_SIZE / 2,
    width: HALO_SIZE,
    height: '100%',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  rule: { width: 1, height: '100%', backgroundColor: palette.outline },
  halo: {
    position: 'absolute',
    top: -HALO_SIZE / 2,
    width: HALO_SIZE,
    height: HALO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  dot: { width: 8, height: 8, borderRadius: RADII.pill },
  selectedDot: { width: 16, height: 16, borderWidth: 2, borderColor: palette.canvas },
}));
