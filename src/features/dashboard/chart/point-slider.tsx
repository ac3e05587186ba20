import type { KeyboardEvent, ReactNode } from 'react';
import { Platform, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { useAmountMask } from '@/hooks/use-amount-mask';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import type { Dashboard } from '@common/api/dashboard.api';

import { clearSelection, useSelectedIndex } from '../point-selection';
import { ChartCursor } from './chart-cursor';
import { describeStep } from './describe-chart';
import type { PlotPoint } from './plot-points';
import { selectPoint } from './select-point';

type PointSliderProps = { dashboard: Dashboard; plotPoints: PlotPoint[] };

const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -10,
  PageUp: 10,
  Home: -Infinity,
  End: Infinity,
};

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Shows the selected point, and steps through the points for a keyboard or a screen reader. */
export function PointSlider({ dashboard, plotPoints }: PointSliderProps): ReactNode {
  const { points } = dashboard;
  const dates = useDateFormatter();
  const { maskLabel } = useAmountMask();
  const selectedIndex = useSelectedIndex(points);
  const index = selectedIndex ?? points.length - 1;
  const selectedPoint = selectedIndex === undefined ? undefined : points[selectedIndex];
  const plotPoint = plotPoints[index];

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Escape') clearSelection();
    const step = KEY_STEPS[event.key];
    if (step === undefined || event.altKey || event.metaKey) return;
    event.preventDefault();
    selectPoint(points, index + step);
  }

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    selectPoint(points, index + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  // ARIA requires a numeric value, which a phone would read out as a percentage.
  const platformProps = Platform.select<object>({
    web: {
      tabIndex: 0,
      onKeyDown: handleKeyDown,
      'aria-valuemin': 0,
      'aria-valuemax': points.length - 1,
      'aria-valuenow': index,
    },
    default: { accessibilityActions: ADJUST_ACTIONS, onAccessibilityAction: handleAction },
  });

  return (
    <View
      accessible
      // `role="slider"` does not set the adjustable trait on iOS.
      accessibilityRole="adjustable"
      aria-label="Balance history"
      aria-valuetext={
        selectedPoint ? describeStep(selectedPoint, dashboard, dates, maskLabel) : 'Now'
      }
      {...platformProps}
      style={StyleSheet.absoluteFill}
    >
      {plotPoint && <ChartCursor point={plotPoint} isSelected={selectedPoint !== undefined} />}
    </View>
  );
}
