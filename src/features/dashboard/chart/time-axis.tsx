import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Touchable } from '@/components/touchable';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { clearSelection, useHasPinnedPoint } from '../point-selection';
import { AXIS_HEIGHT, CHART_TEXT_PROPS } from './chart-layout';

type TimeAxisProps = { start: string; middle?: string };

/** The dates under the plot. While a point is pinned, "Now" becomes the button that returns to it. */
export function TimeAxis({ start, middle }: TimeAxisProps): ReactNode {
  const styles = useStyles();
  const hasPinnedPoint = useHasPinnedPoint();
  return (
    <View style={styles.axis}>
      <AppText {...CHART_TEXT_PROPS} aria-hidden style={styles.endLabel}>
        {start}
      </AppText>
      {hasPinnedPoint ? (
        <Touchable onPress={clearSelection} style={styles.button}>
          <View style={styles.pill}>
            <AppText {...CHART_TEXT_PROPS} variant="label" tone="onAccent">
              Back to now
            </AppText>
          </View>
        </Touchable>
      ) : (
        <>
          <AppText {...CHART_TEXT_PROPS} aria-hidden>
            {middle}
          </AppText>
          <AppText {...CHART_TEXT_PROPS} aria-hidden align="right" style={styles.endLabel}>
            Now
          </AppText>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  // The button's target overflows the axis, and must be above the plot and the legend.
  axis: { zIndex: 1, flexDirection: 'row', alignItems: 'center', height: AXIS_HEIGHT },
  endLabel: { flex: 1 },
  button: { height: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  pill: {
    height: AXIS_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: palette.ink,
  },
}));
